import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {ApiError} from '../../services/apiError';
import type {StaffRoster} from '../../services/generated/models';
import {useGetStaffRoster} from '../../services/generated/rosters';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {useScanQueueStore} from '../../store/scanQueueStore';
import {applyQueuedScans} from '../../utils/scanRules';
import {useRosterSubscription} from './useRosterSubscription';

/** Returns the live roster of `sessionId`, including this phone's queued check-ins. */
export function useStaffRoster(sessionId: string): UseQueryResult<StaffRoster> {
  const queue = useScanQueueStore(state => state.queue);
  const select = useCallback((roster: StaffRoster) => applyQueuedScans(roster, queue), [queue]);
  useRosterSubscription(sessionId);
  return useGetStaffRoster<StaffRoster, ApiError>(sessionId, {
    query: {...PERSISTED_QUERY_OPTIONS, select},
  });
}
