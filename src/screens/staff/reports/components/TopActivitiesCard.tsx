import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCover} from '../../../../components/activity/ActivityCover';
import {ChartCard} from '../../../../components/charts/ChartCard';
import {AppText} from '../../../../components/primitives/AppText';
import {Touchable} from '../../../../components/primitives/Touchable';
import {formatMoney, getLocalizedText} from '../../../../i18n/formatters';
import type {ActivitySales} from '../../../../services/generated/models';

export function TopActivitiesCard({activities}: {activities: ActivitySales[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ChartCard title={t('reports.topActivities')} caption={t('reports.net')}>
      {activities.map(({activity, netFils, booked, capacity}) => (
        <Touchable
          key={activity.id}
          onPress={() => navigation.navigate('StaffActivity', {activityId: activity.id})}
          className="flex-row items-center gap-3">
          <ActivityCover activity={activity} className="h-12 w-12 rounded-input" />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={2}>
              {getLocalizedText(activity, 'title')}
            </AppText>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText variant="caption" weight="SemiBold" color="accent">
                {formatMoney(netFils)}
              </AppText>
              {capacity > 0 && (
                <AppText variant="caption" color="textSecondary">
                  {t('staff.session.bookedOfCapacity', {booked, capacity})}
                </AppText>
              )}
            </View>
          </View>
        </Touchable>
      ))}
    </ChartCard>
  );
}
