import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {describeRoleAvailability} from '../../../components/activity/offerLabels';
import {APPEARANCE_BY_ROLE} from '../../../components/activity/roles';
import {AvailabilityLabel} from '../../../components/activity/SpotsLeft';
import {TouchableCard} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {IconTile} from '../../../components/primitives/IconTile';
import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import {formatPrice} from '../../../i18n/formatters';
import type {ActivityDetail, SessionOption} from '../../../services/generated/models';
import {TOURNAMENT_ROLES} from '../../../utils/tournament';
import {useBookingStart} from '../hooks/useBookingStart';

interface RoleSectionProps {
  activity: ActivityDetail;
  session: SessionOption;
}

/** The ways to register for a tournament. Renders nothing for another kind of session. */
export function RoleSection({activity, session}: RoleSectionProps) {
  const {t} = useTranslation();
  const {tournament} = useLiveAvailability(session);
  const {isBlocked, startBooking} = useBookingStart(activity, session);

  if (!tournament) {
    return null;
  }
  const {teamMin, teamMax} = tournament;

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('tournaments.takePart')}
        action={
          <AppText color="textSecondary">
            {t(teamMin === teamMax ? 'tournaments.teamSize.exact' : 'tournaments.teamSize.range', {
              teamMin,
              teamMax,
            })}
          </AppText>
        }
      />
      {TOURNAMENT_ROLES.map(role => {
        const isDisabled = isBlocked || tournament[role].spotsLeft === 0;
        return (
          <TouchableCard
            key={role}
            disabled={isDisabled}
            onPress={() => startBooking(role)}
            className="flex-row items-center gap-3 p-3">
            <IconTile {...APPEARANCE_BY_ROLE[role]} size={44} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap justify-between gap-x-2">
                <AppText variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
                  {t(`tournaments.registerAs.${role}`)}
                </AppText>
                <AppText variant="label" color={isDisabled ? 'textSecondary' : 'accent'}>
                  {formatPrice(tournament[role].feeFils)}
                </AppText>
              </View>
              <AvailabilityLabel {...describeRoleAvailability(tournament, role)} />
            </View>
            <Icon name={isDisabled ? 'lock' : 'forward'} size={16} color="outline" />
          </TouchableCard>
        );
      })}
    </View>
  );
}
