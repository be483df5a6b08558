import {useScanQueueStore} from '../../../store/scanQueueStore';

/** Returns whether a check-in of `bookingId` awaits upload. */
export function useIsQueued(bookingId: string): boolean {
  return useScanQueueStore(({queue}) => queue.some(item => item.bookingId === bookingId));
}
