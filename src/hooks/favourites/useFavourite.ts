import {useMutation, useMutationState, useQueryClient} from '@tanstack/react-query';

import {showToast} from '../../components/feedback/toast';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/apiError';
import {
  addFavourite,
  removeFavourite,
  useListFavouriteIds,
} from '../../services/generated/favourites';
import type {FavouriteTargetType} from '../../services/generated/models';
import {invalidatePaths} from '../../services/queryClient';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {useIsSignedIn} from '../../store/authStore';
import {MINUTE_MS} from '../../utils/kuwaitTime';

interface Favourite {
  isFavourite: boolean;
  setIsFavourite: (isFavourite: boolean) => void;
}

interface FavouriteChange {
  targetType: FavouriteTargetType;
  targetId: string;
  isFavourite: boolean;
}

function saveChange({targetType, targetId, isFavourite}: FavouriteChange) {
  return isFavourite ? addFavourite(targetType, targetId) : removeFavourite(targetType, targetId);
}

/** While a change is pending, `isFavourite` is the requested value; a failure reverts it. */
export function useFavourite(targetType: FavouriteTargetType, targetId: string): Favourite {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const mutationKey = ['favourite', targetId];
  const {data: isSaved = false} = useListFavouriteIds<boolean, ApiError>({
    query: {
      ...PERSISTED_QUERY_OPTIONS,
      enabled: isSignedIn,
      staleTime: MINUTE_MS,
      select: ids => ids[`${targetType}Ids`].includes(targetId),
    },
  });
  const pendingValues = useMutationState({
    filters: {mutationKey, status: 'pending'},
    select: mutation => (mutation.state.variables as FavouriteChange).isFavourite,
  });
  const {mutate} = useMutation({
    mutationKey,
    // Mutations of one scope run in order, so the last press decides the stored value.
    scope: {id: targetId},
    mutationFn: saveChange,
    onSuccess: () => invalidatePaths(queryClient, ['/favourites']),
    onError: error => showToast('danger', getErrorMessage(error)),
  });

  return {
    isFavourite: pendingValues.at(-1) ?? isSaved,
    // The target is bound here, because a list can recycle the caller while a guest signs in.
    setIsFavourite: isFavourite => mutate({targetType, targetId, isFavourite}),
  };
}
