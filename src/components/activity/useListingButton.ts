import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useLiveAvailability} from '../../hooks/live/useLiveAvailability';
import {formatDateTime, formatList, getLocalizedText} from '../../i18n/formatters';
import type {ActivityListing} from '../../services/generated/models';
import {describeAvailability, formatOfferPrice} from './offerLabels';

interface ListingButton {
  accessibilityLabel: string;
  /** "2 spots left" or "Full", kept current over the WebSocket. */
  spotsText: string;
  openDetail: () => void;
}

/** Returns what every card that opens `listing` needs. */
export function useListingButton(listing: ActivityListing): ListingButton {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activity} = listing;
  const spotsText = describeAvailability(useLiveAvailability(listing)).label;

  return {
    accessibilityLabel: formatList([
      getLocalizedText(activity, 'title'),
      ...(activity.audience === 'all' ? [] : [t(`audiences.${activity.audience}`)]),
      formatDateTime(listing.startsAt),
      getLocalizedText(activity.area, 'name'),
      formatOfferPrice(listing),
      spotsText,
    ]),
    spotsText,
    openDetail: () =>
      navigation.navigate('ActivityDetail', {activityId: activity.id, sessionId: listing.id}),
  };
}
