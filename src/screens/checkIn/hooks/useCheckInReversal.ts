import {useQueryClient} from '@tanstack/react-query';
import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getAttendeeName} from '../../../components/roster/attendance';
import type {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {cacheRoster} from '../../../hooks/checkIn/rosterCache';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {RosterEntry} from '../../../services/generated/models';
import {undoCheckIn} from '../../../services/generated/rosters';
import {useConfirmedAction} from '../../staff/hooks/useConfirmedAction';
import {useIsQueued} from './useIsQueued';

interface CheckInReversal {
  openConfirmation: (entry: RosterEntry) => void;
  sheetProps: ComponentProps<typeof ConfirmSheet>;
}

/** Undoes a check-in after a confirmation. */
export function useCheckInReversal(): CheckInReversal {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [{bookingId, name}, setEntry] = useState({bookingId: '', name: ''});
  const isOffline = useIsOffline();
  // A queued scan may have reached the server, so removing it from the queue would not undo it.
  const isUnavailable = useIsQueued(bookingId) || isOffline;
  const action = useConfirmedAction(
    async () => cacheRoster(queryClient, await undoCheckIn(bookingId)),
    t('checkIn.undo.done'),
  );

  return {
    openConfirmation(entry) {
      setEntry({bookingId: entry.bookingId, name: getAttendeeName(entry)});
      action.openConfirmation();
    },
    sheetProps: {
      ...action.sheetProps,
      title: t('checkIn.undo.title'),
      message: isUnavailable ? t('checkIn.undo.offline') : t('checkIn.undo.message', {name}),
      confirmLabel: t('checkIn.undo.confirm'),
      isConfirmDisabled: isUnavailable,
      isDestructive: true,
    },
  };
}
