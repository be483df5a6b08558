import {useCurrentTime} from '../../../../hooks/time/useCurrentTime';
import type {RosterSession} from '../../../../services/generated/models';
import {isCheckInOpen} from '../../../../utils/checkInWindow';
import {MINUTE_MS} from '../../../../utils/kuwaitTime';

export function useIsCheckInOpen(session: RosterSession): boolean {
  return isCheckInOpen(session, useCurrentTime(MINUTE_MS));
}
