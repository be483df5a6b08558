import type {ReactNode} from 'react';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {formatBookingLabel} from '../../../components/activity/bookingLabel';
import {formatRelativeDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';
import {BookingBadges} from './BookingBadges';

interface BookingRowProps {
  booking: BookingResponse;
  currentTime: number;
  /** Shown before the other badges. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function BookingRow({booking, currentTime, badge, trailing}: BookingRowProps) {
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
      <BookingBadges booking={booking} currentTime={currentTime}>
        {badge}
      </BookingBadges>
    </ActivityRow>
  );
}
