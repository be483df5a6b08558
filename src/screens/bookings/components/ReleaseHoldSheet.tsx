import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetControlProps} from '../../../components/sheets/Sheet';
import {getLocalizedText} from '../../../i18n/formatters';
import {useReleaseHold} from '../../../services/generated/bookings';
import type {BookingResponse} from '../../../services/generated/models';
import {useBookingEndCallbacks} from '../hooks/useBookingEndCallbacks';

export function ReleaseHoldSheet({
  booking,
  ...sheetProps
}: SheetControlProps & {booking: BookingResponse}) {
  const {t} = useTranslation();
  const callbacks = useBookingEndCallbacks(t('bookings.release.done'), sheetProps.onClose);
  const {mutate, isPending, error} = useReleaseHold({mutation: callbacks});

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
