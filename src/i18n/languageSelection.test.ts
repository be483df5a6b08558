import {usePreferencesStore} from '../store/preferencesStore';
import {getLanguage} from '.';
import {applyStartupLanguage} from './languageSelection';

function createLocale(systemLocale: string, isLayoutRtl: boolean) {
  return {
    getSystemLocale: () => systemLocale,
    isLayoutRtl: () => isLayoutRtl,
    restartWithDirection: jest.fn(),
  };
}

beforeEach(() => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

it.each([
  ['ar-KW', 'ar'],
  ['en-GB', 'en'],
  ['fr-FR', 'en'],
])('starts a phone with locale %s in %s', async (systemLocale, expected) => {
  await applyStartupLanguage(createLocale(systemLocale, expected === 'ar'));

  expect(getLanguage()).toBe(expected);
});

it('prefers the saved language to the system language', async () => {
  usePreferencesStore.setState({language: 'en'});

  await applyStartupLanguage(createLocale('ar-KW', false));

  expect(getLanguage()).toBe('en');
});

it('does not restart when the direction matches the language', async () => {
  const locale = createLocale('ar-KW', true);

  await applyStartupLanguage(locale);

  expect(locale.restartWithDirection).not.toHaveBeenCalled();
});

it('restarts only once when the direction stays wrong', async () => {
  const locale = createLocale('ur-PK', true);

  await applyStartupLanguage(locale);
  await applyStartupLanguage(locale);

  expect(locale.restartWithDirection.mock.calls).toEqual([[false]]);
});
