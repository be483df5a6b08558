import {buildIntegerSchema, buildOptionalIntegerSchema, priceSchema} from './numbers';

it.each([
  ['5', 5000],
  ['5.5', 5500],
  ['٥٫٥', 5500],
  ['۵.۵', 5500],
  ['18.6', 18_600],
  ['1.005', 1005],
  ['.75', 750],
  ['0', 0],
  [' KWD 5.000 ', 5000],
  ['\u200f5.000 د.ك', 5000],
])('reads the price %p as %i fils', (text, expected) => {
  expect(priceSchema.parse(text)).toBe(expected);
});

it.each([
  ['', /Enter a price/],
  ['1,500', /comma/],
  ['١٬٥٠٠', /comma/],
  ['1.0005', /three decimals/],
  ['-5', /like 5 or 5.500/],
  ['1 500', /like 5 or 5.500/],
  ['10000.001', /at most KWD\s10000.000/],
])('names the fault in the price %p', (text, expected) => {
  expect(priceSchema.safeParse(text).error?.issues[0]?.message).toMatch(expected);
});

it.each(['12', '١٢', '۱۲', ' 12\u200f'])('reads the integer %p as 12', text => {
  expect(buildIntegerSchema(1, 12).parse(text)).toBe(12);
});

it.each(['', '0', '13', '1.5', '1e1'])('refuses %p as an integer from 1 to 12', text => {
  expect(buildIntegerSchema(1, 12).safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a whole number from 1 to 12.',
  );
});

it('reads an empty optional integer as null', () => {
  expect(buildOptionalIntegerSchema(1, 12).parse(' ')).toBeNull();
});
