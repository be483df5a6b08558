import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {APPEARANCE_BY_CATEGORY} from '../../../components/activity/categories';
import {Banner} from '../../../components/feedback/Banner';
import {ExpandableText} from '../../../components/layout/ExpandableText';
import {IconLabel} from '../../../components/layout/IconLabel';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {formatDuration, getLocalizedText} from '../../../i18n/formatters';
import type {ActivityDetail} from '../../../services/generated/models';

// A longer title would fill the screen at the size of the `title` variant.
const MAX_LARGE_TITLE_LENGTH = 48;

interface ActivityOverviewProps {
  activity: ActivityDetail;
  durationMin: number | undefined;
}

export function ActivityOverview({activity, durationMin}: ActivityOverviewProps) {
  const {t} = useTranslation();
  const {audience, category, ageMin, area} = activity;
  const title = getLocalizedText(activity, 'title');

  return (
    <View className="gap-2">
      {!activity.published && (
        <Banner tone="warning" icon="eyeOff" message={t('activity.unpublished')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <AudienceBadge audience={audience} />
        <Badge label={t(`categories.${category}`)} tone={APPEARANCE_BY_CATEGORY[category].tone} />
        {ageMin !== null && <Badge label={t('activity.ageMin', {ageMin})} />}
      </View>
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
        {title}
      </AppText>
      <View className="-mt-1 flex-row flex-wrap gap-x-4">
        <IconLabel icon="location" label={getLocalizedText(area, 'name')} />
        {durationMin !== undefined && (
          <IconLabel icon="clock" label={formatDuration(durationMin)} />
        )}
      </View>
      <ExpandableText text={getLocalizedText(activity, 'desc')} />
    </View>
  );
}
