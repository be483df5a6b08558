import type {BookingResponse, BookingTab} from '../../services/generated/models';
import {hasUsableTicket} from '../../utils/bookingState';
import {getRelativeWeek, type RelativeWeek} from '../../utils/kuwaitWeek';

export interface BookingListItem {
  booking: BookingResponse;
  kind: 'next' | 'hold' | 'standard';
  /** Set on the first item of each week. */
  weekHeading?: RelativeWeek;
}

/** In the upcoming tab, puts the next ticket first and groups the other `bookings` by week. */
export function buildListItems(
  bookings: BookingResponse[],
  tab: BookingTab,
  currentTime: number,
): BookingListItem[] {
  if (tab !== 'upcoming') {
    return bookings.map(booking => ({booking, kind: 'standard'}));
  }
  const nextBooking = bookings.find(booking => hasUsableTicket(booking, currentTime));
  const otherBookings = bookings.filter(booking => booking !== nextBooking);
  const weeks = otherBookings.map(({session}) => getRelativeWeek(session.startsAt, currentTime));
  const items = otherBookings.map<BookingListItem>((booking, index) => ({
    booking,
    kind: booking.status === 'pending_payment' ? 'hold' : 'standard',
    weekHeading: weeks[index] === weeks[index - 1] ? undefined : weeks[index],
  }));
  return nextBooking ? [{booking: nextBooking, kind: 'next'}, ...items] : items;
}
