import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {OpenInMapsButton} from '../../../components/activity/OpenInMapsButton';
import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {VenueMap} from '../../../components/map/VenueMap';
import {AppText} from '../../../components/primitives/AppText';
import {getLocalizedText} from '../../../i18n/formatters';
import type {ActivityWithVenue} from '../../../services/generated/models';

export function VenueSection({activity}: {activity: ActivityWithVenue}) {
  const {t} = useTranslation();
  const {area, lat, lng} = activity;
  const areaName = getLocalizedText(area, 'name');

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('activity.where')} />
      <Card className="gap-2.5 p-2">
        <VenueMap area={area} pin={lat === null || lng === null ? null : {lat, lng}} />
        <View className="flex-row flex-wrap items-center gap-2 px-1.5 pb-1">
          <View className="min-w-36 flex-1">
            <AppText variant="label">{getLocalizedText(activity, 'venueName') || areaName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {getLocalizedText(activity, 'venueAddress') || getLocalizedText(area, 'governorate')}
            </AppText>
          </View>
          <OpenInMapsButton activity={activity} variant="muted" />
        </View>
      </Card>
    </View>
  );
}
