import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetControlProps} from '../../../components/sheets/Sheet';
import {recordBookingChange} from '../../../hooks/bookings/bookingCache';
import {getLocalizedText} from '../../../i18n/formatters';
import {useReleaseHold} from '../../../services/generated/bookings';
import type {BookingResponse} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

export function ReleaseHoldSheet({
  booking,
  ...sheetProps
}: SheetControlProps & {booking: BookingResponse}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {mutate, isPending, error} = useReleaseHold({
    mutation: {
      onSuccess(releasedBooking) {
        sheetProps.onClose();
        recordBookingChange(queryClient, releasedBooking);
        showToast('success', t('bookings.release.done'));
      },
      onError: () => invalidatePaths(queryClient, ['/bookings']),
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('bookings.release.title')}
      message={t('bookings.release.message', {title: getLocalizedText(booking.activity, 'title')})}
      confirmLabel={t('bookings.release.confirm')}
      dismissLabel={t('bookings.release.dismiss')}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate({bookingId: booking.id})}
    />
  );
}
