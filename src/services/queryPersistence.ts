/** Saves the queries that offline use needs, and restores them at start-up. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

/** Spread these into the options of a query that must survive a restart. */
export const PERSISTED_QUERY_OPTIONS = {gcTime: Infinity, meta: {isPersisted: true}};

// Android cannot read a stored value of more than 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 5;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Stores each query's last data as a success, even if a later refetch failed. */
function serializeClient(client: PersistedClient) {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {...query.state, status: 'success', error: null, fetchFailureReason: null},
  }));
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeClient,
  }),
  maxAge: Infinity,
  hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
  dehydrateOptions: {
    serializeData: limitPages,
    shouldDehydrateQuery: ({meta, state}) => meta?.isPersisted === true && state.data !== undefined,
  },
};
