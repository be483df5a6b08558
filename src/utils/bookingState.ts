import type {
  BookingResponse,
  BookingStatus,
  CancellationReason,
} from '../services/generated/models';

export type BookingState = BookingStatus | CancellationReason;

const HOLD_REASONS: CancellationReason[] = ['hold_expired', 'hold_released', 'hold_replaced'];

/** Returns the status or the cancellation reason. An overdue hold counts as expired. */
export function getBookingState(booking: BookingResponse, currentTime: number): BookingState {
  if (booking.status === 'pending_payment' && Date.parse(booking.holdExpiresAt) <= currentTime) {
    return 'hold_expired';
  }
  if (booking.status === 'cancelled') {
    return booking.cancellationReason ?? 'cancelled';
  }
  // A refunded hold was paid late, so its reason, which says that it was unpaid, does not apply.
  if (
    booking.status === 'refunded' &&
    booking.cancellationReason &&
    !HOLD_REASONS.includes(booking.cancellationReason)
  ) {
    return booking.cancellationReason;
  }
  return booking.status;
}

/** Returns whether `booking` has a ticket for a session that has not ended. */
export function hasUsableTicket(booking: BookingResponse, currentTime: number): boolean {
  return booking.ticket !== null && Date.parse(booking.session.endsAt) >= currentTime;
}
