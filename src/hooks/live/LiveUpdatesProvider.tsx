import {focusManager, type QueryClient, useQueryClient} from '@tanstack/react-query';
import {createContext, type ReactNode, useEffect, useState, useSyncExternalStore} from 'react';

import {getApiUrl} from '../../services/apiClient';
import {LiveSocket} from '../../services/liveSocket';
import {useIsOffline} from '../connectivity/useIsOffline';

export const AVAILABILITY_QUERY_KEY = 'availability';

export const LiveSocketContext = createContext<LiveSocket | null>(null);

function createLiveSocket(queryClient: QueryClient) {
  return new LiveSocket(getApiUrl('/live').replace(/^http/, 'ws'), {
    onMessage({sessions}) {
      for (const session of sessions) {
        queryClient.setQueriesData({queryKey: [AVAILABILITY_QUERY_KEY, session.id]}, session);
      }
    },
    // A count that no longer receives updates must not hide a newer one from a request.
    onDisconnect: () => queryClient.resetQueries({queryKey: [AVAILABILITY_QUERY_KEY]}),
    onReconnect: () => queryClient.invalidateQueries(),
  });
}

/** Keeps the WebSocket open while the app is online and in the foreground. */
export function LiveUpdatesProvider({children}: {children: ReactNode}) {
  const queryClient = useQueryClient();
  const [liveSocket] = useState(() => createLiveSocket(queryClient));
  const isOffline = useIsOffline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (isFocused && !isOffline) {
      liveSocket.connect();
      return () => liveSocket.disconnect();
    }
  }, [liveSocket, isFocused, isOffline]);

  return <LiveSocketContext value={liveSocket}>{children}</LiveSocketContext>;
}
