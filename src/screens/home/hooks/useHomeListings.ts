import {useQueryClient} from '@tanstack/react-query';

import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {type PagedQuery, usePagedQuery} from '../../../hooks/lists/usePagedQuery';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {getListActivitiesQueryKey, listActivities} from '../../../services/generated/catalog';
import type {ActivityListing, ListActivitiesParams} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';
import {getServerTime} from '../../../services/serverClock';
import {type ActivityFilters, countSheetFilters} from '../../../store/filtersStore';
import {getKuwaitDay} from '../../../utils/kuwaitTime';
import {filterListings, selectListings} from '../localFilters';
import {fetchSearchPage} from '../searchRequests';
import {type ActivitySearch, getMatchingIds} from './useActivitySearch';

const FEATURED_PARAMS: ListActivitiesParams = {featuredOnly: true, limit: 6};
const WEEKEND_PARAMS: ListActivitiesParams = {period: 'weekend', limit: 3};

type ListingsQuery = PagedQuery<ActivityListing>;

function useSection(params: ListActivitiesParams, isEnabled: boolean): ListingsQuery {
  return usePagedQuery({
    queryKey: getListActivitiesQueryKey(params),
    fetchPage: (cursor, signal) => listActivities({...params, cursor}, undefined, signal),
    isPersisted: true,
    isEnabled,
  });
}

function useResults(
  filters: ActivityFilters,
  search: ActivitySearch,
  isEnabled: boolean,
): ListingsQuery {
  const activityIds = getMatchingIds(search, filters);
  const isAwaitingIndex = search.query !== '' && !search.matches;
  const results = usePagedQuery({
    // Observers of one key share their options, so a result must not have a section's key.
    queryKey: [...getListActivitiesQueryKey({...filters, activityIds}), 'results'],
    fetchPage: (cursor, signal) =>
      activityIds
        ? fetchSearchPage(filters, activityIds, cursor, signal)
        : listActivities({...filters, cursor}, undefined, signal),
    isEnabled: isEnabled && !isAwaitingIndex,
  });

  return isAwaitingIndex ? {...results, error: search.error} : results;
}

function findSavedResults(
  savedListings: ActivityListing[],
  filters: ActivityFilters,
  search: ActivitySearch,
) {
  const listings = filterListings(savedListings, filters, getKuwaitDay(getServerTime()));
  const activityIds = search.matches?.map(activity => activity.id) ?? [];
  return search.query ? selectListings(listings, activityIds) : listings;
}

interface HomeListings {
  isFiltered: boolean;
  featured: ActivityListing[];
  weekend: ActivityListing[];
  /** All activities, or the results while `isFiltered`. Its `refetch` refreshes every section. */
  list: ListingsQuery;
}

/** Loads Home's sections. Only the unfiltered ones are persisted; offline results come from them. */
export function useHomeListings(filters: ActivityFilters, search: ActivitySearch): HomeListings {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isFiltered = Boolean(search.query || filters.category) || countSheetFilters(filters) > 0;
  const featuredQuery = useSection(FEATURED_PARAMS, !isFiltered);
  const weekendQuery = useSection(WEEKEND_PARAMS, !isFiltered);
  const allQuery = useSection({}, !isFiltered);
  const resultsQuery = useResults(filters, search, isFiltered);
  const featured = featuredQuery.data ?? [];
  const weekend = weekendQuery.data ?? [];
  useRefetchOnFocus(() => invalidatePaths(queryClient, ['/activities']));

  function selectList(): ListingsQuery {
    if (!isFiltered) {
      // The sections appear together, so that none moves a card that the user is about to press.
      const isPending = [featuredQuery, weekendQuery].some(query => !query.data && !query.error);
      return isPending && !isOffline ? {...allQuery, data: undefined} : allQuery;
    }
    if (isOffline && !resultsQuery.data && allQuery.data) {
      const data = findSavedResults([...allQuery.data, ...weekend, ...featured], filters, search);
      return {...resultsQuery, data, dataUpdatedAt: allQuery.dataUpdatedAt};
    }
    return resultsQuery;
  }

  const refetch = () =>
    invalidatePaths(queryClient, ['/activities', '/coaches', '/search-index', '/areas']);

  return {isFiltered, featured, weekend, list: {...selectList(), refetch}};
}
