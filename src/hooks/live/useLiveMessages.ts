import {use, useEffect, useEffectEvent} from 'react';

import type {ServerMessage} from '../../services/generated/models';
import {LiveSocketContext} from './LiveUpdatesProvider';

/** Calls `onMessage` with each message of the WebSocket. */
export function useLiveMessages(onMessage: (message: ServerMessage) => void): void {
  const liveSocket = use(LiveSocketContext);
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => liveSocket?.addMessageListener(message => handleMessage(message)), [liveSocket]);
}
