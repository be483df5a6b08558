import {useMemo} from 'react';

import {useAreas} from '../../../hooks/catalog/useAreas';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {useSearchQuery} from '../../../hooks/lists/useSearchQuery';
import type {ApiError} from '../../../services/apiError';
import {useGetSearchIndex} from '../../../services/generated/catalog';
import type {ActivitySearchEntry, SearchIndex} from '../../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../../services/queryPersistence';
import type {ActivityFilters} from '../../../store/filtersStore';
import {MINUTE_MS} from '../../../utils/kuwaitTime';
import {createActivitySearch} from '../activitySearch';
import {matchesCategoryAndArea} from '../localFilters';

export interface ActivitySearch {
  /** The debounced search text; empty if the user is not searching. */
  query: string;
  /** Most relevant first. Undefined until the index has loaded. */
  matches: ActivitySearchEntry[] | undefined;
  error: ApiError | null;
}

export function useActivitySearch(searchText: string): ActivitySearch {
  const query = useSearchQuery(searchText);
  const {data: areas, error: areasError} = useAreas();
  const {
    data: searchIndex,
    error,
    isStale,
    refetch,
  } = useGetSearchIndex<SearchIndex, ApiError>({
    query: {...PERSISTED_QUERY_OPTIONS, staleTime: MINUTE_MS},
  });
  useRefetchOnFocus(() => isStale && refetch());

  const searchActivities = useMemo(
    () => searchIndex && areas && createActivitySearch(searchIndex, areas),
    [searchIndex, areas],
  );
  const matches = useMemo(() => searchActivities?.(query), [searchActivities, query]);

  return {query, matches, error: error ?? areasError};
}

/** Returns the ids of the matches of `search`, or undefined if it has no query. */
export function getMatchingIds(
  search: ActivitySearch,
  filters: ActivityFilters,
): string[] | undefined {
  if (!search.query) {
    return undefined;
  }
  // Filtering first saves requests for activities that cannot appear in the result.
  return (search.matches ?? [])
    .filter(activity => matchesCategoryAndArea(activity, filters))
    .map(activity => activity.id);
}
