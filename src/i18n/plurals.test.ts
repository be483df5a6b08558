import type {i18n} from 'i18next';

let i18next: i18n;

beforeAll(async () => {
  // Hermes has no Intl.PluralRules.
  Reflect.deleteProperty(Intl, 'PluralRules');
  ({i18next} = jest.requireActual('.'));
  await i18next.changeLanguage('ar');
});

it.each([
  [0, 'لا مقاعد متبقية'],
  [1, 'بقي مقعد واحد'],
  [2, 'بقي مقعدان'],
  [3, 'بقيت 3 مقاعد'],
  [11, 'بقي 11 مقعدًا'],
  [100, 'بقي 100 مقعد'],
])('uses the Arabic plural form for %i spots', (count, expected) => {
  expect(i18next.t('units.spotsLeft', {count})).toBe(expected);
});
