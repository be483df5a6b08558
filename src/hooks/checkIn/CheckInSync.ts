import {useQueryClient} from '@tanstack/react-query';

import {useLiveMessages} from '../live/useLiveMessages';
import {invalidateRosters} from './rosterCache';
import {useScanUpload} from './useScanUpload';

/** Uploads queued scans and refetches changed rosters, whichever screen is open. */
export function CheckInSync(): null {
  const queryClient = useQueryClient();
  useScanUpload();
  useLiveMessages(message => {
    if (message.type === 'roster') {
      invalidateRosters(
        queryClient,
        message.sessions.map(session => session.id),
      );
    } else if (message.type === 'roster_denied') {
      invalidateRosters(queryClient, [message.sessionId]);
    }
  });
  return null;
}
