import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCover} from '../../../../components/activity/ActivityCover';
import {AudienceBadge} from '../../../../components/activity/AudienceBadge';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Badge} from '../../../../components/primitives/Badge';
import {getLocalizedText, joinDetails} from '../../../../i18n/formatters';
import type {StaffActivity} from '../../../../services/generated/models';
import {PublicationBadge} from '../../components/PublicationBadge';

export function ActivitySummaryCard({activity}: {activity: StaffActivity}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {activityId: activity.id};

  return (
    <Card className="p-2">
      <ActivityCover activity={activity} className="h-36 rounded-[18px]">
        <View className="flex-row flex-wrap gap-1.5 p-2.5">
          <PublicationBadge isPublished={activity.published} />
          {activity.featured && (
            <Badge tone="accent" icon="crown" label={t('staff.activity.featured')} />
          )}
          <AudienceBadge audience={activity.audience} isSmall />
        </View>
      </ActivityCover>
      <View className="gap-0.5 p-2 pt-3">
        <AppText role="heading" variant="heading">
          {getLocalizedText(activity, 'title')}
        </AppText>
        <AppText color="textSecondary">
          {joinDetails([
            t(`categories.${activity.category}`),
            getLocalizedText(activity.area, 'name'),
            activity.coach && getLocalizedText(activity.coach, 'name'),
          ])}
        </AppText>
        <View className="flex-row flex-wrap gap-2 pt-2.5">
          <Button
            size="small"
            variant="muted"
            icon="edit"
            label={t('staff.activity.edit')}
            accessibilityLabel={t('catalogEditor.activity.editTitle')}
            onPress={() => navigation.navigate('ActivityEditor', params)}
            className="grow"
          />
          <Button
            size="small"
            variant="muted"
            icon="eye"
            label={t('staff.activity.preview')}
            onPress={() => navigation.navigate('ActivityDetail', params)}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
