import type {Instant} from '../../utils/kuwaitTime';
import {useCurrentTime} from './useCurrentTime';

/** Counts down to `deadline` on the server's clock, and stops at 0. */
export function useSecondsUntil(deadline: Instant): number {
  const currentTime = useCurrentTime(1000);
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - currentTime) / 1000));
}
