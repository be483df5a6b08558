import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {formatDuration} from '../../../i18n/formatters';
import {DAY_MS, MINUTE_MS} from '../../../utils/kuwaitTime';
import type {BookingCardProps} from './BookingCard';
import {BookingRow} from './BookingRow';
import {BookingStateBadge} from './BookingStateBadge';

export function NextBookingCard({booking, currentTime}: BookingCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCheckInOpen =
    booking.status === 'confirmed' && Date.parse(booking.checkInOpensAt) <= currentTime;

  function getTimingLabel() {
    const remainingMs = Date.parse(booking.session.startsAt) - currentTime;
    if (remainingMs <= 0) {
      return t('bookings.next.inProgress');
    }
    if (remainingMs >= DAY_MS) {
      return t('bookings.next.upNext');
    }
    return t('bookings.next.startsIn', {
      duration: formatDuration(Math.ceil(remainingMs / MINUTE_MS)),
    });
  }

  return (
    <GradientCard startTone="brand" endTone="accent" className="gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone="brand" isSolid label={getTimingLabel()} />
        {isCheckInOpen && (
          <AppText variant="caption" color="success">
            {t('bookings.next.checkInOpen')}
          </AppText>
        )}
        {booking.status === 'checked_in' && <BookingStateBadge state="checked_in" />}
      </View>
      <BookingRow booking={booking} currentTime={currentTime} />
      <Button
        label={t('bookings.showTicket')}
        icon="qrCode"
        size="small"
        onPress={() => navigation.navigate('Ticket', {bookingId: booking.id})}
      />
    </GradientCard>
  );
}
