import {i18next} from '.';
import {
  formatDateTime,
  formatDateWithYear,
  formatDuration,
  formatMoney,
  formatRelativeDate,
  formatTimeRange,
  getLocalizedText,
} from './formatters';

beforeEach(() => i18next.changeLanguage('en'));

it.each([
  ['en', 5000, 'KWD\u00a05.000'],
  ['en', 0, 'KWD\u00a00.000'],
  ['en', 50, 'KWD\u00a00.050'],
  ['en', 1_234_005, 'KWD\u00a01234.005'],
  ['ar', 5000, '5.000\u00a0د.ك'],
])('formats money in %s: %i fils is %s', async (language, fils, expected) => {
  await i18next.changeLanguage(language);

  expect(formatMoney(fils)).toBe(expected);
});

it.each([
  ['en', 'Mon 1\u00a0Feb, 12:30\u00a0AM'],
  ['ar', 'الاثنين 1\u00a0فبراير، 12:30\u00a0ص'],
])('shows 00:30 in Kuwait on its Kuwait day in %s', async (language, expected) => {
  await i18next.changeLanguage(language);

  expect(formatDateTime('2027-01-31T21:30:00Z')).toBe(expected);
});

it('does not shift a date that has no time', () => {
  expect(formatDateWithYear('1996-02-01')).toBe('1\u00a0Feb 1996');
});

it.each([
  ['2027-01-15T16:30:00Z', '2027-01-15T18:00:00Z', '7:30\u00a0– 9:00\u00a0PM'],
  ['2027-01-15T08:00:00Z', '2027-01-15T09:00:00Z', '11:00\u00a0AM\u00a0– 12:00\u00a0PM'],
  ['2027-01-15T13:00:00Z', '2027-01-16T10:00:00Z', '4:00\u00a0PM\u00a0– 1:00\u00a0PM'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end)).toBe(expected);
});

it.each([
  ['2027-01-11T20:59:00Z', 'Today'],
  ['2027-01-11T21:00:00Z', 'Tomorrow'],
  ['2027-01-12T21:00:00Z', 'Wed 13\u00a0Jan'],
])('on 11 January, calls %s %s', (instant, expected) => {
  expect(formatRelativeDate(instant, '2027-01-11T09:00:00Z')).toBe(expected);
});

it.each([
  [45, '45\u00a0min'],
  [60, '1\u00a0hour'],
  [90, '90\u00a0min'],
  [150, '2\u00a0hours 30\u00a0min'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it('uses the other language for a text that staff left empty', () => {
  expect(getLocalizedText({descEn: '', descAr: 'وصف'}, 'desc')).toBe('وصف');
});
