import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {type ReactNode, useEffect, useState} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {DeviceServicesContext} from './device/DeviceServicesContext';
import type {DeviceServices} from './device/types';
import {AuthProvider} from './hooks/auth/AuthProvider';
import {CheckInSync} from './hooks/checkIn/CheckInSync';
import {LiveUpdatesProvider} from './hooks/live/LiveUpdatesProvider';
import {applyStartupLanguage} from './i18n/languageSelection';
import {monitorConnectivity} from './services/connectivity';
import {createQueryClient} from './services/queryClient';
import {persistOptions} from './services/queryPersistence';
import {restoreServerClock} from './services/serverClock';
import {usePreferencesStore} from './store/preferencesStore';
import {useRegistrationDraftStore} from './store/registrationDraftStore';
import {useScanQueueStore} from './store/scanQueueStore';
import type {ColorScheme} from './theme/colors';
import {ThemeProvider} from './theme/ThemeProvider';

export interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
}

function usePreferredScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore(state => state.theme);

  // The system's own views, such as the share sheet and the photo picker, follow the override.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);

  return theme === 'system' ? systemScheme : theme;
}

async function loadSavedState({locale}: DeviceServices) {
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useRegistrationDraftStore.persist.rehydrate(),
    useScanQueueStore.persist.rehydrate(),
    restoreServerClock(),
  ]);
  await applyStartupLanguage(locale);
}

/** Renders `children` once the saved queries are restored, so cached content needs no skeleton. */
function AfterCacheRestore({children}: {children: ReactNode}) {
  return useIsRestoring() ? null : children;
}

export function AppProviders({apiUrl, deviceServices, children}: AppProps & {children: ReactNode}) {
  const [queryClient] = useState(createQueryClient);
  const [hasSavedState, setHasSavedState] = useState(false);
  const scheme = usePreferredScheme();

  useEffect(monitorConnectivity, []);
  useEffect(() => {
    void loadSavedState(deviceServices).finally(() => setHasSavedState(true));
  }, [deviceServices]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceServicesContext value={deviceServices}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <AuthProvider apiUrl={apiUrl}>
              <LiveUpdatesProvider>
                <ThemeProvider scheme={scheme}>
                  <AfterCacheRestore>
                    {hasSavedState && (
                      <>
                        <CheckInSync />
                        {children}
                      </>
                    )}
                  </AfterCacheRestore>
                </ThemeProvider>
              </LiveUpdatesProvider>
            </AuthProvider>
          </PersistQueryClientProvider>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
