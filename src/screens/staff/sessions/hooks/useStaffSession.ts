import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {ApiError} from '../../../../services/apiError';
import type {DaySchedule, StaffSession} from '../../../../services/generated/models';
import {useGetStaffSession} from '../../../../services/generated/staff';
import {getHoldPollInterval} from '../holdPolling';
function findScheduledSession(queryClient: QueryClient, sessionId: string) {
  const schedules = queryClient.getQueriesData<InfiniteData<DaySchedule>>({
    queryKey: ['/staff/schedule'],
  });
  for (const [queryKey, schedule] of schedules) {
    const session = schedule?.pages.flatMap(page => page.sessions).find(({id}) => id === sessionId);
    if (session) {
      return {session, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt};
    }
  }
  return undefined;
}

/** Returns a session. It starts from the cached schedule, so today's sessions open offline too. */
export function useStaffSession(sessionId: string): UseQueryResult<StaffSession> {
  const cached = findScheduledSession(useQueryClient(), sessionId);
  return useGetStaffSession<StaffSession, ApiError>(sessionId, {
    query: {
      initialData: cached?.session,
      initialDataUpdatedAt: cached?.updatedAt,
      refetchInterval: ({state}) => getHoldPollInterval(state.data ? [state.data] : []),
    },
  });
}
