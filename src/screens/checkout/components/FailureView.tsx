import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {Receipt} from '../../../components/payments/Receipt';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {usePaymentMethods} from '../../../hooks/payments/usePaymentMethods';
import {usePaymentStart} from '../../../hooks/payments/usePaymentStart';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {PaymentMethod} from '../../../services/generated/models';
import {isOrderFulfilled, isOrderPayable, type Order} from '../../../utils/order';
import {HoldCountdownCard} from './HoldCountdownCard';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';

const CLOCK_INTERVAL_MS = 1000;

function RetryActions({payment, order}: PaymentAttempt) {
  const {t} = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Payment'>['navigation']>();
  const isOffline = useIsOffline();
  const paymentStart = usePaymentStart();
  const [pressedMethod, setPressedMethod] = useState<PaymentMethod>();
  const otherMethod = usePaymentMethods(order).data?.find(method => method !== payment.method);
  const orderReference =
    order.kind === 'booking'
      ? {bookingId: order.booking.id}
      : {packageOwnershipId: order.ownership.id};

  function getButtonProps(method: PaymentMethod) {
    return {
      isBusy: paymentStart.isPending && method === pressedMethod,
      isDisabled: isOffline || (paymentStart.isPending && method !== pressedMethod),
      onPress() {
        setPressedMethod(method);
        paymentStart.mutate({...orderReference, method}, ({id}) =>
          navigation.setParams({paymentId: id}),
        );
      },
    };
  }

  if (paymentStart.error?.refusal?.code === 'purchase_ended') {
    return (
      <>
        <ErrorBanner error={paymentStart.error} />
        <NextStepButton order={order} />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message={t('checkout.offline')} />
      {!isOffline && <ErrorBanner error={paymentStart.error} />}
      <Button label={t('common.retry')} icon="refresh" {...getButtonProps(payment.method)} />
      {otherMethod && (
        <Button
          label={t(`checkout.failure.switchTo.${otherMethod}`)}
          variant="outline"
          {...getButtonProps(otherMethod)}
        />
      )}
    </>
  );
}

function OrderStatus({order}: {order: Order}) {
  const {t} = useTranslation();

  if (isOrderFulfilled(order)) {
    return (
      <Banner
        tone="success"
        icon="checkCircle"
        message={t('checkout.failure.alreadyPaid', {context: order.kind})}
      />
    );
  }
  if (order.kind === 'booking') {
    return <HoldCountdownCard booking={order.booking} />;
  }
  return (
    order.ownership.status === 'cancelled' && (
      <Banner tone="warning" icon="timer" message={t('refusals.purchase_ended')} />
    )
  );
}

export function FailureView({payment, order}: PaymentAttempt) {
  const {t} = useTranslation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const isPayable = isOrderPayable(order, currentTime);

  return (
    <ResultLayout
      tone="danger"
      icon="closeCircle"
      title={t('checkout.failure.title')}
      message={t(`checkout.failure.reasons.${payment.failureReason ?? 'declined'}`)}
      summary={<OrderStatus order={order} />}
      details={<Receipt payment={payment} />}
      actions={
        isPayable ? (
          <RetryActions payment={payment} order={order} />
        ) : (
          <NextStepButton order={order} />
        )
      }
    />
  );
}
