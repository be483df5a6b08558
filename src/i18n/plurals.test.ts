import type {i18n} from 'i18next';

let i18next: i18n;

beforeAll(async () => {
  // Hermes has no Intl.PluralRules.
  Reflect.deleteProperty(Intl, 'PluralRules');
  ({i18next} = jest.requireActual('.'));
  await i18next.changeLanguage('ar');
});

it.each([
  [0, 'لا\u00a0مقاعد\u00a0متبقية'],
  [1, 'بقي\u00a0مقعد\u00a0واحد'],
  [2, 'بقي\u00a0مقعدان'],
  [3, 'بقيت\u00a03\u00a0مقاعد'],
  [11, 'بقي\u00a011\u00a0مقعدًا'],
  [100, 'بقي\u00a0100\u00a0مقعد'],
])('uses the Arabic plural form for %i spots', (count, expected) => {
  expect(i18next.t('units.spotsLeft', {count})).toBe(expected);
});
