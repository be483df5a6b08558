/** The rosters that the phone keeps for offline check-in, one persisted query per session. */
import type {Query, QueryClient} from '@tanstack/react-query';

import type {ScanResult, StaffRoster} from '../../services/generated/models';
import {getGetStaffRosterQueryKey} from '../../services/generated/rosters';
import {invalidatePaths} from '../../services/queryClient';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {applyCheckIns} from '../../utils/scanRules';

function isStaffRosterQuery({queryKey}: Query) {
  return /^\/staff\/sessions\/[^/]+\/roster$/.test(String(queryKey[0]));
}

function getRosterPath(sessionId: string): string {
  return getGetStaffRosterQueryKey(sessionId)[0];
}

export function getCachedRosters(queryClient: QueryClient): StaffRoster[] {
  return queryClient
    .getQueriesData<StaffRoster>({predicate: isStaffRosterQuery})
    .flatMap(([, roster]) => roster ?? []);
}

/** Stores `roster`, unless a newer response for its session has arrived first. */
export function cacheRoster(queryClient: QueryClient, roster: StaffRoster): void {
  const queryKey = getGetStaffRosterQueryKey(roster.session.id);
  const cachedRoster = queryClient.getQueryData<StaffRoster>(queryKey);
  if (!cachedRoster || Date.parse(cachedRoster.syncedAt) <= Date.parse(roster.syncedAt)) {
    queryClient.setQueryDefaults(queryKey, PERSISTED_QUERY_OPTIONS);
    queryClient.setQueryData(queryKey, roster);
  }
}

/** Stores `rosters` and removes every other roster that no screen shows. */
export function replaceCachedRosters(queryClient: QueryClient, rosters: StaffRoster[]): void {
  const paths = rosters.map(({session}) => getRosterPath(session.id));
  queryClient.removeQueries({
    type: 'inactive',
    predicate: query => isStaffRosterQuery(query) && !paths.includes(String(query.queryKey[0])),
  });
  rosters.forEach(roster => cacheRoster(queryClient, roster));
}

/** Writes the check-ins of `results` to the cache, because the signal may end before a refetch. */
export function cacheScanResults(queryClient: QueryClient, results: ScanResult[]): void {
  const timeByBookingId = new Map<string, string>();
  const sessionIds = new Set<string>();
  for (const {booking, checkedInAt} of results) {
    if (booking && checkedInAt) {
      timeByBookingId.set(booking.id, checkedInAt);
      sessionIds.add(booking.session.id);
    }
  }
  for (const sessionId of sessionIds) {
    queryClient.setQueryData<StaffRoster>(
      getGetStaffRosterQueryKey(sessionId),
      roster => roster && applyCheckIns(roster, timeByBookingId),
    );
  }
}

export function invalidateRosters(queryClient: QueryClient, sessionIds: string[]): void {
  void invalidatePaths(queryClient, ['/coach/sessions', ...sessionIds.map(getRosterPath)]);
}
