import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {RosterSession} from '../../services/generated/models';
import {getListTodayRostersQueryKey, listTodayRosters} from '../../services/generated/rosters';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {MINUTE_MS} from '../../utils/kuwaitTime';
import {replaceCachedRosters} from './rosterCache';

const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns today's sessions for staff, and keeps their rosters cached for offline check-in. */
export function useTodaySessions(): UseQueryResult<RosterSession[]> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...getListTodayRostersQueryKey(), 'sessions'],
    async queryFn({client, signal}) {
      const rosters = await listTodayRosters({signal});
      replaceCachedRosters(client, rosters);
      return rosters.map(roster => roster.session);
    },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
