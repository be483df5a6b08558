import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {Language} from '../services/generated/models';
import type {ColorScheme} from '../theme/colors';
import {useAuthStore} from './authStore';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  /** The language for which a restart is under way. It prevents a restart loop. */
  restartLanguage: Language | null;
  theme: ThemePreference;
  hasPassedWelcome: boolean;
  /** Whether the app starts in the staff console. It grants no access. */
  isStaffMode: boolean;
}

export const usePreferencesStore = create(
  persist<PreferencesState>(
    () => ({
      language: null,
      restartLanguage: null,
      theme: 'system',
      hasPassedWelcome: false,
      isStaffMode: false,
    }),
    {name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true},
  ),
);

// The mode belongs to the account, so it ends with a sign-out or a revoked token.
useAuthStore.subscribe(({token}, previousState) => {
  if (token === null && previousState.token !== null) {
    usePreferencesStore.setState({isStaffMode: false});
  }
});
