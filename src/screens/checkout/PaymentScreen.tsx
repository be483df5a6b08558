import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../components/feedback/ErrorState';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {type PaymentAttempt, usePaymentAttempt} from '../../hooks/payments/usePaymentAttempt';
import type {RootStackScreenProps} from '../../navigation/types';
import {clearPendingPayment, usePendingPaymentStore} from '../../store/pendingPaymentStore';
import {FailureView} from './components/FailureView';
import {PendingView} from './components/PendingView';
import {RefundView} from './components/RefundView';
import {SuccessView} from './components/SuccessView';

function PaymentResult({payment, order}: PaymentAttempt) {
  if (payment.refund) {
    return <RefundView payment={payment} order={order} refund={payment.refund} />;
  }
  if (payment.status === 'captured') {
    return <SuccessView payment={payment} order={order} />;
  }
  return <FailureView payment={payment} order={order} />;
}

export function PaymentScreen({route}: RootStackScreenProps<'Payment'>) {
  const {t} = useTranslation();
  const {paymentId} = route.params;
  const {data: attempt, error, refetch} = usePaymentAttempt(paymentId);
  const hasResult = attempt !== undefined && attempt.payment.status !== 'initiated';
  const isMissing = error?.refusal?.code === 'not_found';

  useEffect(() => {
    if ((hasResult || isMissing) && usePendingPaymentStore.getState().paymentId === paymentId) {
      clearPendingPayment();
    }
  }, [hasResult, isMissing, paymentId]);

  if (hasResult) {
    return <PaymentResult {...attempt} />;
  }
  if (attempt) {
    return <PendingView key={paymentId} {...attempt} onReturn={refetch} />;
  }
  return (
    <Screen glow="none">
      <ScreenHeader title={t('checkout.page.title')} />
      {error ? (
        <ScreenScrollView>
          <ErrorState error={error} onRetry={refetch} />
        </ScreenScrollView>
      ) : (
        <Skeleton className="gap-4 px-gutter pt-9">
          <SkeletonBlock className="h-72 rounded-card" />
          <SkeletonBlock className="h-24 rounded-card" />
        </Skeleton>
      )}
    </Screen>
  );
}
