import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {type PagedQuery, usePagedQuery} from '../../../hooks/lists/usePagedQuery';
import {getRefundPollInterval} from '../../../hooks/payments/pollIntervals';
import type {Receipt} from '../../../services/generated/models';
import {
  getGetPaymentQueryKey,
  getListPaymentsQueryKey,
  getPayment,
  listPayments,
} from '../../../services/generated/payments';

function getReceiptQueryKey(paymentId: string) {
  return [...getGetPaymentQueryKey(paymentId), 'receipt'];
}

/** Lists the user's payment attempts, and caches each one so that its receipt opens at once. */
export function useReceiptList(): PagedQuery<Receipt> {
  const queryClient = useQueryClient();

  return usePagedQuery({
    queryKey: getListPaymentsQueryKey(),
    async fetchPage(cursor, signal) {
      const page = await listPayments({cursor}, undefined, signal);
      for (const receipt of page.items) {
        queryClient.setQueryData(getReceiptQueryKey(receipt.id), receipt);
      }
      return page;
    },
  });
}

export function useReceipt(paymentId: string): UseQueryResult<Receipt> {
  return useQuery<Receipt>({
    queryKey: getReceiptQueryKey(paymentId),
    queryFn: ({signal}) => getPayment(paymentId, undefined, signal),
    refetchInterval: ({state}) => state.data && getRefundPollInterval(state.data.refund),
  });
}
