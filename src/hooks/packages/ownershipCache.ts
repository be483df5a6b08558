import type {QueryClient} from '@tanstack/react-query';

import {invalidatePaths} from '../../services/queryClient';

/** Refetches the user's packages and their credit histories. */
export function invalidateOwnerships(queryClient: QueryClient): void {
  void invalidatePaths(queryClient, ['/package-ownerships']);
}
