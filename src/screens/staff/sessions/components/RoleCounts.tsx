import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {APPEARANCE_BY_ROLE} from '../../../../components/activity/roles';
import {AppText} from '../../../../components/primitives/AppText';
import {IconTile} from '../../../../components/primitives/IconTile';
import {formatPrice, joinDetails} from '../../../../i18n/formatters';
import type {RoleOffer, StaffTournament} from '../../../../services/generated/models';
import type {TournamentRole} from '../../../../utils/tournament';

interface RoleRowProps {
  kind: TournamentRole;
  offer: RoleOffer;
  takenCount: number;
}

function RoleRow({kind, offer: {isOpen, spotsLeft, feeFils}, takenCount}: RoleRowProps) {
  const {t} = useTranslation();

  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile {...APPEARANCE_BY_ROLE[kind]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="label">{t(`checkIn.roster.groups.${kind}`)}</AppText>
          {isOpen && (
            <AppText variant="label" color="accent">
              {formatPrice(feeFils)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            t('staff.tournament.takenCount', {takenCount}),
            isOpen ? t('staff.tournament.spotsLeft', {spotsLeft}) : t('staff.tournament.closed'),
          ])}
        </AppText>
      </View>
    </View>
  );
}

interface RoleCountsProps {
  tournament: StaffTournament;
  /** The held and confirmed places of solo players and supporters. */
  takenCount: number;
}

export function RoleCounts({tournament, takenCount}: RoleCountsProps) {
  const {team, player, supporter, registeredTeams, supporterCount} = tournament;

  return (
    <>
      <RoleRow kind="team" offer={team} takenCount={registeredTeams} />
      <RoleRow kind="player" offer={player} takenCount={takenCount - supporterCount} />
      <RoleRow kind="supporter" offer={supporter} takenCount={supporterCount} />
    </>
  );
}
