import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useDownload} from '../../../hooks/downloads/useDownload';
import {createCalendarLink} from '../../../services/generated/downloads';

export function AddToCalendarButton({bookingId}: {bookingId: string}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {startDownload, isPending} = useDownload(() => createCalendarLink(bookingId));

  return (
    <Button
      label={t('bookings.addToCalendar')}
      icon="calendarAdd"
      variant="outline"
      size="small"
      className="grow"
      isDisabled={isOffline}
      isBusy={isPending}
      onPress={startDownload}
    />
  );
}
