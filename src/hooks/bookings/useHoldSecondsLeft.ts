import type {BookingResponse} from '../../services/generated/models';
import {useSecondsUntil} from '../time/useSecondsUntil';

/** Counts down the hold of `booking`. It is 0 for a booking that is not held. */
export function useHoldSecondsLeft(booking: BookingResponse): number {
  const secondsLeft = useSecondsUntil(booking.holdExpiresAt);
  return booking.status === 'pending_payment' ? secondsLeft : 0;
}
