import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {showToast} from '../../../components/feedback/toast';
import {getAttendeeName} from '../../../components/roster/attendance';
import {checkTicket} from '../../../hooks/checkIn/ticketCheck';
import type {RosterEntry} from '../../../services/generated/models';
import {describeCheck, showCheckInFailure} from '../scanMessages';

export function CheckInButton({entry, sessionId}: {entry: RosterEntry; sessionId: string}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    mutationFn: () =>
      checkTicket(queryClient, {sessionId, ticket: entry.ticketCode, isManual: true}),
    onSuccess(check) {
      if (check.outcome !== 'checked_in') {
        const {heading, reason} = describeCheck(check);
        showToast('danger', reason ?? heading);
      }
    },
    onError: showCheckInFailure,
  });

  return (
    <Button
      size="small"
      label={t('checkIn.roster.checkIn')}
      accessibilityLabel={t('checkIn.roster.checkInGuest', {name: getAttendeeName(entry)})}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
