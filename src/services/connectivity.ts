/** Keeps TanStack Query's online and focus state. "Online" means that the API responds. */
import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {checkHealth} from './generated/health';

const PROBE_INTERVAL_MS = 3000;

// By default NetInfo probes a third-party host.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Starts monitoring and returns the function that stops it. */
export function monitorConnectivity(): () => void {
  let isProbing = false;

  async function probeServer() {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    isProbing = true;
    const [result] = await Promise.allSettled([checkHealth()]);
    isProbing = false;
    onlineManager.setOnline(result.status === 'fulfilled');
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribeFromNetwork = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      void probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    void probeServer();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
