import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {Language} from '../services/generated/models';
import type {ColorScheme} from '../theme/colors';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  /** The language for which a restart is under way. It prevents a restart loop. */
  restartLanguage: Language | null;
  theme: ThemePreference;
  hasPassedWelcome: boolean;
}

export const usePreferencesStore = create(
  persist<PreferencesState>(
    () => ({language: null, restartLanguage: null, theme: 'system', hasPassedWelcome: false}),
    {name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true},
  ),
);
