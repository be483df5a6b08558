import {useState} from 'react';

import type {PaymentMethod} from '../../services/generated/models';

/** Returns the user's choice among `methods`, by default the first, and its setter. */
export function useSelectedMethod(
  methods: PaymentMethod[],
): [PaymentMethod | undefined, (method: PaymentMethod) => void] {
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>();
  return [methods.find(method => method === selectedMethod) ?? methods[0], setSelectedMethod];
}
