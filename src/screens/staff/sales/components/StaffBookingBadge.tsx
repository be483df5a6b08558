import type {StaffBookingSummary} from '../../../../services/generated/models';
import {BookingStateBadge} from '../../../bookings/components/BookingStateBadge';

export function StaffBookingBadge({booking}: {booking: StaffBookingSummary}) {
  const {status, cancellationReason} = booking;
  // The other cancellation reasons are worded for the participant.
  const isExpiredHold = status === 'cancelled' && cancellationReason === 'hold_expired';

  return <BookingStateBadge state={isExpiredHold ? 'hold_expired' : status} />;
}
