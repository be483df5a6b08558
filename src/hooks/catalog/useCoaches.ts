import type {UseQueryResult} from '@tanstack/react-query';

import type {ApiError} from '../../services/apiError';
import {useListCoaches} from '../../services/generated/catalog';
import type {CoachSummary} from '../../services/generated/models';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';

export function useCoaches(): UseQueryResult<CoachSummary[]> {
  return useListCoaches<CoachSummary[], ApiError>({query: PERSISTED_QUERY_OPTIONS});
}
