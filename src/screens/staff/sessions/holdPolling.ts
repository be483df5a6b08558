import type {StaffSession} from '../../../services/generated/models';
import {countHolds} from './sessionCounts';

const HOLD_POLL_INTERVAL_MS = 5000;

/** Returns a `refetchInterval`. Paying for a hold changes `booked` but not the live `spotsLeft`. */
export function getHoldPollInterval(sessions: StaffSession[]): number | false {
  return sessions.some(session => countHolds(session) > 0) && HOLD_POLL_INTERVAL_MS;
}
