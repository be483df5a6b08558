import {Audience, Category, ErrorCode, Specialty, Sport} from '../services/generated/models';
import {resources} from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(section: object, prefix = ''): string[] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(language: 'en' | 'ar') {
  const keys = listKeys(resources[language].translation);
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

it('has the same keys in English and Arabic', () => {
  expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'));
});

it('has all six Arabic forms of every plural', () => {
  const arabicKeys = listKeys(resources.ar.translation);
  const expectedKeys = listKeys(resources.en.translation)
    .filter(key => key.endsWith('_other'))
    .flatMap(key =>
      ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => key.replace(/other$/, form)),
    );

  expect(expectedKeys.filter(key => !arabicKeys.includes(key))).toEqual([]);
});

it.each([
  ['refusals', ErrorCode],
  ['categories', Category],
  ['audiences', Audience],
  ['disciplines', Sport],
  ['disciplines', Specialty],
])('translates every API value under %s', (section, values) => {
  const keys = listBaseKeys('en');

  expect(Object.values(values).filter(value => !keys.includes(`${section}.${value}`))).toEqual([]);
});
