import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ExpandableText} from '../../../components/layout/ExpandableText';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {Badge} from '../../../components/primitives/Badge';
import {getLocalizedText} from '../../../i18n/formatters';
import type {CoachProfile} from '../../../services/generated/models';

export function CoachIntroduction({coach}: {coach: CoachProfile}) {
  const {t} = useTranslation();
  const name = getLocalizedText(coach, 'name');

  return (
    <GradientCard startTone="brand" endTone="accent" className="gap-4 p-5">
      <View className="items-center gap-2">
        <Avatar name={name} photo={coach.photo} size={112} />
        <AppText role="heading" variant="title" align="center">
          {name}
        </AppText>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {coach.specialties.map(specialty => (
            <Badge key={specialty} tone="accent" label={t(`disciplines.${specialty}`)} />
          ))}
        </View>
      </View>
      <ExpandableText text={getLocalizedText(coach, 'bio')} />
    </GradientCard>
  );
}
