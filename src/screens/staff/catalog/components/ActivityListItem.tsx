import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {TouchableCard} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {formatDayAndMonth, getLocalizedText, joinDetails} from '../../../../i18n/formatters';
import type {StaffActivityListing} from '../../../../services/generated/models';
import {PublicationBadge} from '../../components/PublicationBadge';

export function ActivityListItem({
  activity,
  onPress,
}: {
  activity: StaffActivityListing;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const scheduleText = activity.nextStartsAt
    ? joinDetails([
        t('staff.session.count', {count: activity.upcomingSessionCount}),
        t('staff.activity.nextDate', {date: formatDayAndMonth(activity.nextStartsAt)}),
      ])
    : t('staff.activity.upcoming.emptyTitle');

  return (
    <TouchableCard onPress={onPress} className="p-3">
      <ActivityRow
        activity={activity}
        details={[scheduleText]}
        trailing={<Icon name="forward" size={16} color="outline" />}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          <PublicationBadge isPublished={activity.published} />
          <AppText variant="caption" color="textSecondary" className="shrink">
            {getLocalizedText(activity.area, 'name')}
          </AppText>
        </View>
      </ActivityRow>
    </TouchableCard>
  );
}
