import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {getLocalizedText} from '../../i18n/formatters';
import type {CoachSummary} from '../../services/generated/models';
import {FavouriteButton} from '../favourites/FavouriteButton';
import {TouchableCard} from '../layout/Card';
import {CoachRow} from './CoachRow';

export function CoachCard({coach}: {coach: CoachSummary}) {
  const navigation = useNavigation();

  return (
    <View className="justify-center">
      <TouchableCard
        onPress={() => navigation.navigate('CoachProfile', {coachId: coach.id})}
        className="py-3 pe-16 ps-3">
        <CoachRow coach={coach} />
      </TouchableCard>
      <FavouriteButton
        targetType="coach"
        targetId={coach.id}
        targetName={getLocalizedText(coach, 'name')}
        className="absolute end-3"
      />
    </View>
  );
}
