import {create} from 'zustand';

interface AuthState {
  /** The session token, or null for a guest. Only AuthProvider writes it. */
  token: string | null;
}

export const useAuthStore = create<AuthState>(() => ({token: null}));

export function useIsSignedIn(): boolean {
  return useAuthStore(state => state.token !== null);
}
