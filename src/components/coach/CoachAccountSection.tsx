import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAccount} from '../../hooks/auth/useAccount';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import {getLocalizedText} from '../../i18n/formatters';
import {useGetOwnCoachProfile} from '../../services/generated/rosters';
import {Banner} from '../feedback/Banner';
import {TouchableCard} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import {Avatar} from '../primitives/Avatar';
import {Icon} from '../primitives/Icon';
function OwnCoachProfile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: coach, refetch} = useGetOwnCoachProfile();
  useRefetchOnFocus(refetch);

  if (coach === undefined) {
    return null;
  }
  if (coach === null) {
    return <Banner tone="info" icon="info" message={t('checkIn.coach.notLinked')} />;
  }
  return (
    <TouchableCard
      onPress={() => navigation.navigate('CoachProfile', {coachId: coach.id})}
      className="flex-row items-center gap-3 p-4">
      <Avatar name={getLocalizedText(coach, 'name')} photo={coach.photo} size={44} />
      <View className="flex-1">
        <AppText variant="label">{t('checkIn.coach.profile')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('checkIn.coach.profileHint')}
        </AppText>
      </View>
      <Icon name="forward" size={16} color="outline" />
    </TouchableCard>
  );
}

/** Opens a coach's own public profile, or says that none is linked. Other users see nothing. */
export function CoachAccountSection() {
  return useAccount().data?.role === 'coach' ? <OwnCoachProfile /> : null;
}
