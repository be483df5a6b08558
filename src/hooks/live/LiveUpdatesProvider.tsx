import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import {createContext, type ReactNode, useEffect, useState} from 'react';

import {getApiUrl} from '../../services/apiClient';
import {LiveSocket} from '../../services/liveSocket';
import {useAuthStore} from '../../store/authStore';
import {useIsInForeground} from '../connectivity/useIsInForeground';
import {useIsOffline} from '../connectivity/useIsOffline';

export const AVAILABILITY_QUERY_KEY = 'availability';

export const LiveSocketContext = createContext<LiveSocket | null>(null);

function createLiveSocket(queryClient: QueryClient) {
  const liveSocket = new LiveSocket(getApiUrl('/live').replace(/^http/, 'ws'), {
    // A count that no longer receives updates must not hide a newer one from a request.
    onDisconnect: () => queryClient.resetQueries({queryKey: [AVAILABILITY_QUERY_KEY]}),
    onReconnect: () => queryClient.invalidateQueries(),
  });
  liveSocket.addMessageListener(message => {
    if (message.type === 'availability') {
      for (const session of message.sessions) {
        queryClient.setQueriesData({queryKey: [AVAILABILITY_QUERY_KEY, session.id]}, session);
      }
    }
  });
  return liveSocket;
}

/** Keeps the WebSocket open while the app is online and in the foreground. */
export function LiveUpdatesProvider({children}: {children: ReactNode}) {
  const queryClient = useQueryClient();
  const [liveSocket] = useState(() => createLiveSocket(queryClient));
  const token = useAuthStore(state => state.token);
  const isOffline = useIsOffline();
  const isInForeground = useIsInForeground();

  useEffect(() => liveSocket.setToken(token), [liveSocket, token]);
  useEffect(() => {
    if (isInForeground && !isOffline) {
      liveSocket.connect();
      return () => liveSocket.disconnect();
    }
  }, [liveSocket, isInForeground, isOffline]);

  return <LiveSocketContext value={liveSocket}>{children}</LiveSocketContext>;
}
