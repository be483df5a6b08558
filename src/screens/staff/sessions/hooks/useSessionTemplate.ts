import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {StaffActivity, StaffSession} from '../../../../services/generated/models';
import {
  getGetStaffActivityQueryKey,
  getStaffActivity,
  listStaffSessions,
} from '../../../../services/generated/staff';
export interface SessionTemplate {
  activity: StaffActivity;
  /** The activity's next session, or its latest if all have ended. */
  nearestSession: StaffSession | undefined;
}

async function findNearestSession(activityId: string, signal: AbortSignal) {
  async function fetchFirstSession(ended: boolean) {
    const {items} = await listStaffSessions(activityId, {ended, limit: 1}, undefined, signal);
    return items[0];
  }

  return (await fetchFirstSession(false)) ?? fetchFirstSession(true);
}

/** Loads the records from which a new session of `activityId` takes its initial values. */
export function useSessionTemplate(activityId: string): UseQueryResult<SessionTemplate> {
  return useQuery({
    queryKey: [...getGetStaffActivityQueryKey(activityId), 'sessionTemplate'],
    async queryFn({signal}) {
      const [activity, nearestSession] = await Promise.all([
        getStaffActivity(activityId, undefined, signal),
        findNearestSession(activityId, signal),
      ]);
      return {activity, nearestSession};
    },
  });
}
