import {signUpSchema} from './signUpSchema';

function parseForm(overrides: object) {
  return signUpSchema.safeParse({
    name: 'Noura',
    gender: 'female',
    dob: {day: '14', month: '3', year: '1996'},
    ...overrides,
  });
}

it.each([
  ['1', '2', '1996'],
  ['01', '02', '1996'],
  ['١', '٢', '١٩٩٦'],
  ['۱', '۲', '۱۹۹۶'],
])('reads the date of birth %s/%s/%s as 1 February 1996', (day, month, year) => {
  expect(parseForm({dob: {day, month, year}}).data?.dob).toBe('1996-02-01');
});

it.each([
  ['', '2', '1996', 'Enter the day, month and year.'],
  ['1', '2', '96', 'Enter all four digits of the year.'],
  ['29', '2', '1997', 'That date doesn’t exist. Check the day and month.'],
  ['2', '13', '1996', 'That date doesn’t exist. Check the day and month.'],
])('names the fault in the date of birth %s/%s/%s', (day, month, year, expected) => {
  expect(parseForm({dob: {day, month, year}}).error?.issues[0]?.message).toBe(expected);
});

it('removes direction marks and outer spaces from a pasted name', () => {
  expect(parseForm({name: '\u200f نورة '}).data?.name).toBe('نورة');
});

it.each([
  [120, true],
  [121, false],
])('given a name of %i characters, reports success %p', (length, expected) => {
  expect(parseForm({name: 'n'.repeat(length)}).success).toBe(expected);
});
