import {type QueryKey, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {ApiError} from '../../services/apiError';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  /** The generated key of the request, without a cursor. */
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  /** Whether the list is saved for offline use. */
  isPersisted?: boolean;
  isEnabled?: boolean;
}

export interface PagedQuery<Item> {
  /** The items of every loaded page, or undefined before the first one. */
  data: Item[] | undefined;
  dataUpdatedAt: number;
  error: ApiError | null;
  hasNextPage: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
}

/** Loads a cursor-paginated endpoint page by page. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted = false,
  isEnabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const {data, dataUpdatedAt, error, hasNextPage, refetch, fetchNextPage} = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({pageParam, signal}) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  async function loadNextPage() {
    if (!hasNextPage) {
      return;
    }
    const result = await fetchNextPage({cancelRefetch: false});
    // During a refetch, the first call only waits for that refetch.
    if (result.isSuccess && result.data.pages.length === data?.pages.length) {
      await fetchNextPage({cancelRefetch: false});
    }
  }

  return {data: items, dataUpdatedAt, error, hasNextPage, refetch, loadNextPage};
}
