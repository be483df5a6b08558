import {useMutation, type UseMutationResult, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {cacheBookings} from '../../../hooks/bookings/bookingCache';
import type {ApiError} from '../../../services/apiError';
import type {BookingResponse} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

/** A captain's change of the members. Its response replaces the cached team and ticket. */
export function useTeamChange<Input>(
  mutationFn: (input: Input) => Promise<BookingResponse>,
  closeSheet: () => void,
): UseMutationResult<BookingResponse, ApiError, Input> {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess(booking) {
      closeSheet();
      cacheBookings(queryClient, [booking]);
      showToast('success', t('tournaments.team.updated'));
    },
    onSettled() {
      void invalidatePaths(queryClient, ['/bookings']);
    },
  });
}
