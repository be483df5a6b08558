import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {Order} from '../../../utils/order';

/** Leads to what `order` bought, or else back to where it is sold. The result leaves the stack. */
export function NextStepButton({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Checkout' | 'Payment'>['navigation']>();

  if (order.kind === 'package') {
    return (
      <Button
        label={t('checkout.openTab', {context: order.kind})}
        onPress={() => navigation.popTo('Tabs', {screen: 'Packages'})}
      />
    );
  }
  const {booking} = order;
  if (booking.ticket) {
    return (
      <Button
        label={t('bookings.showTicket')}
        icon="qrCode"
        onPress={() => navigation.replace('Ticket', {bookingId: booking.id})}
      />
    );
  }
  const params = {activityId: booking.activity.id, sessionId: booking.session.id};
  const {kind} = booking;
  return (
    <Button
      label={t('bookings.bookAgain')}
      onPress={() =>
        kind === 'session'
          ? navigation.popTo('ActivityDetail', params)
          : navigation.replace('Registration', {...params, role: kind})
      }
    />
  );
}
