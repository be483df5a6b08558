import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import type {AxiosError} from 'axios';
import {createContext, type ReactNode, use, useEffect, useState} from 'react';

import {useDeviceServices} from '../../device/DeviceServicesContext';
import type {TokenStorage} from '../../device/types';
import {apiClient} from '../../services/apiClient';
import {getGetAccountQueryKey, revokeToken} from '../../services/generated/auth';
import type {SignedInResponse} from '../../services/generated/models';
import {useAuthStore} from '../../store/authStore';

interface AuthActions {
  signIn: (response: SignedInResponse) => Promise<void>;
  signOut: () => Promise<void>;
}

const AuthContext = createContext<AuthActions | null>(null);

const commonHeaders = apiClient.defaults.headers.common;

function applyToken(token: string | null) {
  commonHeaders.Authorization = token && `Bearer ${token}`;
  useAuthStore.setState({token});
}

/** Removes the token and every cached response from the phone. */
async function clearSession(tokenStorage: TokenStorage, queryClient: QueryClient) {
  applyToken(null);
  await tokenStorage.deleteToken();
  queryClient.removeQueries({predicate: query => query.getObserversCount() === 0});
  void queryClient.resetQueries();
}

/** Configures the API client, and renders `children` once the saved token is loaded. */
export function AuthProvider({apiUrl, children}: {apiUrl: string; children: ReactNode}) {
  const {tokenStorage} = useDeviceServices();
  const queryClient = useQueryClient();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
    void tokenStorage
      .loadToken()
      .then(applyToken)
      .finally(() => setIsReady(true));
  }, [apiUrl, tokenStorage]);

  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(null, async (error: AxiosError) => {
      const sentHeader = error.config?.headers.Authorization;
      const isCurrentToken = sentHeader && sentHeader === commonHeaders.Authorization;
      if (error.response?.status === 401 && isCurrentToken) {
        await clearSession(tokenStorage, queryClient);
      }
      throw error;
    });
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, [queryClient, tokenStorage]);

  const actions: AuthActions = {
    async signIn({token, user}) {
      await tokenStorage.saveToken(token);
      applyToken(token);
      queryClient.setQueryData(getGetAccountQueryKey(), user);
      // Responses depend on the caller: an activity reports the restrictions that exclude them.
      void queryClient.invalidateQueries();
    },
    async signOut() {
      // Not awaited, so that signing out works offline. The token then expires unused.
      revokeToken({headers: {Authorization: commonHeaders.Authorization}}).catch(() => undefined);
      await clearSession(tokenStorage, queryClient);
    },
  };

  return isReady ? <AuthContext value={actions}>{children}</AuthContext> : null;
}

export function useAuthActions(): AuthActions {
  const actions = use(AuthContext);
  if (!actions) {
    throw new Error('useAuthActions must be called below AuthProvider');
  }
  return actions;
}
