import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatSpecialties} from '../../../components/coach/CoachRow';
import {TextButton} from '../../../components/controls/TextButton';
import {TouchableCard} from '../../../components/layout/Card';
import {HorizontalRow} from '../../../components/layout/HorizontalRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {useCoaches} from '../../../hooks/catalog/useCoaches';
import {getLocalizedText} from '../../../i18n/formatters';

const MAX_COACH_COUNT = 10;

export function CoachStrip() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: coaches = []} = useCoaches();

  if (coaches.length === 0) {
    return null;
  }
  return (
    <View className="gap-3 pb-1">
      <SectionHeader
        title={t('coaches.title')}
        action={
          <TextButton label={t('coaches.seeAll')} onPress={() => navigation.navigate('Coaches')} />
        }
      />
      <HorizontalRow>
        {coaches.slice(0, MAX_COACH_COUNT).map(coach => (
          <TouchableCard
            key={coach.id}
            onPress={() => navigation.navigate('CoachProfile', {coachId: coach.id})}
            className="w-36 items-center px-2 py-4">
            <Avatar name={getLocalizedText(coach, 'name')} photo={coach.photo} size={72} />
            <AppText variant="label" align="center" numberOfLines={1} className="mt-2">
              {getLocalizedText(coach, 'name')}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
              {formatSpecialties(coach)}
            </AppText>
          </TouchableCard>
        ))}
      </HorizontalRow>
    </View>
  );
}
