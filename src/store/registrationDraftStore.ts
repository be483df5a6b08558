import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {RegistrationValues} from '../utils/tournament';
import {useAuthStore} from './authStore';

interface RegistrationDraftState {
  draftBySessionId: Record<string, RegistrationValues | undefined>;
}

/** The input of each tournament form, kept until its registration is confirmed. */
export const useRegistrationDraftStore = create(
  persist<RegistrationDraftState>(() => ({draftBySessionId: {}}), {
    name: 'registrationDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getRegistrationDraft(sessionId: string): RegistrationValues | undefined {
  return useRegistrationDraftStore.getState().draftBySessionId[sessionId];
}

/** An undefined `draft` removes the saved one. */
export function setRegistrationDraft(
  sessionId: string,
  draft: RegistrationValues | undefined,
): void {
  useRegistrationDraftStore.setState(({draftBySessionId}) => ({
    draftBySessionId: {...draftBySessionId, [sessionId]: draft},
  }));
}

// A draft holds other people's names and numbers, so it ends with a sign-out or a revoked token.
useAuthStore.subscribe(({token}, previousState) => {
  if (token === null && previousState.token !== null) {
    useRegistrationDraftStore.setState({draftBySessionId: {}});
  }
});
