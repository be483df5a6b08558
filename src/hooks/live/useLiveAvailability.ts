import {skipToken, useQuery} from '@tanstack/react-query';
import {use, useEffect} from 'react';

import type {SessionAvailability} from '../../services/generated/models';
import {AVAILABILITY_QUERY_KEY, LiveSocketContext} from './LiveUpdatesProvider';

/** Returns the availability of `session` from the WebSocket, or its own until one arrives. */
export function useLiveAvailability(session: SessionAvailability): SessionAvailability {
  const liveSocket = use(LiveSocketContext);
  const {data} = useQuery<SessionAvailability>({
    queryKey: [AVAILABILITY_QUERY_KEY, session.id],
    queryFn: skipToken,
    gcTime: 0,
  });

  useEffect(
    () => liveSocket?.subscribeToSession('availability', session.id),
    [liveSocket, session.id],
  );

  return data ?? session;
}
