import {getRelativeWeek} from './kuwaitWeek';

const MONDAY = '2027-01-11T09:00:00Z';

it.each([
  ['2027-01-08T23:59:00+03:00', 'earlier'],
  ['2027-01-15T23:59:00+03:00', 'thisWeek'],
  ['2027-01-16T00:00:00+03:00', 'nextWeek'],
  ['2027-01-23T00:00:00+03:00', 'later'],
])('classifies %s as %s', (instant, expectedWeek) => {
  expect(getRelativeWeek(instant, MONDAY)).toBe(expectedWeek);
});
