import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCard} from '../../../components/activity/ActivityCard';
import {ActivityRow} from '../../../components/activity/ActivityRow';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {FavouriteButton} from '../../../components/favourites/FavouriteButton';
import {TouchableCard} from '../../../components/layout/Card';
import {getLocalizedText} from '../../../i18n/formatters';
import type {FavouriteActivity} from '../../../services/generated/models';

export function FavouriteActivityCard({activity, session}: FavouriteActivity) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (session) {
    return <ActivityCard listing={{...session, activity}} />;
  }
  return (
    <View className="justify-center">
      <TouchableCard
        onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
        className="py-3 pe-16 ps-3">
        <ActivityRow activity={activity} details={[t('favourites.noSessions')]}>
          <AudienceBadge audience={activity.audience} isSmall />
        </ActivityRow>
      </TouchableCard>
      <FavouriteButton
        targetType="activity"
        targetId={activity.id}
        targetName={getLocalizedText(activity, 'title')}
        className="absolute end-3"
      />
    </View>
  );
}
