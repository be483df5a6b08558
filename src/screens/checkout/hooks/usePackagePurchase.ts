import {useQueryClient} from '@tanstack/react-query';

import {
  type IdempotentMutation,
  useIdempotentMutation,
} from '../../../hooks/connectivity/useIdempotentMutation';
import {startResumablePayment} from '../../../hooks/payments/usePaymentStart';
import type {
  PaymentMethod,
  PaymentResponse,
  PurchaseRequest,
} from '../../../services/generated/models';
import {createPackagePurchase} from '../../../services/generated/packages';
import {invalidatePaths} from '../../../services/queryClient';

interface PurchaseInput extends PurchaseRequest {
  method: PaymentMethod;
}

/** Creates a purchase and starts its payment. Both requests share a key, so a retry replays both. */
export function usePackagePurchase(): IdempotentMutation<PurchaseInput, PaymentResponse> {
  const queryClient = useQueryClient();

  return useIdempotentMutation<PurchaseInput, PaymentResponse>({
    async mutationFn({method, ...request}, headers) {
      const ownership = await createPackagePurchase(request, headers);
      return startResumablePayment({packageOwnershipId: ownership.id, method}, headers);
    },
    onRefusal: () => invalidatePaths(queryClient, ['/packages']),
  });
}
