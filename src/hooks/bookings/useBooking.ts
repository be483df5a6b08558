import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {getBooking} from '../../services/generated/bookings';
import type {BookingResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {getBookingQueryKey, recordBookingChange} from './bookingCache';

const HOLD_POLL_INTERVAL_MS = 3000;

/** A hold is polled, because the server can confirm or expire it at any time. */
export function getHoldPollInterval(booking: BookingResponse | undefined): number | false {
  return booking?.status === 'pending_payment' && HOLD_POLL_INTERVAL_MS;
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
    refetchInterval: query => getHoldPollInterval(query.state.data),
  });
}
