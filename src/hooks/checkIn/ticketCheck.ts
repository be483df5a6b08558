import {onlineManager, type QueryClient} from '@tanstack/react-query';
import {v4 as generateUuid} from 'uuid';

import {ApiError} from '../../services/apiError';
import type {ScanInput, ScanResult} from '../../services/generated/models';
import {submitScans} from '../../services/generated/rosters';
import {getServerTime} from '../../services/serverClock';
import {enqueueScan, useScanQueueStore} from '../../store/scanQueueStore';
import {applyQueuedScans, evaluateScan} from '../../utils/scanRules';
import {cacheScanResults, getCachedRosters, invalidateRosters} from './rosterCache';

const LIVE_SCAN_TIMEOUT_MS = 2000;

export interface TicketCheck extends ScanResult {
  /** Whether the result comes from the cached rosters instead of the server. */
  isOffline: boolean;
}

/** Returns the server's result, or undefined if it gave no definite response in time. */
async function submitLiveScan(queryClient: QueryClient, scan: ScanInput) {
  try {
    const {results} = await submitScans({scans: [scan]}, {timeout: LIVE_SCAN_TIMEOUT_MS});
    cacheScanResults(queryClient, results);
    invalidateRosters(queryClient, [scan.sessionId]);
    return results[0];
  } catch (error) {
    if (error instanceof ApiError && !error.refusal) {
      return undefined;
    }
    throw error;
  }
}

/** Checks in `input.ticket`, a QR payload or a ticket code, on the server or else on the phone. */
export async function checkTicket(
  queryClient: QueryClient,
  input: Pick<ScanInput, 'sessionId' | 'ticket' | 'isManual'>,
): Promise<TicketCheck> {
  const scannedAt = new Date(getServerTime()).toISOString();
  const scan = {...input, id: generateUuid(), scannedAt, admittedOffline: false};
  const {queue} = useScanQueueStore.getState();
  // Evaluated first: a roster that arrives during the request may already contain this scan.
  const rosters = getCachedRosters(queryClient).map(roster => applyQueuedScans(roster, queue));
  const localResult = evaluateScan(scan, rosters);
  // The server does not know of a queued check-in, so it would admit the booking again.
  const isQueued = queue.some(({bookingId}) => bookingId === localResult.booking?.id);

  if (onlineManager.isOnline() && !isQueued) {
    const liveResult = await submitLiveScan(queryClient, scan);
    if (liveResult) {
      return {...liveResult, isOffline: false};
    }
  }
  if (localResult.booking && localResult.outcome === 'checked_in') {
    // The id stays the same, because the live request may have taken effect.
    await enqueueScan({bookingId: localResult.booking.id, scan: {...scan, admittedOffline: true}});
  }
  return {...localResult, isOffline: true};
}
