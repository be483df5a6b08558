import {useEffect, useState} from 'react';

import {cleanText} from '../../utils/text';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `searchText` trimmed and debounced. Clearing the text takes effect without the delay. */
export function useSearchQuery(searchText: string): string {
  const query = cleanText(searchText);
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), query ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [query]);

  return query ? debouncedQuery : '';
}
