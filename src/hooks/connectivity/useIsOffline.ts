import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Returns whether the phone has no network or the server does not respond. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
