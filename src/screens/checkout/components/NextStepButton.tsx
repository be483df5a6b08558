import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {BookingResponse} from '../../../services/generated/models';

/** Leads to the ticket of `booking`, or else back to its activity. The result leaves the stack. */
export function NextStepButton({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Checkout' | 'Payment'>['navigation']>();

  if (booking.ticket) {
    return (
      <Button
        label={t('bookings.showTicket')}
        icon="qrCode"
        onPress={() => navigation.replace('Ticket', {bookingId: booking.id})}
      />
    );
  }
  return (
    <Button
      label={t('bookings.bookAgain')}
      onPress={() =>
        navigation.popTo('ActivityDetail', {
          activityId: booking.activity.id,
          sessionId: booking.session.id,
        })
      }
    />
  );
}
