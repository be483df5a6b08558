import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {ScanInput} from '../services/generated/models';

export interface QueuedScan {
  bookingId: string;
  scan: ScanInput;
}

interface ScanQueueState {
  /** The offline check-ins that the server has not acknowledged, oldest first. */
  queue: QueuedScan[];
  /** The sessions in which an upload caused a conflict that staff have not reviewed. */
  conflictSessionIds: string[];
}

/** Outlives a sign-out and an expired token: the next staff account uploads what is left. */
export const useScanQueueStore = create(
  persist<ScanQueueState>(() => ({queue: [], conflictSessionIds: []}), {
    name: 'scanQueue',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function dequeueScans(scanIds: string[]): Promise<void> {
  await useScanQueueStore.setState(({queue}) => ({
    queue: queue.filter(({scan}) => !scanIds.includes(scan.id)),
  }));
}

/** Resolves once `queuedScan` is in storage. If the write fails, the scan is not queued. */
export async function enqueueScan(queuedScan: QueuedScan): Promise<void> {
  try {
    await useScanQueueStore.setState(({queue}) => ({queue: [...queue, queuedScan]}));
  } catch (error) {
    await dequeueScans([queuedScan.scan.id]);
    throw error;
  }
}

export function addConflictSessions(sessionIds: string[]): void {
  useScanQueueStore.setState(({conflictSessionIds}) => ({
    conflictSessionIds: [...new Set([...conflictSessionIds, ...sessionIds])],
  }));
}

export function removeConflictSession(sessionId: string): void {
  useScanQueueStore.setState(({conflictSessionIds}) => ({
    conflictSessionIds: conflictSessionIds.filter(id => id !== sessionId),
  }));
}
