import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CoachRow} from '../../../components/coach/CoachRow';
import {TouchableCard} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Icon} from '../../../components/primitives/Icon';
import type {CoachSummary} from '../../../services/generated/models';

export function CoachSection({coach}: {coach: CoachSummary}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('activity.coach')} />
      <TouchableCard
        onPress={() => navigation.navigate('CoachProfile', {coachId: coach.id})}
        className="p-3">
        <CoachRow coach={coach} trailing={<Icon name="forward" size={16} />} />
      </TouchableCard>
    </View>
  );
}
