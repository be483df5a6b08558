import {useNavigation} from '@react-navigation/native';

import {TouchableCard} from '../../../components/layout/Card';
import {Icon} from '../../../components/primitives/Icon';
import type {BookingResponse} from '../../../services/generated/models';
import type {BookingState} from '../../../utils/bookingState';
import {BookingRow} from './BookingRow';
import {BookingStateBadge} from './BookingStateBadge';
import {ReturnBanners} from './ReturnBanners';

export interface BookingCardProps {
  booking: BookingResponse;
  currentTime: number;
}

export function BookingCard({
  booking,
  currentTime,
  state,
}: BookingCardProps & {state: BookingState}) {
  const navigation = useNavigation();

  return (
    <TouchableCard
      className="gap-2 p-3"
      onPress={() => navigation.navigate('Ticket', {bookingId: booking.id})}>
      <BookingRow
        booking={booking}
        currentTime={currentTime}
        badge={
          <BookingStateBadge
            state={state}
            hasEnded={Date.parse(booking.session.endsAt) < currentTime}
          />
        }
        trailing={<Icon name="forward" size={16} />}
      />
      <ReturnBanners booking={booking} />
    </TouchableCard>
  );
}
