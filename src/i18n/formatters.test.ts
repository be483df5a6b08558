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
  ['en', 'Mon 1 Feb, 12:30 AM'],
  ['ar', 'الاثنين 1 فبراير، 12:30 ص'],
])('shows 00:30 in Kuwait on its Kuwait day in %s', async (language, expected) => {
  await i18next.changeLanguage(language);

  expect(formatDateTime('2027-01-31T21:30:00Z')).toBe(expected);
});

it('does not shift a date that has no time', () => {
  expect(formatDateWithYear('1996-02-01')).toBe('1 Feb 1996');
});

it.each([
  ['2027-01-15T16:30:00Z', '2027-01-15T18:00:00Z', '7:30 – 9:00 PM'],
  ['2027-01-15T08:00:00Z', '2027-01-15T09:00:00Z', '11:00 AM – 12:00 PM'],
  ['2027-01-15T13:00:00Z', '2027-01-16T10:00:00Z', '4:00 PM – 1:00 PM'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end)).toBe(expected);
});

it.each([
  ['2027-01-11T20:59:00Z', 'Today'],
  ['2027-01-11T21:00:00Z', 'Tomorrow'],
  ['2027-01-12T21:00:00Z', 'Wed 13 Jan'],
])('on 11 January, calls %s %s', (instant, expected) => {
  expect(formatRelativeDate(instant, '2027-01-11T09:00:00Z')).toBe(expected);
});

it.each([
  [45, '45 min'],
  [60, '1 hour'],
  [90, '90 min'],
  [150, '2 hours 30 min'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it('uses the other language for a text that staff left empty', () => {
  expect(getLocalizedText({descEn: '', descAr: 'وصف'}, 'desc')).toBe('وصف');
});
