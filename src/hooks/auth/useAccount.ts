import type {UseQueryResult} from '@tanstack/react-query';

import type {ApiError} from '../../services/apiError';
import {useGetAccount} from '../../services/generated/auth';
import type {UserResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {useIsSignedIn} from '../../store/authStore';

// Many components read the account, and each mount would otherwise send a request.
const STALE_TIME_MS = 5000;

/** Returns the query of the signed-in user. For a guest, its `data` is undefined. */
export function useAccount({staleTime = STALE_TIME_MS} = {}): UseQueryResult<UserResponse> {
  const isSignedIn = useIsSignedIn();
  return useGetAccount<UserResponse, ApiError>({
    query: {...PERSISTED_QUERY_OPTIONS, enabled: isSignedIn, staleTime},
  });
}
