/** Saves the queries that offline use needs, and restores them at start-up. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import type {Persister, PersistQueryClientOptions} from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

export const STORAGE_KEY_PREFIX = 'query:';

/** Spread these into the options of a query that must survive a restart. */
export const PERSISTED_QUERY_OPTIONS = {gcTime: Infinity, meta: {isPersisted: true}};

const MAX_PERSISTED_PAGE_COUNT = 5;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPages(data: unknown) {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Stores the last data of `query` as a success, even if a later refetch failed. */
function serializeQuery(query: StoredQuery) {
  const data = limitPages(query.state.data);
  const state = {...query.state, data, status: 'success', error: null, fetchFailureReason: null};
  return JSON.stringify({...query, state});
}

function indexByStorageKey(queries: StoredQuery[]) {
  return new Map(queries.map(query => [STORAGE_KEY_PREFIX + query.queryHash, query]));
}

let storedQueries = indexByStorageKey([]);

/**
 * Keeps each query under a key of its own and writes only the changed ones. The library's persister
 * rewrites the whole cache as one value, and Android cannot read a value of more than 2 MB.
 */
const persister: Persister = {
  async persistClient({clientState}) {
    const previousQueries = storedQueries;
    storedQueries = indexByStorageKey(clientState.queries);
    const removals = [...previousQueries.keys()]
      .filter(key => !storedQueries.has(key))
      .map(key => AsyncStorage.removeItem(key));
    const writes = [...storedQueries]
      .filter(
        ([key, {state}]) =>
          state.dataUpdateCount !== previousQueries.get(key)?.state.dataUpdateCount,
      )
      .map(([key, query]) => AsyncStorage.setItem(key, serializeQuery(query)));
    await Promise.all([...removals, ...writes]);
  },

  async restoreClient() {
    const keys = (await AsyncStorage.getAllKeys()).filter(key =>
      key.startsWith(STORAGE_KEY_PREFIX),
    );
    const values = Object.values(await AsyncStorage.getMany(keys));
    const queries = values.flatMap<StoredQuery>(value => (value ? JSON.parse(value) : []));
    storedQueries = indexByStorageKey(queries);
    return {timestamp: Date.now(), buster: '', clientState: {queries, mutations: []}};
  },

  async removeClient() {
    const keys = await AsyncStorage.getAllKeys();
    storedQueries = indexByStorageKey([]);
    await AsyncStorage.removeMany(keys.filter(key => key.startsWith(STORAGE_KEY_PREFIX)));
  },
};

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
  dehydrateOptions: {
    shouldDehydrateQuery: ({meta, state}) => meta?.isPersisted === true && state.data !== undefined,
  },
};
