import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {getBooking} from '../../services/generated/bookings';
import type {BookingResponse, PaymentResponse} from '../../services/generated/models';
import {getGetPaymentQueryKey, getPayment} from '../../services/generated/payments';
import {getCachedBooking, recordBookingChange} from '../bookings/bookingCache';
import {getHoldPollInterval} from '../bookings/useBooking';

const RESULT_POLL_INTERVAL_MS = 2000;

export interface PaymentAttempt {
  payment: PaymentResponse;
  booking: BookingResponse;
}

function getPollInterval(attempt: PaymentAttempt | undefined) {
  return attempt?.payment.status === 'initiated'
    ? RESULT_POLL_INTERVAL_MS
    : getHoldPollInterval(attempt?.booking);
}

/** Polls a payment. A result comes with its current booking, so the ticket is already cached. */
export function usePaymentAttempt(paymentId: string): UseQueryResult<PaymentAttempt> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: [...getGetPaymentQueryKey(paymentId), 'attempt'],
    async queryFn({signal}): Promise<PaymentAttempt> {
      const payment = await getPayment(paymentId, undefined, signal);
      const cachedBooking = getCachedBooking(queryClient, payment.bookingId);
      if (payment.status === 'initiated' && cachedBooking) {
        return {payment, booking: cachedBooking};
      }
      const booking = await getBooking(payment.bookingId, undefined, signal);
      recordBookingChange(queryClient, booking);
      return {payment, booking};
    },
    refetchInterval: query => getPollInterval(query.state.data),
  });
}
