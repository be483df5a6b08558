import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LabelledValue} from '../../../components/layout/LabelledValue';
import type {BookingResponse} from '../../../services/generated/models';
import {isolateDirection} from '../../../utils/text';

export function TicketFields({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const {kind, team, positionNote} = booking;
  const teamRole = t(
    team?.isCaptain ? 'tournaments.members.captain' : 'tournaments.members.member',
  );

  return (
    <View className="flex-row flex-wrap gap-y-2 px-1">
      <LabelledValue
        label={t('bookings.ticket.attendee')}
        value={isolateDirection(booking.attendeeName)}
      />
      <LabelledValue
        label={t('bookings.ticket.admits')}
        value={t('units.people', {count: booking.personCount})}
      />
      {team && (
        <LabelledValue label={t('tournaments.teamName')} value={isolateDirection(team.name)} />
      )}
      {positionNote !== '' && (
        <LabelledValue
          label={t('tournaments.position.title')}
          value={isolateDirection(positionNote)}
        />
      )}
      {kind !== 'session' && (
        <LabelledValue
          label={t('tournaments.role')}
          value={team ? teamRole : t(`tournaments.roles.${kind}`)}
        />
      )}
    </View>
  );
}
