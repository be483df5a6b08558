import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface PendingPaymentState {
  /** The payment whose result the user has not seen. The app reopens it at launch. */
  paymentId: string | null;
}

export const usePendingPaymentStore = create(
  persist<PendingPaymentState>(() => ({paymentId: null}), {
    name: 'pendingPayment',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function clearPendingPayment(): void {
  usePendingPaymentStore.setState({paymentId: null});
}
