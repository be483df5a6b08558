import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {OwnershipResponse} from '../../../services/generated/models';
import {
  getListPackageOwnershipsQueryKey,
  listPackageOwnerships,
} from '../../../services/generated/packages';
import {PERSISTED_QUERY_OPTIONS} from '../../../services/queryPersistence';
import {useIsSignedIn} from '../../../store/authStore';

const PAGE_SIZE = 100;

/** Loads every page of the user's packages, because the oldest one can still be active. */
export function useOwnerships(): UseQueryResult<OwnershipResponse[]> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...getListPackageOwnershipsQueryKey(), 'all'],
    async queryFn({signal}) {
      const ownerships: OwnershipResponse[] = [];
      let cursor: string | null | undefined;
      do {
        const page = await listPackageOwnerships({cursor, limit: PAGE_SIZE}, undefined, signal);
        ownerships.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return ownerships;
    },
    enabled: useIsSignedIn(),
  });
}
