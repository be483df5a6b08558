import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useLiveAvailability} from '../../../../hooks/live/useLiveAvailability';
import type {SessionAvailability, StaffSession} from '../../../../services/generated/models';
import {invalidatePaths} from '../../../../services/queryClient';

/** Returns a comparable value. A tournament's live `spotsLeft` includes teams, so roles are used. */
function serializeSpotsLeft({spotsLeft, tournament}: SessionAvailability) {
  const offers = tournament
    ? [tournament.team, tournament.player, tournament.supporter]
    : [{spotsLeft}];
  return offers.map(offer => offer.spotsLeft).join();
}

/** Refetches the queries that contain `session` when its live availability differs from it. */
export function useLiveCounts(session: StaffSession): void {
  const queryClient = useQueryClient();
  const spotsLeft = serializeSpotsLeft(useLiveAvailability(session));
  const isOutdated = spotsLeft !== serializeSpotsLeft(session);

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
