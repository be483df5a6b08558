import {useQueryClient} from '@tanstack/react-query';

import {startPayment} from '../../services/generated/checkout';
import type {PaymentResponse, PaymentStartRequest} from '../../services/generated/models';
import {invalidatePaths} from '../../services/queryClient';
import {usePendingPaymentStore} from '../../store/pendingPaymentStore';
import {
  type IdempotencyHeaders,
  type IdempotentMutation,
  useIdempotentMutation,
} from '../connectivity/useIdempotentMutation';

/** Starts an attempt and saves its id, because the process can end while its page is open. */
export async function startResumablePayment(
  request: PaymentStartRequest,
  headers: IdempotencyHeaders,
): Promise<PaymentResponse> {
  const payment = await startPayment(request, headers);
  await usePendingPaymentStore.setState({paymentId: payment.id});
  return payment;
}

/** Starts an attempt to pay for an existing hold or package purchase. */
export function usePaymentStart(): IdempotentMutation<PaymentStartRequest, PaymentResponse> {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationFn: startResumablePayment,
    onRefusal: () => invalidatePaths(queryClient, ['/bookings', '/payments', '/quote']),
  });
}
