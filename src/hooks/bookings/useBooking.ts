import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {getBooking} from '../../services/generated/bookings';
import type {BookingResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {getServerTime} from '../../services/serverClock';
import {hasUsableTicket} from '../../utils/bookingState';
import {HOUR_MS} from '../../utils/kuwaitTime';
import {getRefundPollInterval, getUnpaidPollInterval} from '../payments/pollIntervals';
import {getBookingQueryKey, recordBookingChange} from './bookingCache';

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
      const booking = await getBooking(bookingId, undefined, signal);
      recordBookingChange(queryClient, booking);
      return booking;
    },
    refetchInterval: ({state: {data: booking}}) =>
      booking &&
      (getUnpaidPollInterval(booking) ||
        getRefundPollInterval(booking.refund) ||
        getCheckInPollInterval(booking)),
  });
}
