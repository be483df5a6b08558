import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {MenuCard} from '../../../components/layout/MenuRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import type {ConfirmedTeam} from '../../../services/generated/models';
import {isolateDirection} from '../../../utils/text';

const INITIAL_TEAM_COUNT = 6;

export function ConfirmedTeamsSection({teams}: {teams: ConfirmedTeam[]}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTeams = isExpanded ? teams : teams.slice(0, INITIAL_TEAM_COUNT);

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('tournaments.confirmedTeams.title')} />
      {teams.length === 0 ? (
        <Banner tone="info" icon="trophy" message={t('tournaments.confirmedTeams.empty')} />
      ) : (
        <MenuCard>
          {visibleTeams.map(({name, memberCount}, index) => (
            <View key={index} accessible className="flex-row items-center gap-3 py-2.5">
              <Avatar name={name} size={36} />
              <AppText variant="label" numberOfLines={2} className="flex-1">
                {isolateDirection(name)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t('tournaments.memberCount', {count: memberCount})}
              </AppText>
            </View>
          ))}
        </MenuCard>
      )}
      {visibleTeams.length < teams.length && (
        <Button
          label={t('common.seeAll')}
          variant="muted"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
