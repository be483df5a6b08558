import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCover} from '../../../components/activity/ActivityCover';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {useListingButton} from '../../../components/activity/useListingButton';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Touchable} from '../../../components/primitives/Touchable';
import {formatDate, formatPrice, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivityListing} from '../../../services/generated/models';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';

/** Returns the gradient that keeps white text readable over any picture. */
function buildScrim(color: string) {
  const stops = [
    applyOpacity(color, 0),
    `${applyOpacity(color, 0.6)} 42%`,
    applyOpacity(color, 0.85),
  ];
  return `linear-gradient(to bottom, ${stops.join(', ')})`;
}

export function FeaturedCard({listing}: {listing: ActivityListing}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {accessibilityLabel, spotsText, openDetail} = useListingButton(listing);
  const {activity} = listing;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={openDetail} className="flex-1">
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
                {formatPrice(listing.priceFils)}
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
