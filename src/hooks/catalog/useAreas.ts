import type {UseQueryResult} from '@tanstack/react-query';

import type {ApiError} from '../../services/apiError';
import {useListAreas} from '../../services/generated/catalog';
import type {AreaResponse} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {DAY_MS} from '../../utils/kuwaitTime';

export function useAreas(): UseQueryResult<AreaResponse[]> {
  return useListAreas<AreaResponse[], ApiError>({
    query: {...PERSISTED_QUERY_OPTIONS, staleTime: DAY_MS},
  });
}
