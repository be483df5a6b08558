import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {formatOfferPrice} from '../../../components/activity/offerLabels';
import {SpotsLeft} from '../../../components/activity/SpotsLeft';
import {useListingButton} from '../../../components/activity/useListingButton';
import {Banner} from '../../../components/feedback/Banner';
import {TouchableCard} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {formatDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivityListing} from '../../../services/generated/models';

function SessionCard({listing}: {listing: ActivityListing}) {
  const {accessibilityLabel, openDetail} = useListingButton(listing);
  const {activity} = listing;

  return (
    <TouchableCard aria-label={accessibilityLabel} onPress={openDetail} className="gap-2.5 p-3">
      <ActivityRow
        activity={activity}
        details={[
          joinDetails([formatDateTime(listing.startsAt), getLocalizedText(activity.area, 'name')]),
        ]}
        trailing={<Icon name="forward" size={16} />}>
        <AudienceBadge audience={activity.audience} isSmall />
      </ActivityRow>
      <View className="flex-row items-center justify-between gap-3 px-1">
        <AppText variant="label" color="accent">
          {formatOfferPrice(listing)}
        </AppText>
        <SpotsLeft session={listing} />
      </View>
    </TouchableCard>
  );
}

export function CoachSessions({listings}: {listings: ActivityListing[]}) {
  const {t} = useTranslation();

  return (
    <View className="gap-3">
      <SectionHeader title={t('coaches.sessions.title')} />
      {listings.length === 0 && (
        <Banner tone="info" icon="calendar" message={t('coaches.sessions.empty')} />
      )}
      {listings.map(listing => (
        <SessionCard key={listing.id} listing={listing} />
      ))}
    </View>
  );
}
