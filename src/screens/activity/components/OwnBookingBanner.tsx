import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {useBookingList} from '../../../hooks/bookings/useBookingList';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import {formatTime} from '../../../i18n/formatters';
import {getBookingState} from '../../../utils/bookingState';

const CLOCK_INTERVAL_MS = 10_000;

/** Leads to the user's hold or ticket for `sessionId`. Renders nothing if there is neither. */
export function OwnBookingBanner({sessionId}: {sessionId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const {data: upcomingBookings = []} = useBookingList('upcoming', {isCacheOnly: true});
  const bookings = upcomingBookings.filter(({session}) => session.id === sessionId);
  const hold = bookings.find(other => getBookingState(other, currentTime) === 'pending_payment');
  const booking = hold ?? bookings.find(({ticket}) => ticket !== null);

  if (!booking) {
    return null;
  }
  const action = {
    label: t('activity.ownBooking.view'),
    onPress: () => navigation.navigate('Ticket', {bookingId: booking.id}, {pop: true}),
  };

  if (hold) {
    const message = t('activity.ownBooking.held', {time: formatTime(hold.holdExpiresAt)});
    return <Banner tone="warning" icon="timer" message={message} action={action} />;
  }
  return (
    <Banner
      tone="success"
      icon="ticket"
      message={t('activity.ownBooking.booked')}
      action={action}
    />
  );
}
