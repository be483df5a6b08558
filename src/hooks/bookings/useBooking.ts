import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {ApiError} from '../../services/apiError';
import {getBooking} from '../../services/generated/bookings';
import type {BookingResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {getServerTime} from '../../services/serverClock';
import {hasUsableTicket} from '../../utils/bookingState';
import {HOUR_MS} from '../../utils/kuwaitTime';
import {getRefundPollInterval, getUnpaidPollInterval} from '../payments/pollIntervals';
import {discardBooking, getBookingQueryKey, recordBookingChange} from './bookingCache';

const CHECK_IN_POLL_INTERVAL_MS = 3000;

/** Polls an unscanned ticket while check-in is open. Before that, it waits for the opening. */
function getCheckInPollInterval(booking: BookingResponse) {
  const currentTime = getServerTime();
  if (booking.status !== 'confirmed' || !hasUsableTicket(booking, currentTime)) {
    return false;
  }
  const opensInMs = Date.parse(booking.checkInOpensAt) - currentTime;
  return Math.min(Math.max(opensInMs, CHECK_IN_POLL_INTERVAL_MS), HOUR_MS);
}

export function useBooking(bookingId: string): UseQueryResult<BookingResponse> {
  const queryClient = useQueryClient();

  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getBookingQueryKey(bookingId),
    async queryFn({signal}) {
      try {
        const booking = await getBooking(bookingId, undefined, signal);
        recordBookingChange(queryClient, booking);
        return booking;
      } catch (error) {
        // A member who was replaced loses access to the team's booking.
        if (error instanceof ApiError && error.refusal?.code === 'not_found') {
          discardBooking(queryClient, bookingId);
        }
        throw error;
      }
    },
    refetchInterval: ({state: {data: booking}}) =>
      booking &&
      (getUnpaidPollInterval(booking) ||
        getRefundPollInterval(booking.refund) ||
        getCheckInPollInterval(booking)),
  });
}
