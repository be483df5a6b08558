import {View} from 'react-native';

import {ActivityCover} from '../../../components/activity/ActivityCover';
import {ActivityRow} from '../../../components/activity/ActivityRow';
import {IconLabel} from '../../../components/layout/IconLabel';
import {AppText} from '../../../components/primitives/AppText';
import {useIsCompactHeight} from '../../../hooks/layout/useIsCompactHeight';
import {formatDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import {getBookingState} from '../../../utils/bookingState';
import {BookingBadges} from './BookingBadges';
import type {BookingCardProps} from './BookingCard';
import {BookingStateBadge} from './BookingStateBadge';

/** What is booked, when and where. A short screen gets a thumbnail, so that the QR code fits. */
export function TicketHeading({booking, currentTime}: BookingCardProps) {
  const isCompact = useIsCompactHeight();
  const {activity, session} = booking;
  const startText = formatDateTime(session.startsAt);
  const venueText = joinDetails([
    getLocalizedText(activity, 'venueName'),
    getLocalizedText(activity.area, 'name'),
  ]);
  const badges = (
    <BookingBadges booking={booking} currentTime={currentTime}>
      <BookingStateBadge state={getBookingState(booking, currentTime)} />
    </BookingBadges>
  );

  if (isCompact) {
    return (
      <View className="gap-1.5 p-3">
        <ActivityRow activity={activity} details={[startText, venueText]} />
        {badges}
      </View>
    );
  }
  return (
    <View className="p-2">
      <ActivityCover activity={activity} className="h-28 rounded-input">
        <View className="p-2.5">{badges}</View>
      </ActivityCover>
      <View className="gap-0.5 px-3 pb-1.5 pt-3">
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {getLocalizedText(activity, 'title')}
        </AppText>
        <IconLabel icon="calendar" label={startText} />
        <IconLabel icon="location" label={venueText} />
      </View>
    </View>
  );
}
