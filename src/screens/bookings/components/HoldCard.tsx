import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {HoldBadge} from '../../../components/payments/HoldBadge';
import {useSheet} from '../../../components/sheets/useSheet';
import {useHoldSecondsLeft} from '../../../hooks/bookings/useHoldSecondsLeft';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {formatMoney} from '../../../i18n/formatters';
import {BookingCard, type BookingCardProps} from './BookingCard';
import {BookingRow} from './BookingRow';
import {PayHoldSheet} from './PayHoldSheet';
import {ReleaseHoldSheet} from './ReleaseHoldSheet';

/** An unpaid booking with its countdown, Pay and Release. */
export function HoldCard({booking, currentTime}: BookingCardProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const secondsLeft = useHoldSecondsLeft(booking);
  const paySheet = useSheet();
  const releaseSheet = useSheet();

  if (secondsLeft === 0) {
    return <BookingCard booking={booking} currentTime={currentTime} state="hold_expired" />;
  }
  return (
    <Card className="gap-3 p-3">
      <BookingRow
        booking={booking}
        currentTime={currentTime}
        badge={<HoldBadge secondsLeft={secondsLeft} />}
      />
      <View className="flex-row gap-2">
        <Button
          label={t('bookings.release.action')}
          variant="muted"
          size="small"
          isDisabled={isOffline}
          onPress={releaseSheet.open}
        />
        <Button
          label={t('checkout.pay', {amount: formatMoney(booking.amountFils)})}
          size="small"
          className="flex-1"
          isDisabled={isOffline}
          onPress={paySheet.open}
        />
      </View>
      <PayHoldSheet booking={booking} {...paySheet.props} />
      <ReleaseHoldSheet booking={booking} {...releaseSheet.props} />
    </Card>
  );
}
