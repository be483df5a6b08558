import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {ActivityCover} from '../../../components/activity/ActivityCover';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {formatOfferPrice} from '../../../components/activity/offerLabels';
import {useListingButton} from '../../../components/activity/useListingButton';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Touchable} from '../../../components/primitives/Touchable';
import {formatDate, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivityListing} from '../../../services/generated/models';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';

const MAX_PRESSABLE_OFFSET = 0.02;

/** Returns the gradient that keeps white text readable over any picture. */
function buildScrim(color: string) {
  const stops = [
    applyOpacity(color, 0),
    `${applyOpacity(color, 0.62)} 34%`,
    applyOpacity(color, 0.85),
  ];
  return `linear-gradient(to bottom, ${stops.join(', ')})`;
}

interface FeaturedCardProps {
  listing: ActivityListing;
  /** The distance from the centre of the carousel, in slide widths. */
  slideOffset: SharedValue<number>;
}

export function FeaturedCard({listing, slideOffset}: FeaturedCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {accessibilityLabel, spotsText, openDetail} = useListingButton(listing);
  const {activity} = listing;

  function handlePress() {
    // A release on a displaced slide ends a swipe, and must not open the activity.
    if (Math.abs(slideOffset.get()) <= MAX_PRESSABLE_OFFSET) {
      openDetail();
    }
  }

  return (
    <Touchable aria-label={accessibilityLabel} onPress={handlePress} className="flex-1">
      <ActivityCover activity={activity} className="flex-1 rounded-card">
        <View
          className="absolute bottom-0 w-full px-4 pb-3 pt-10"
          style={{backgroundImage: buildScrim(colors.onFill)}}>
          <AppText variant="heading" color="white" numberOfLines={2}>
            {getLocalizedText(activity, 'title')}
          </AppText>
          <View className="flex-row items-center gap-3">
            <AppText variant="caption" color="white" numberOfLines={2} className="flex-1">
              {joinDetails([formatDate(listing.startsAt), spotsText])}
            </AppText>
            <View className="rounded-full bg-white px-3 py-1">
              <AppText variant="caption" weight="SemiBold" color="onFill">
                {formatOfferPrice(listing)}
              </AppText>
            </View>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2 p-3.5">
          <Badge isSolid tone="brand" icon="flash" label={t('home.featured')} />
          <AudienceBadge audience={activity.audience} />
        </View>
      </ActivityCover>
    </Touchable>
  );
}
