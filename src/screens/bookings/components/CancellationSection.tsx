import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../../../components/controls/TextButton';
import {AppText} from '../../../components/primitives/AppText';
import {useSheet} from '../../../components/sheets/useSheet';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {formatDateTime} from '../../../i18n/formatters';
import type {BookingCardProps} from './BookingCard';
import {CancelBookingSheet} from './CancelBookingSheet';

/** The cancellation control of a confirmed booking, with its deadline or why it is disabled. */
export function CancellationSection({booking, currentTime}: BookingCardProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const {cancellableUntil} = booking;
  // The deadline can pass while the booking is cached.
  const isCancellable = cancellableUntil !== null && currentTime <= Date.parse(cancellableUntil);

  function getExplanation() {
    if (!isCancellable) {
      return t(
        booking.hasSessionChanged
          ? 'bookings.cancel.closedAfterChange'
          : 'bookings.cancel.closedReason',
      );
    }
    return isOffline
      ? t('bookings.cancel.offline')
      : t('checkout.cancellableUntil', {time: formatDateTime(cancellableUntil)});
  }

  return (
    <View className="items-center gap-1.5 pb-3">
      <AppText variant="caption" color="textSecondary" align="center">
        {getExplanation()}
      </AppText>
      <TextButton
        label={t(isCancellable ? 'bookings.cancel.action' : 'bookings.cancel.closed')}
        color="danger"
        isDisabled={!isCancellable || isOffline}
        onPress={sheet.open}
      />
      <CancelBookingSheet booking={booking} {...sheet.props} />
    </View>
  );
}
