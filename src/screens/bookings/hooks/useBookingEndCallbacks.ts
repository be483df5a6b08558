import {useQueryClient} from '@tanstack/react-query';

import {showToast} from '../../../components/feedback/toast';
import {recordBookingChange} from '../../../hooks/bookings/bookingCache';
import type {BookingResponse} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

interface BookingEndCallbacks {
  onSuccess: (booking: BookingResponse) => void;
  onError: () => Promise<void>;
}

/** Returns the mutation callbacks of a sheet that releases or cancels a booking. */
export function useBookingEndCallbacks(
  successMessage: string,
  closeSheet: () => void,
): BookingEndCallbacks {
  const queryClient = useQueryClient();

  return {
    onSuccess(booking) {
      closeSheet();
      recordBookingChange(queryClient, booking);
      showToast('success', successMessage);
    },
    onError: () => invalidatePaths(queryClient, ['/bookings']),
  };
}
