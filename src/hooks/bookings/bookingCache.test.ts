import {createQueryClient} from '../../services/queryClient';
import {recordServerTime} from '../../services/serverClock';
import {buildBooking, buildSession, CURRENT_TIME} from '../../testing/builders';
import {buildHold} from '../../testing/paymentBuilders';
import {cacheBookings, getCachedBooking, MAX_CACHED_BOOKING_COUNT} from './bookingCache';

it('evicts other bookings before a usable ticket', () => {
  recordServerTime(CURRENT_TIME);
  const queryClient = createQueryClient();
  const distantBooking = buildBooking({
    session: buildSession({startsAt: '2027-09-01T16:00:00Z', endsAt: '2027-09-01T17:00:00Z'}),
  });
  const cancelledBookings = Array.from({length: MAX_CACHED_BOOKING_COUNT}, (_, index) =>
    buildHold({id: `cancelled-${index}`, status: 'cancelled'}),
  );

  cacheBookings(queryClient, [distantBooking, ...cancelledBookings]);

  expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_CACHED_BOOKING_COUNT);
  expect(getCachedBooking(queryClient, distantBooking.id)).toEqual(distantBooking);
});
