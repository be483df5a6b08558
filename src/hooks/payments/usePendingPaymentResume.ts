import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useIsSignedIn} from '../../store/authStore';
import {clearPendingPayment, usePendingPaymentStore} from '../../store/pendingPaymentStore';

/** Reopens the payment that was in progress when the process ended. Sign-out discards it. */
export function usePendingPaymentResume(): void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    async function resumePayment() {
      await usePendingPaymentStore.persist.rehydrate();
      const {paymentId} = usePendingPaymentStore.getState();
      if (paymentId) {
        navigation.navigate('Payment', {paymentId});
      }
    }

    if (isSignedIn) {
      void resumePayment();
    } else {
      clearPendingPayment();
    }
  }, [isSignedIn, navigation]);
}
