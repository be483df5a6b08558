import {useBookingList} from './useBookingList';

/** Caches the upcoming tickets at launch, after sign-in and on each return to the foreground. */
export function useTicketPrefetch(): void {
  useBookingList('upcoming');
}
