import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {DaySchedule} from '../../../../services/generated/models';
import {getDaySchedule, getGetDayScheduleQueryKey} from '../../../../services/generated/staff';
import {PERSISTED_QUERY_OPTIONS} from '../../../../services/queryPersistence';
import {getHoldPollInterval} from '../../sessions/holdPolling';

/** Returns the sessions of all `pages`, with the totals of the last one. */
function mergePages({pages}: InfiniteData<DaySchedule>) {
  return pages.reduce((merged, page) => ({
    ...page,
    sessions: [...merged.sessions, ...page.sessions],
  }));
}

/** Returns the schedule of `day`. Only that of `today` survives a restart. */
export function useDaySchedule(day: string, today: string): UseInfiniteQueryResult<DaySchedule> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...(day === today && PERSISTED_QUERY_OPTIONS),
    queryKey: [...getGetDayScheduleQueryKey({day}), 'pages'],
    queryFn: ({pageParam, signal}) =>
      getDaySchedule({day, cursor: pageParam || undefined}, undefined, signal),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    refetchInterval: ({state}) =>
      getHoldPollInterval(state.data ? mergePages(state.data).sessions : []),
  });

  // Removes the schedules of earlier days. It must run after `query` has subscribed.
  useEffect(() => {
    queryClient.removeQueries({queryKey: ['/staff/schedule'], type: 'inactive'});
  }, [queryClient, today]);

  return query;
}
