import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {Receipt} from '../../../components/payments/Receipt';
import {useHoldSecondsLeft} from '../../../hooks/bookings/useHoldSecondsLeft';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {usePaymentMethods} from '../../../hooks/payments/usePaymentMethods';
import {usePaymentStart} from '../../../hooks/payments/usePaymentStart';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {PaymentMethod} from '../../../services/generated/models';
import {HoldCountdownCard} from './HoldCountdownCard';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';

function RetryActions({payment, booking}: PaymentAttempt) {
  const {t} = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Payment'>['navigation']>();
  const isOffline = useIsOffline();
  const paymentStart = usePaymentStart();
  const [pressedMethod, setPressedMethod] = useState<PaymentMethod>();
  const otherMethod = usePaymentMethods(booking).data?.find(method => method !== payment.method);

  function getButtonProps(method: PaymentMethod) {
    return {
      isBusy: paymentStart.isPending && method === pressedMethod,
      isDisabled: isOffline || (paymentStart.isPending && method !== pressedMethod),
      onPress() {
        setPressedMethod(method);
        paymentStart.mutate({bookingId: booking.id, method}, ({id}) =>
          navigation.setParams({paymentId: id}),
        );
      },
    };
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

export function FailureView({payment, booking}: PaymentAttempt) {
  const {t} = useTranslation();
  const secondsLeft = useHoldSecondsLeft(booking);
  const isHeld = secondsLeft > 0;
  const reason = t(`checkout.failure.reasons.${payment.failureReason ?? 'declined'}`);

  return (
    <ResultLayout
      tone="danger"
      icon="closeCircle"
      title={t('checkout.failure.title')}
      message={isHeld ? `${reason}\n${t('checkout.failure.hint')}` : reason}
      details={<Receipt payment={payment} />}
      actions={
        isHeld ? (
          <RetryActions payment={payment} booking={booking} />
        ) : (
          <NextStepButton booking={booking} />
        )
      }>
      {booking.ticket ? (
        <Banner tone="success" icon="checkCircle" message={t('checkout.failure.alreadyPaid')} />
      ) : (
        <HoldCountdownCard secondsLeft={secondsLeft} expiresAt={booking.holdExpiresAt} />
      )}
    </ResultLayout>
  );
}
