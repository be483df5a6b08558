import {onlineManager, useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {showToast} from '../../../components/feedback/toast';
import {cacheRoster} from '../../../hooks/checkIn/rosterCache';
import {checkTicket} from '../../../hooks/checkIn/ticketCheck';
import type {RosterEntry} from '../../../services/generated/models';
import {checkInBooking} from '../../../services/generated/rosters';
import {describeCheck, showCheckInFailure} from '../scanMessages';

export function CheckInButton({entry, sessionId}: {entry: RosterEntry; sessionId: string}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    async mutationFn() {
      if (onlineManager.isOnline()) {
        cacheRoster(queryClient, await checkInBooking(entry.bookingId));
        return;
      }
      const {reason} = describeCheck(await checkTicket(queryClient, sessionId, entry.ticketCode));
      if (reason) {
        showToast('danger', reason);
      }
    },
    onError: showCheckInFailure,
  });

  return (
    <Button size="small" label={t('checkIn.roster.checkIn')} isBusy={isPending} onPress={mutate} />
  );
}
