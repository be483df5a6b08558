import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DetailRow} from '../../../components/layout/DetailRow';
import {isolateDirection} from '../../../utils/text';
import type {Registration} from '../../../utils/tournament';

export function RegistrationSummary({kind, team, positionNote}: Registration) {
  const {t} = useTranslation();

  return (
    <View className="gap-2">
      <DetailRow label={t('tournaments.role')} value={t(`tournaments.roles.${kind}`)} />
      {team && (
        <>
          <DetailRow label={t('tournaments.teamName')} value={isolateDirection(team.name)} />
          <DetailRow
            label={t('tournaments.members.title')}
            value={t('tournaments.members.total', {teamSize: team.members.length + 1})}
          />
        </>
      )}
      {positionNote ? (
        <DetailRow label={t('tournaments.position.title')} value={isolateDirection(positionNote)} />
      ) : null}
    </View>
  );
}
