import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {formatList, getLocalizedText} from '../../../i18n/formatters';
import type {CoachSummary} from '../../../services/generated/models';

export function CoachSection({coach}: {coach: CoachSummary}) {
  const {t} = useTranslation();
  const name = getLocalizedText(coach, 'name');

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('activity.coach')} />
      <Card className="flex-row items-center gap-3 p-3">
        <Avatar name={name} photo={coach.photo} size={56} />
        <View className="flex-1">
          <AppText variant="subheading">{name}</AppText>
          <AppText color="textSecondary">
            {formatList(coach.specialties.map(specialty => t(`disciplines.${specialty}`)))}
          </AppText>
        </View>
      </Card>
    </View>
  );
}
