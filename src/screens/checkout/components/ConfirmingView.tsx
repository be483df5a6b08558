import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {Receipt} from '../../../components/payments/Receipt';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import type {RootStackScreenProps} from '../../../navigation/types';
import {useTheme} from '../../../theme/ThemeProvider';
import {isOrderPayable} from '../../../utils/order';
import {ResultLayout} from './ResultLayout';

const SLOW_RESULT_DELAY_MS = 15_000;
const CLOCK_INTERVAL_MS = 1000;

interface ConfirmingViewProps extends PaymentAttempt {
  onReopenPage: () => void;
}

export function ConfirmingView({payment, order, onReopenPage}: ConfirmingViewProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation<RootStackScreenProps<'Payment'>['navigation']>();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const canReopenPage = isOrderPayable(order, currentTime) && payment.pageUrl !== null;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const actions = (
    <>
      <Button
        label={t('checkout.openTab', {context: order.kind})}
        onPress={() =>
          navigation.popTo('Tabs', {screen: order.kind === 'booking' ? 'Bookings' : 'Packages'})
        }
      />
      {canReopenPage && (
        <Button
          label={t('checkout.confirming.reopenPage')}
          variant="outline"
          onPress={onReopenPage}
        />
      )}
    </>
  );

  return (
    <ResultLayout
      tone="accent"
      icon="clock"
      title={t('checkout.confirming.title')}
      message={
        isSlow
          ? t('checkout.confirming.slow', {context: order.kind})
          : t('checkout.confirming.message')
      }
      summary={
        <>
          <OfflineBanner message={t('checkout.confirming.offline')} />
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.accentFill}
          />
        </>
      }
      details={<Receipt payment={payment} />}
      actions={isSlow && actions}
    />
  );
}
