import {screen} from '@testing-library/react-native';

import {recordServerTime} from '../../services/serverClock';
import {buildActivity, buildBooking, buildRefusal} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {pressButton} from '../../testing/interactions';
import {buildHold} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

it.each([
  [{status: 'pending_payment'}, /as soon as you pay/],
  [{status: 'cancelled', cancellationReason: 'hold_expired'}, /paid in time/],
  [{status: 'cancelled', cancellationReason: 'hold_released'}, /You released this booking/],
  [{status: 'refunded', cancellationReason: 'hold_expired'}, /your payment was refunded/],
])('explains why %j has no ticket', async (overrides, expectedText) => {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildHold(overrides));

  await renderApp('Ticket', {bookingId: 'booking-1'});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
});

it('shows a check-in that happens while the ticket is open', async () => {
  recordServerTime(buildBooking().checkInOpensAt);
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());
  await renderApp('Ticket', {bookingId: 'booking-1'});
  await screen.findByText('Confirmed');

  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking({status: 'checked_in'}));

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

it('leads from a ticket to its activity', async () => {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity());
  await renderApp('Ticket', {bookingId: 'booking-1'});

  await pressButton('About this activity');

  expect(await screen.findByRole('heading', {name: 'Good to know'})).toBeOnTheScreen();
});

it('returns to the ticket from an activity that was removed', async () => {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());
  fakeApi.onGet('/activities/activity-1').reply(404, buildRefusal('not_found'));
  await renderApp('Ticket', {bookingId: 'booking-1'});
  await pressButton('About this activity');

  await pressButton('Go back');

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});
