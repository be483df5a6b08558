import type {InfiniteData, QueryClient} from '@tanstack/react-query';

import {getListBookingsQueryKey} from '../../services/generated/bookings';
import type {BookingPage, BookingResponse} from '../../services/generated/models';
import {invalidatePaths} from '../../services/queryClient';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {getServerTime} from '../../services/serverClock';
import {hasUsableTicket} from '../../utils/bookingState';
import {invalidateOwnerships} from '../packages/ownershipCache';

const DETAIL_QUERY_KEY = ['/bookings/:id'];

export const MAX_CACHED_BOOKING_COUNT = 200;

export function getBookingQueryKey(bookingId: string): string[] {
  return [...DETAIL_QUERY_KEY, bookingId];
}

export function getCachedBooking(
  queryClient: QueryClient,
  bookingId: string,
): BookingResponse | undefined {
  return queryClient.getQueryData(getBookingQueryKey(bookingId));
}

function listCachedBookings(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<BookingResponse>({queryKey: DETAIL_QUERY_KEY})
    .flatMap(([, booking]) => booking ?? []);
}

/** Keeps usable tickets before other bookings, and within each group those nearest in time. */
function evictExcessBookings(queryClient: QueryClient) {
  const currentTime = getServerTime();
  const getPriority = (booking: BookingResponse) => (hasUsableTicket(booking, currentTime) ? 0 : 1);
  const getDistanceMs = ({session}: BookingResponse) =>
    Math.abs(Date.parse(session.startsAt) - currentTime);

  const bookings = listCachedBookings(queryClient).sort(
    (a, b) => getPriority(a) - getPriority(b) || getDistanceMs(a) - getDistanceMs(b),
  );
  for (const {id} of bookings.slice(MAX_CACHED_BOOKING_COUNT)) {
    queryClient.removeQueries({queryKey: getBookingQueryKey(id), type: 'inactive'});
  }
}

/** Saves each of `bookings` as a persisted query, so that its ticket opens offline. */
export function cacheBookings(queryClient: QueryClient, bookings: BookingResponse[]): void {
  queryClient.setQueryDefaults(DETAIL_QUERY_KEY, PERSISTED_QUERY_OPTIONS);
  for (const booking of bookings) {
    queryClient.setQueryData(getBookingQueryKey(booking.id), booking);
  }
  evictExcessBookings(queryClient);
}

/** Caches `booking`. If it is new or its status changed, refetches the lists that it affects. */
export function recordBookingChange(queryClient: QueryClient, booking: BookingResponse): void {
  const previousStatus = getCachedBooking(queryClient, booking.id)?.status;
  cacheBookings(queryClient, [booking]);
  if (booking.status !== previousStatus) {
    void queryClient.invalidateQueries({queryKey: getListBookingsQueryKey()});
    void invalidatePaths(queryClient, ['/activities', '/progress', '/waitlist-entries']);
    invalidateOwnerships(queryClient);
  }
}

/** Erases a booking that is no longer the user's from open screens and from the offline cache. */
export function discardBooking(queryClient: QueryClient, bookingId: string): void {
  // removeQueries would not notify an open screen, and resetQueries would cancel its request.
  queryClient
    .getQueryCache()
    .find({queryKey: getBookingQueryKey(bookingId)})
    ?.setState({data: undefined});
  queryClient.setQueriesData<InfiniteData<BookingPage>>(
    {queryKey: getListBookingsQueryKey({tab: 'upcoming'})},
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.filter(({id}) => id !== bookingId),
        })),
      },
  );
}

/** Discards the tickets of other captains' teams that `firstUpcomingPage` no longer lists. */
export function discardUnlistedTeams(
  queryClient: QueryClient,
  firstUpcomingPage: BookingPage,
): void {
  const listedIds = new Set(firstUpcomingPage.items.map(({id}) => id));
  for (const booking of listCachedBookings(queryClient)) {
    const isMemberTicket =
      booking.team?.isCaptain === false && hasUsableTicket(booking, getServerTime());
    if (isMemberTicket && !listedIds.has(booking.id)) {
      discardBooking(queryClient, booking.id);
      void queryClient.invalidateQueries({queryKey: getBookingQueryKey(booking.id)});
    }
  }
}
