import {STORAGE_KEY_PREFIX} from '../../src/services/queryPersistence';

const CLEAR_REQUEST_KEY = 'dev.clearQueryCache';

/** The running app can still save queries, so the cache is cleared at the next start. */
export function requestQueryCacheClear(): void {
  localStorage.setItem(CLEAR_REQUEST_KEY, 'true');
}

export function clearQueryCacheIfRequested(): void {
  if (localStorage.getItem(CLEAR_REQUEST_KEY)) {
    const queryKeys = Object.keys(localStorage).filter(key => key.startsWith(STORAGE_KEY_PREFIX));
    [CLEAR_REQUEST_KEY, ...queryKeys].forEach(key => localStorage.removeItem(key));
  }
}
