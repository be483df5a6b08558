import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {ApiError} from '../../../../services/apiError';
import type {DaySchedule} from '../../../../services/generated/models';
import {useGetDaySchedule} from '../../../../services/generated/staff';
import {PERSISTED_QUERY_OPTIONS} from '../../../../services/queryPersistence';
import {getHoldPollInterval} from '../../sessions/holdPolling';

/** Returns the schedule of `day`. Only that of `today` survives a restart. */
export function useDaySchedule(day: string, today: string): UseQueryResult<DaySchedule> {
  const queryClient = useQueryClient();

  const query = useGetDaySchedule<DaySchedule, ApiError>(
    {day},
    {
      query: {
        ...(day === today && PERSISTED_QUERY_OPTIONS),
        refetchInterval: ({state}) => getHoldPollInterval(state.data?.sessions ?? []),
      },
    },
  );

  // Removes the schedules of earlier days. It must run after `query` has subscribed.
  useEffect(() => {
    queryClient.removeQueries({queryKey: ['/staff/schedule'], type: 'inactive'});
  }, [queryClient, today]);

  return query;
}
