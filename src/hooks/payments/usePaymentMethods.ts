import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {getPackageQuote, getQuote} from '../../services/generated/checkout';
import type {PaymentMethod} from '../../services/generated/models';
import type {Order} from '../../utils/order';

/** Returns the query of the methods with which `order` can be paid. */
export function usePaymentMethods(order: Order): UseQueryResult<PaymentMethod[]> {
  const params =
    order.kind === 'booking'
      ? {sessionId: order.booking.session.id, kind: order.booking.kind, qty: order.booking.qty}
      : {packageId: order.ownership.packageId};

  return useQuery({
    queryKey: ['/quote', params, 'paymentMethods'],
    async queryFn({signal}) {
      const quote = await (params.packageId === undefined
        ? getQuote(params, undefined, signal)
        : getPackageQuote(params.packageId, undefined, signal));
      return quote.paymentMethods;
    },
  });
}
