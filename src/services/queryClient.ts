import {QueryClient} from '@tanstack/react-query';

import type {ApiError} from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once instead of pausing, so no screen waits indefinitely.
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Refetches every query whose URL starts with one of `pathPrefixes`, such as `/bookings`. */
export function invalidatePaths(queryClient: QueryClient, pathPrefixes: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) => pathPrefixes.some(prefix => String(queryKey[0]).startsWith(prefix)),
  });
}
