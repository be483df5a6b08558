import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import type {Language} from '../services/generated/models';
import {isolateDirection} from '../utils/text';
import {resources} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

void i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: false,
  // React Native renders every string as text.
  interpolation: {escapeValue: false},
});

// `{{name, isolate}}` keeps a value's own direction inside a sentence.
i18next.services.formatter?.add('isolate', isolateDirection);

export {i18next};

/** Returns the app's language. It is constant while the app runs: a change restarts the app. */
export function getLanguage(): Language {
  return i18next.language === 'ar' ? 'ar' : 'en';
}

export function isRtl(): boolean {
  return getLanguage() === 'ar';
}
