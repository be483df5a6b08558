import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {Badge} from '../../../components/primitives/Badge';
import type {BookingResponse} from '../../../services/generated/models';
import {hasUsableTicket} from '../../../utils/bookingState';

interface BookingBadgesProps {
  booking: BookingResponse;
  currentTime: number;
  /** The first badge. */
  children?: ReactNode;
}

/** The badges for what needs attention in `booking`, and for its audience. */
export function BookingBadges({booking, currentTime, children}: BookingBadgesProps) {
  const {t} = useTranslation();
  const {activity, team} = booking;
  const isUsable = hasUsableTicket(booking, currentTime);

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-0.5">
      {children}
      {booking.hasSessionChanged && isUsable && (
        <Badge tone="warning" label={t('bookings.changed.badge')} />
      )}
      {team && team.missingMemberCount > 0 && isUsable && (
        <Badge tone="warning" label={t('tournaments.team.incompleteBadge')} />
      )}
      {booking.restriction && <Badge tone="danger" label={t('tournaments.team.restrictedBadge')} />}
      <AudienceBadge audience={activity.audience} isSmall />
    </View>
  );
}
