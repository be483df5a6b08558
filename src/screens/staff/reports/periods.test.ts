import {getPresetPeriod, setPeriodBoundary} from './periods';

it.each([
  ['today', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['last7Days', '2027-01-11', '2027-01-05', '2027-01-11'],
  ['last30Days', '2027-01-11', '2026-12-13', '2027-01-11'],
  ['thisMonth', '2027-01-01', '2027-01-01', '2027-01-01'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('%s on %s is from %s to %s', (preset, today, firstDay, lastDay) => {
  expect(getPresetPeriod(preset, today)).toEqual({firstDay, lastDay});
});

it.each([
  ['firstDay', '2027-01-01', '2027-01-01', '2027-01-11'],
  ['firstDay', '2027-01-12', '2027-01-12', '2027-01-12'],
  ['lastDay', '2027-01-04', '2027-01-04', '2027-01-04'],
] as const)('setting %s to %s keeps the period in order', (boundary, day, firstDay, lastDay) => {
  const period = {firstDay: '2027-01-05', lastDay: '2027-01-11'};

  expect(setPeriodBoundary(period, boundary, day)).toEqual({firstDay, lastDay});
});
