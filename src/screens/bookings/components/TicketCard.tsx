import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {ActivityCover} from '../../../components/activity/ActivityCover';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {AppText} from '../../../components/primitives/AppText';
import {formatDateTime, getLocalizedText} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';
import {shadows} from '../../../theme/shadows';
import {useTheme} from '../../../theme/ThemeProvider';
import type {BookingState} from '../../../utils/bookingState';
import {isolateDirection} from '../../../utils/text';
import {BookingStateBadge} from './BookingStateBadge';

function TicketField({label, value, className}: {label: string; value: string; className: string}) {
  return (
    <View accessible className={className}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" numberOfLines={3}>
        {value}
      </AppText>
    </View>
  );
}

/** Drawn in SVG, because iOS cannot dash a single border of a view. */
function DashedDivider() {
  const {colors} = useTheme();

  return (
    <View aria-hidden className="mx-6 bg-surface">
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray={[6, 4]}
        />
      </Svg>
    </View>
  );
}

interface TicketCardProps {
  booking: BookingResponse;
  state: BookingState;
  /** The lower part: the QR code, or the reason why there is none. */
  children: ReactNode;
}

export function TicketCard({booking, state, children}: TicketCardProps) {
  const {t} = useTranslation();
  const {activity, session, kind, team, positionNote} = booking;
  const teamRole = t(
    team?.isCaptain ? 'tournaments.members.captain' : 'tournaments.members.member',
  );

  return (
    <View>
      <View className="rounded-card bg-surface p-2" style={shadows.raised}>
        <ActivityCover activity={activity} className="h-28 rounded-input">
          <View className="flex-row flex-wrap items-start justify-between gap-2 p-2.5">
            <BookingStateBadge state={state} />
            <AudienceBadge audience={activity.audience} isSmall />
          </View>
        </ActivityCover>
        <View className="gap-2 p-3">
          <View>
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {getLocalizedText(activity, 'title')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {getLocalizedText(activity, 'venueName')}
            </AppText>
          </View>
          <View className="flex-row flex-wrap gap-y-2">
            <TicketField
              className="w-3/5 pe-3"
              label={t('bookings.ticket.when')}
              value={formatDateTime(session.startsAt)}
            />
            <TicketField
              className="w-2/5"
              label={t('bookings.ticket.where')}
              value={getLocalizedText(activity.area, 'name')}
            />
            <TicketField
              className="w-3/5 pe-3"
              label={t('bookings.ticket.attendee')}
              value={isolateDirection(booking.attendeeName)}
            />
            <TicketField
              className="w-2/5"
              label={t('bookings.ticket.admits')}
              value={t('units.people', {count: booking.personCount})}
            />
            {team && (
              <TicketField
                className="w-3/5 pe-3"
                label={t('tournaments.teamName')}
                value={isolateDirection(team.name)}
              />
            )}
            {positionNote !== '' && (
              <TicketField
                className="w-3/5 pe-3"
                label={t('tournaments.position.title')}
                value={isolateDirection(positionNote)}
              />
            )}
            {kind !== 'session' && (
              <TicketField
                className="w-2/5"
                label={t('tournaments.role')}
                value={team ? teamRole : t(`tournaments.roles.${kind}`)}
              />
            )}
          </View>
        </View>
      </View>
      <DashedDivider />
      <View className="items-center gap-1 rounded-card bg-surface p-4" style={shadows.raised}>
        {children}
      </View>
    </View>
  );
}
