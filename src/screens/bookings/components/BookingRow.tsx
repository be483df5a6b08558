import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {formatBookingLabel} from '../../../components/activity/bookingLabel';
import {Badge} from '../../../components/primitives/Badge';
import {formatRelativeDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';
import {hasUsableTicket} from '../../../utils/bookingState';

interface BookingRowProps {
  booking: BookingResponse;
  currentTime: number;
  /** Shown before the audience badge. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function BookingRow({booking, currentTime, badge, trailing}: BookingRowProps) {
  const {t} = useTranslation();
  const {activity, session, team} = booking;
  const details = [
    formatRelativeDateTime(session.startsAt, currentTime),
    joinDetails([
      getLocalizedText(activity.area, 'name'),
      formatBookingLabel({...booking, teamName: team?.name}),
    ]),
  ];

  return (
    <ActivityRow activity={activity} details={details} trailing={trailing}>
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        {badge}
        {booking.hasSessionChanged && hasUsableTicket(booking, currentTime) && (
          <Badge tone="warning" label={t('bookings.changed.badge')} />
        )}
        {team && team.missingMemberCount > 0 && hasUsableTicket(booking, currentTime) && (
          <Badge tone="warning" label={t('tournaments.team.incompleteBadge')} />
        )}
        {booking.restriction && (
          <Badge tone="danger" label={t('tournaments.team.restrictedBadge')} />
        )}
        <AudienceBadge audience={activity.audience} isSmall />
      </View>
    </ActivityRow>
  );
}
