import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

import {type ApiError} from '../../services/apiError';
import {useGetQuote} from '../../services/generated/checkout';
import type {BookingResponse, PaymentMethod} from '../../services/generated/models';

/** Returns the query of the methods with which the hold `booking` can be paid. */
export function usePaymentMethods(booking: BookingResponse): UseQueryResult<PaymentMethod[]> {
  return useGetQuote<PaymentMethod[], ApiError>(
    {sessionId: booking.session.id, qty: booking.qty},
    {query: {select: quote => quote.paymentMethods}},
  );
}

/** Returns the user's choice among `methods`, by default the first, and its setter. */
export function useSelectedMethod(
  methods: PaymentMethod[],
): [PaymentMethod | undefined, (method: PaymentMethod) => void] {
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>();
  return [methods.find(method => method === selectedMethod) ?? methods[0], setSelectedMethod];
}
