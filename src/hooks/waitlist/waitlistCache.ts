import type {QueryClient} from '@tanstack/react-query';

import {invalidatePaths} from '../../services/queryClient';

/** Refetches the queries that contain the user's waitlist entries. */
export function invalidateWaitlist(queryClient: QueryClient): Promise<void> {
  return invalidatePaths(queryClient, ['/waitlist-entries', '/activities/', '/quote']);
}
