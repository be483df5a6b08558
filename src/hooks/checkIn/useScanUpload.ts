import {type QueryClient, useMutation, useQueryClient} from '@tanstack/react-query';
import i18next from 'i18next';
import {useEffect} from 'react';

import {showToast} from '../../components/feedback/toast';
import {submitScans} from '../../services/generated/rosters';
import {useIsSignedIn} from '../../store/authStore';
import {addConflictSessions, dequeueScans, useScanQueueStore} from '../../store/scanQueueStore';
import {useAccount} from '../auth/useAccount';
import {useIsOffline} from '../connectivity/useIsOffline';
import {cacheScanResults, invalidateRosters} from './rosterCache';

const MAX_SCANS_PER_UPLOAD = 500;
const RETRY_DELAY_MS = 3000;

async function uploadQueuedScans(queryClient: QueryClient) {
  const {queue} = useScanQueueStore.getState();
  const scans = queue.slice(0, MAX_SCANS_PER_UPLOAD).map(({scan}) => scan);
  const {results, sessions} = await submitScans({scans});
  const conflicts = scans.filter((_scan, index) => results[index]?.outcome !== 'checked_in');

  cacheScanResults(queryClient, results);
  addConflictSessions(conflicts.map(scan => scan.sessionId));
  await dequeueScans(scans.map(scan => scan.id));
  invalidateRosters(
    queryClient,
    sessions.map(session => session.id),
  );
  if (conflicts.length > 0) {
    showToast('danger', i18next.t('checkIn.sync.conflict'));
  } else {
    showToast('success', i18next.t('checkIn.sync.done'));
  }
}

/** Uploads the scan queue, one request at a time, while a staff account is online. */
export function useScanUpload(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const isStaff = useAccount().data?.role === 'staff';
  const isOffline = useIsOffline();
  const hasScans = useScanQueueStore(({queue}) => queue.length > 0);
  const {mutate, isPending, isError, submittedAt} = useMutation({
    mutationFn: () => uploadQueuedScans(queryClient),
  });
  const canUpload = isSignedIn && isStaff && hasScans && !isOffline && !isPending;

  // `submittedAt` restarts the effect after an attempt that ends within one render.
  useEffect(() => {
    if (canUpload) {
      const timer = setTimeout(() => mutate(), isError ? RETRY_DELAY_MS : 0);
      return () => clearTimeout(timer);
    }
  }, [canUpload, isError, mutate, submittedAt]);
}
