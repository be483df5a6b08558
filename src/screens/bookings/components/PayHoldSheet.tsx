import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {DetailRow} from '../../../components/layout/DetailRow';
import {PaymentMethodPicker} from '../../../components/payments/PaymentMethodPicker';
import {Sheet, type SheetControlProps} from '../../../components/sheets/Sheet';
import {usePaymentMethods} from '../../../hooks/payments/usePaymentMethods';
import {usePaymentStart} from '../../../hooks/payments/usePaymentStart';
import {useSelectedMethod} from '../../../hooks/payments/useSelectedMethod';
import {formatMoney} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';

export function PayHoldSheet({
  booking,
  ...sheetProps
}: SheetControlProps & {booking: BookingResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paymentStart = usePaymentStart();
  const {
    data: methods = [],
    error,
    isPending,
    refetch,
  } = usePaymentMethods({kind: 'booking', booking});
  const [method, setMethod] = useSelectedMethod(methods);

  function openPaymentPage() {
    if (method) {
      paymentStart.mutate({bookingId: booking.id, method}, payment => {
        sheetProps.onClose();
        navigation.navigate('Payment', {paymentId: payment.id});
      });
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('checkout.payWith')}
      footer={
        <Button
          label={t('bookings.continueToPayment')}
          icon="lock"
          isDisabled={!method}
          isBusy={paymentStart.isPending}
          onPress={openPaymentPage}
        />
      }>
      {isPending ? (
        <Skeleton>
          <SkeletonBlock className="min-h-control rounded-card" />
        </Skeleton>
      ) : (
        <PaymentMethodPicker methods={methods} value={method} onChange={setMethod} />
      )}
      <DetailRow label={t('checkout.total')} value={formatMoney(booking.amountFils)} />
      {error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <ErrorBanner error={paymentStart.error} />
      )}
    </Sheet>
  );
}
