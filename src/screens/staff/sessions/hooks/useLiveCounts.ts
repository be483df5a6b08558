import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useLiveAvailability} from '../../../../hooks/live/useLiveAvailability';
import type {StaffSession} from '../../../../services/generated/models';
import {invalidatePaths} from '../../../../services/queryClient';

const HOLD_POLL_INTERVAL_MS = 5000;

/** Returns a `refetchInterval`. Paying for a hold changes `booked` but not the live `spotsLeft`. */
export function getHoldPollInterval(sessions: StaffSession[]): number | false {
  return sessions.some(session => session.heldCount > 0) && HOLD_POLL_INTERVAL_MS;
}

/** Refetches the queries that contain `session` when its live availability differs from it. */
export function useLiveCounts(session: StaffSession): void {
  const queryClient = useQueryClient();
  const {spotsLeft} = useLiveAvailability(session);
  const isOutdated = spotsLeft !== session.spotsLeft;

  useEffect(() => {
    if (isOutdated) {
      void invalidatePaths(queryClient, [
        '/staff/schedule',
        `/staff/sessions/${session.id}`,
        `/staff/activities/${session.activity.id}/sessions`,
      ]);
    }
  }, [isOutdated, spotsLeft, queryClient, session.id, session.activity.id]);
}
