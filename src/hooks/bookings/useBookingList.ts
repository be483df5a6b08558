import {useQueryClient} from '@tanstack/react-query';

import {getListBookingsQueryKey, listBookings} from '../../services/generated/bookings';
import type {BookingResponse, BookingTab} from '../../services/generated/models';
import {useIsSignedIn} from '../../store/authStore';
import {type PagedQuery, usePagedQuery} from '../lists/usePagedQuery';
import {cacheBookings, discardUnlistedTeams} from './bookingCache';

// The server's maximum, so that one request caches the next 100 tickets.
const UPCOMING_PAGE_SIZE = 100;

/**
 * Lists the user's bookings in `tab`, and caches each one for offline use. With `isCacheOnly`, it
 * returns what other callers have fetched and sends no request.
 */
export function useBookingList(
  tab: BookingTab,
  {isCacheOnly = false}: {isCacheOnly?: boolean} = {},
): PagedQuery<BookingResponse> {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const limit = tab === 'upcoming' ? UPCOMING_PAGE_SIZE : undefined;

  return usePagedQuery({
    queryKey: getListBookingsQueryKey({tab}),
    async fetchPage(cursor, signal) {
      const page = await listBookings({tab, cursor, limit}, undefined, signal);
      cacheBookings(queryClient, page.items);
      if (cursor === undefined && tab === 'upcoming') {
        discardUnlistedTeams(queryClient, page);
      }
      return page;
    },
    isPersisted: true,
    isEnabled: isSignedIn && !isCacheOnly,
  });
}
