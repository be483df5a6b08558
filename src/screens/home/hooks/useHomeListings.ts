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
import {type ActivitySearch, getMatchingIds, MAX_SEARCH_RESULT_COUNT} from './useActivitySearch';

const FEATURED_PARAMS: ListActivitiesParams = {featuredOnly: true, limit: 6};
const WEEKEND_PARAMS: ListActivitiesParams = {period: 'weekend', limit: 3};

type ListingsQuery = PagedQuery<ActivityListing>;

function useListings(
  params: ListActivitiesParams,
  options: {isEnabled: boolean; isPersisted?: boolean},
): ListingsQuery {
  return usePagedQuery({
    // Observers of one key share their options, so a result must not have a section's key.
    queryKey: [...getListActivitiesQueryKey(params), options.isPersisted ? 'section' : 'results'],
    fetchPage: (cursor, signal) => listActivities({...params, cursor}, undefined, signal),
    ...options,
  });
}

/** Returns the server's results. A search takes one page, so that all of it can be ranked. */
function useResults(
  filters: ActivityFilters,
  search: ActivitySearch,
  isEnabled: boolean,
): ListingsQuery {
  const activityIds = getMatchingIds(search, filters);
  const results = useListings(
    activityIds ? {...filters, activityIds, limit: MAX_SEARCH_RESULT_COUNT} : filters,
    {isEnabled: isEnabled && activityIds?.length !== 0},
  );

  if (!activityIds) {
    return results;
  }
  if (!search.matches) {
    return {...results, error: search.error};
  }
  if (activityIds.length === 0) {
    return {...results, data: []};
  }
  return {...results, data: results.data && selectListings(results.data, activityIds)};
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
  const sectionOptions = {isEnabled: !isFiltered, isPersisted: true};
  const featuredQuery = useListings(FEATURED_PARAMS, sectionOptions);
  const weekendQuery = useListings(WEEKEND_PARAMS, sectionOptions);
  const allQuery = useListings({}, sectionOptions);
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
