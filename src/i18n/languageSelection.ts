import type {LocaleService} from '../device/types';
import type {Language} from '../services/generated/models';
import {usePreferencesStore} from '../store/preferencesStore';
import {i18next} from '.';

async function restartInLanguage(locale: LocaleService, language: Language) {
  await usePreferencesStore.setState({restartLanguage: language});
  await locale.restartWithDirection(language === 'ar');
}

/** Applies the saved or system language, and restarts once if the layout direction differs. */
export async function applyStartupLanguage(locale: LocaleService): Promise<void> {
  const preferences = usePreferencesStore.getState();
  const systemLanguage = locale.getSystemLocale().startsWith('ar') ? 'ar' : 'en';
  const language = preferences.language ?? systemLanguage;
  await i18next.changeLanguage(language);

  if (locale.isLayoutRtl() === (language === 'ar')) {
    usePreferencesStore.setState({restartLanguage: null});
  } else if (preferences.restartLanguage !== language) {
    await restartInLanguage(locale, language);
  }
}

export async function selectLanguage(locale: LocaleService, language: Language): Promise<void> {
  await usePreferencesStore.setState({language});
  await restartInLanguage(locale, language);
}
