import type {
  BookingResponse,
  BookingStatus,
  CancellationReason,
} from '../services/generated/models';

export type BookingState = BookingStatus | CancellationReason;

/** Returns the status or the cancellation reason. An overdue hold counts as expired. */
export function getBookingState(booking: BookingResponse, currentTime: number): BookingState {
  if (booking.status === 'pending_payment' && Date.parse(booking.holdExpiresAt) <= currentTime) {
    return 'hold_expired';
  }
  if (booking.status === 'cancelled') {
    return booking.cancellationReason ?? 'cancelled';
  }
  return booking.status;
}

/** Returns whether `booking` has a ticket for a session that has not ended. */
export function hasUsableTicket(booking: BookingResponse, currentTime: number): boolean {
  return booking.ticket !== null && Date.parse(booking.session.endsAt) >= currentTime;
}
