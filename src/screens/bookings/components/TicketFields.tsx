import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/primitives/AppText';
import type {BookingResponse} from '../../../services/generated/models';
import {isolateDirection} from '../../../utils/text';

function TicketField({label, value, isWide}: {label: string; value: string; isWide?: boolean}) {
  return (
    <View accessible className={isWide ? 'w-3/5 pe-3' : 'w-2/5'}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" numberOfLines={3}>
        {value}
      </AppText>
    </View>
  );
}

export function TicketFields({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const {kind, team, positionNote} = booking;
  const teamRole = t(
    team?.isCaptain ? 'tournaments.members.captain' : 'tournaments.members.member',
  );

  return (
    <View className="flex-row flex-wrap gap-y-2 px-1">
      <TicketField
        isWide
        label={t('bookings.ticket.attendee')}
        value={isolateDirection(booking.attendeeName)}
      />
      <TicketField
        label={t('bookings.ticket.admits')}
        value={t('units.people', {count: booking.personCount})}
      />
      {team && (
        <TicketField isWide label={t('tournaments.teamName')} value={isolateDirection(team.name)} />
      )}
      {positionNote !== '' && (
        <TicketField
          isWide
          label={t('tournaments.position.title')}
          value={isolateDirection(positionNote)}
        />
      )}
      {kind !== 'session' && (
        <TicketField
          label={t('tournaments.role')}
          value={team ? teamRole : t(`tournaments.roles.${kind}`)}
        />
      )}
    </View>
  );
}
