import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {getBooking} from '../../services/generated/bookings';
import type {PaymentResponse} from '../../services/generated/models';
import {getPackageOwnership} from '../../services/generated/packages';
import {getGetPaymentQueryKey, getPayment} from '../../services/generated/payments';
import type {Order} from '../../utils/order';
import {getCachedBooking, recordBookingChange} from '../bookings/bookingCache';
import {invalidateOwnerships} from '../packages/ownershipCache';
import {getPaymentPollInterval, getUnpaidPollInterval} from './pollIntervals';

export interface PaymentAttempt {
  payment: PaymentResponse;
  order: Order;
}

function getPollInterval({payment, order}: PaymentAttempt) {
  return (
    getPaymentPollInterval(payment) ||
    getUnpaidPollInterval(order.kind === 'booking' ? order.booking : order.ownership)
  );
}

async function fetchOrder(
  queryClient: QueryClient,
  payment: PaymentResponse,
  signal: AbortSignal,
): Promise<Order> {
  if (payment.packageOwnershipId) {
    const ownership = await getPackageOwnership(payment.packageOwnershipId, undefined, signal);
    if (ownership.status !== 'pending_payment') {
      invalidateOwnerships(queryClient);
    }
    return {kind: 'package', ownership};
  }
  if (!payment.bookingId) {
    throw new Error(`Payment ${payment.id} has neither a bookingId nor a packageOwnershipId.`);
  }
  const cachedBooking = getCachedBooking(queryClient, payment.bookingId);
  if (payment.status === 'initiated' && cachedBooking) {
    return {kind: 'booking', booking: cachedBooking};
  }
  const booking = await getBooking(payment.bookingId, undefined, signal);
  recordBookingChange(queryClient, booking);
  return {kind: 'booking', booking};
}

/** Polls a payment. A result comes with its current order, so a ticket is already cached. */
export function usePaymentAttempt(paymentId: string): UseQueryResult<PaymentAttempt> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: [...getGetPaymentQueryKey(paymentId), 'attempt'],
    async queryFn({signal}): Promise<PaymentAttempt> {
      const payment = await getPayment(paymentId, undefined, signal);
      return {payment, order: await fetchOrder(queryClient, payment, signal)};
    },
    refetchInterval: ({state}) => state.data && getPollInterval(state.data),
  });
}
