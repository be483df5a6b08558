import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import type {SessionAvailability} from '../../../services/generated/models';
import {invalidatePaths} from '../../../services/queryClient';

/** Refetches the quote of `quotedSession` when its live availability differs from the quoted one. */
export function useLiveQuoteRefresh(quotedSession: SessionAvailability): void {
  const queryClient = useQueryClient();
  const {spotsLeft} = useLiveAvailability(quotedSession);

  useEffect(() => {
    if (spotsLeft !== quotedSession.spotsLeft) {
      void invalidatePaths(queryClient, ['/quote']);
    }
  }, [queryClient, quotedSession.spotsLeft, spotsLeft]);
}
