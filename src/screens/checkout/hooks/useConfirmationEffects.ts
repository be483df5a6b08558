import {useEffect} from 'react';

import {useNotificationPermissions} from '../../../hooks/notifications/useNotificationPermissions';
import type {BookingResponse} from '../../../services/generated/models';
import {setRegistrationDraft} from '../../../store/registrationDraftStore';

/** Asks for the permission that the reminder of `booking` needs, and removes its form's draft. */
export function useConfirmationEffects(booking: BookingResponse | undefined): void {
  const {requestPermission} = useNotificationPermissions();
  const sessionId = booking?.session.id;
  const usesDraft = booking?.kind === 'team' || booking?.kind === 'player';

  useEffect(() => {
    if (sessionId === undefined) {
      return;
    }
    void requestPermission();
    if (usesDraft) {
      setRegistrationDraft(sessionId, undefined);
    }
  }, [requestPermission, sessionId, usesDraft]);
}
