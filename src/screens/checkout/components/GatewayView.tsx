import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {Divider} from '../../../components/layout/Card';
import {IconLabel} from '../../../components/layout/IconLabel';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {HoldBadge} from '../../../components/payments/HoldBadge';
import {useDeviceServices} from '../../../device/DeviceServicesContext';
import {useHoldSecondsLeft} from '../../../hooks/bookings/useHoldSecondsLeft';
import {useSafeBottomInset} from '../../../hooks/layout/useBottomInset';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {formatMoney} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';

/** A component of its own, so that each tick renders the badge and not the page. */
function HoldTimer({booking}: {booking: BookingResponse}) {
  return <HoldBadge secondsLeft={useHoldSecondsLeft(booking)} />;
}

interface GatewayViewProps extends PaymentAttempt {
  pageUrl: string;
  onReturn: () => void;
}

export function GatewayView({payment, order, pageUrl, onReturn}: GatewayViewProps) {
  const {t} = useTranslation();
  const {PaymentPage} = useDeviceServices();
  const paddingBottom = useSafeBottomInset();
  const [hasLoadError, setHasLoadError] = useState(false);

  return (
    <Screen glow="none">
      <ScreenHeader title={t('checkout.page.title')} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-gutter pb-3">
        <IconLabel icon="lock" label={formatMoney(payment.amountFils)} />
        {order.kind === 'booking' && <HoldTimer booking={order.booking} />}
      </View>
      <Divider />
      <View className="flex-1" style={{paddingBottom}}>
        {hasLoadError ? (
          <ScreenScrollView>
            <EmptyState
              illustration="warning"
              title={t('checkout.page.errorTitle')}
              message={t('checkout.page.errorMessage')}
              action={{label: t('checkout.page.reload'), onPress: () => setHasLoadError(false)}}
            />
          </ScreenScrollView>
        ) : (
          <PaymentPage
            pageUrl={pageUrl}
            returnUrl={payment.returnUrl}
            onReturn={onReturn}
            onError={() => setHasLoadError(true)}
          />
        )}
      </View>
    </Screen>
  );
}
