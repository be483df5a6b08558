import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityCard, ActivityCardsSkeleton} from '../../components/activity/ActivityCard';
import {CoachTodaySection} from '../../components/coach/CoachTodaySection';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {useSheet} from '../../components/sheets/useSheet';
import type {ActivityListing} from '../../services/generated/models';
import {useFiltersStore} from '../../store/filtersStore';
import {ActiveFilterChips} from './components/ActiveFilterChips';
import {CategoryChips} from './components/CategoryChips';
import {EmptyCatalog, NoMatches} from './components/EmptyStates';
import {FiltersSheet} from './components/FiltersSheet';
import {Highlights} from './components/Highlights';
import {HomeHeader} from './components/HomeHeader';
import {useActivitySearch} from './hooks/useActivitySearch';
import {useFilterClearingOnBack} from './hooks/useFilterClearingOnBack';
import {useHomeListings} from './hooks/useHomeListings';

function renderCard({item}: {item: ActivityListing}) {
  return <ActivityCard listing={item} />;
}

export function HomeScreen() {
  const {t} = useTranslation();
  const {filters, searchText} = useFiltersStore();
  const search = useActivitySearch(searchText);
  const {isFiltered, featured, weekend, list} = useHomeListings(filters, search);
  const filtersSheet = useSheet();
  const hasListings = Boolean(list.data?.length);
  useFilterClearingOnBack({isEnabled: isFiltered && !filtersSheet.props.isOpen});

  return (
    <Screen glow="none">
      <HomeHeader isCompact={isFiltered} onOpenFilters={filtersSheet.open} />
      <View className="gap-2.5 px-gutter py-3">
        <OfflineBanner savedAt={list.dataUpdatedAt} message={t('offline.bookingPaused')} />
        <CategoryChips />
        <ActiveFilterChips />
      </View>
      <QueryList
        // A new key starts other results at the top of the list.
        key={JSON.stringify([filters, search.query])}
        query={list}
        keyExtractor={listing => listing.id}
        renderItem={renderCard}
        ListHeaderComponent={
          isFiltered ? null : (
            <View className="gap-4">
              <CoachTodaySection />
              {hasListings && <Highlights featured={featured} weekend={weekend} />}
            </View>
          )
        }
        skeleton={<ActivityCardsSkeleton />}
        emptyState={
          isFiltered ? (
            <NoMatches isSearching={search.query !== ''} />
          ) : (
            <EmptyCatalog onRefresh={list.refetch} />
          )
        }
      />
      <FiltersSheet {...filtersSheet.props} search={search} />
    </Screen>
  );
}
