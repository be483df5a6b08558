import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDateTime, getLocalizedText} from '../../i18n/formatters';
import type {ActivityListing} from '../../services/generated/models';
import {FavouriteButton} from '../favourites/FavouriteButton';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Card, TouchableCard} from '../layout/Card';
import {IconLabel} from '../layout/IconLabel';
import {AppText} from '../primitives/AppText';
import {Badge} from '../primitives/Badge';
import {ActivityCover} from './ActivityCover';
import {AudienceBadge} from './AudienceBadge';
import {formatOfferPrice} from './offerLabels';
import {SpotsLeft} from './SpotsLeft';
import {useListingButton} from './useListingButton';

function ActivityCardContent({listing}: {listing: ActivityListing}) {
  const {t} = useTranslation();
  const {accessibilityLabel, openDetail} = useListingButton(listing);
  const {activity} = listing;

  return (
    <View>
      <TouchableCard aria-label={accessibilityLabel} onPress={openDetail} className="p-2">
        <ActivityCover activity={activity} className="aspect-[2/1] w-full rounded-input">
          <View className="p-2.5">
            <AudienceBadge audience={activity.audience} />
          </View>
        </ActivityCover>
        <View className="gap-1.5 px-2 pb-1.5 pt-2.5">
          <View className="flex-row items-start gap-3">
            <AppText variant="subheading" numberOfLines={2} className="flex-1">
              {getLocalizedText(activity, 'title')}
            </AppText>
            <Badge label={t(`categories.${activity.category}`)} />
          </View>
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            <IconLabel icon="calendar" label={formatDateTime(listing.startsAt)} />
            <IconLabel icon="location" label={getLocalizedText(activity.area, 'name')} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
            <AppText variant="subheading" color="accent">
              {formatOfferPrice(listing)}
            </AppText>
            <SpotsLeft session={listing} />
          </View>
        </View>
      </TouchableCard>
      <FavouriteButton
        targetType="activity"
        targetId={activity.id}
        targetName={getLocalizedText(activity, 'title')}
        className="absolute end-4 top-4"
      />
    </View>
  );
}

export const ActivityCard = memo(ActivityCardContent);

export function ActivityCardsSkeleton() {
  return (
    <Skeleton className="gap-3">
      {Array.from({length: 3}, (_, index) => (
        <Card key={index} className="p-2">
          <SkeletonBlock className="aspect-[2/1] w-full rounded-input" />
          <View className="gap-3 px-2 py-3.5">
            <SkeletonBlock className="h-4 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
            <SkeletonBlock className="h-4 w-1/4 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
