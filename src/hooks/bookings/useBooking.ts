import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {getBooking} from '../../services/generated/bookings';
import type {BookingResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {getRefundPollInterval, getUnpaidPollInterval} from '../payments/pollIntervals';
import {getBookingQueryKey, recordBookingChange} from './bookingCache';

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
      booking && (getUnpaidPollInterval(booking) || getRefundPollInterval(booking.refund)),
  });
}
