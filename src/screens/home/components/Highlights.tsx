import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCard} from '../../../components/activity/ActivityCard';
import {TextButton} from '../../../components/controls/TextButton';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {ActivityListing} from '../../../services/generated/models';
import {updateFilters} from '../../../store/filtersStore';
import {CoachStrip} from './CoachStrip';
import {FeaturedCarousel} from './FeaturedCarousel';

interface HighlightsProps {
  featured: ActivityListing[];
  weekend: ActivityListing[];
}

/** The sections above the list of all activities, and that list's heading. */
export function Highlights({featured, weekend}: HighlightsProps) {
  const {t} = useTranslation();

  return (
    <View className={clsx('gap-4 pb-3', featured.length === 0 && 'pt-2')}>
      {featured.length > 0 && (
        // The key resets the active slide, which a shorter list might not contain.
        <FeaturedCarousel key={featured.length} listings={featured} />
      )}
      {weekend.length > 0 && (
        <View className="gap-3 pb-1">
          <SectionHeader
            title={t('home.periods.weekend')}
            action={
              <TextButton
                label={t('common.seeAll')}
                onPress={() => updateFilters({period: 'weekend'})}
              />
            }
          />
          {weekend.map(listing => (
            <ActivityCard key={listing.id} listing={listing} />
          ))}
        </View>
      )}
      <CoachStrip />
      <SectionHeader title={t('home.allActivities')} />
    </View>
  );
}
