import {useQueryClient} from '@tanstack/react-query';

import {recordBookingChange} from '../../../hooks/bookings/bookingCache';
import {
  type IdempotentMutation,
  useIdempotentMutation,
} from '../../../hooks/connectivity/useIdempotentMutation';
import {startResumablePayment} from '../../../hooks/payments/usePaymentStart';
import {createBooking} from '../../../services/generated/checkout';
import type {
  BookingRequest,
  BookingResponse,
  PaymentMethod,
  PaymentResponse,
  Refusal,
} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

export interface CheckoutInput extends BookingRequest {
  /** Undefined if nothing is due. */
  method: PaymentMethod | undefined;
}

interface CheckoutResult {
  booking: BookingResponse;
  /** Undefined if the booking was confirmed without a payment. */
  payment?: PaymentResponse;
}

/** Holds places and starts their payment. Both requests share a key, so a retry replays both. */
export function useCheckout(
  onRefusal: (refusal: Refusal) => void,
): IdempotentMutation<CheckoutInput, CheckoutResult> {
  const queryClient = useQueryClient();

  return useIdempotentMutation<CheckoutInput, CheckoutResult>({
    async mutationFn({method, ...request}, headers) {
      const booking = await createBooking(request, headers);
      recordBookingChange(queryClient, booking);
      if (!method) {
        return {booking};
      }
      const payment = await startResumablePayment({bookingId: booking.id, method}, headers);
      return {booking, payment};
    },
    onRefusal(refusal) {
      onRefusal(refusal);
      return invalidatePaths(queryClient, ['/quote']);
    },
  });
}
