import {use, useEffect} from 'react';

import {LiveSocketContext} from '../live/LiveUpdatesProvider';

/** Subscribes to the roster of `sessionId`. CheckInSync refetches it after each change. */
export function useRosterSubscription(sessionId: string): void {
  const liveSocket = use(LiveSocketContext);
  useEffect(() => liveSocket?.subscribeToSession('roster', sessionId), [liveSocket, sessionId]);
}
