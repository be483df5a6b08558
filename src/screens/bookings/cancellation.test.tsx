import {screen, userEvent} from '@testing-library/react-native';

import {buildBooking, buildRefusal} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {buildPayment, buildRefund} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

function renderTicket(overrides = {}) {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking(overrides));
  return renderApp('Ticket', {bookingId: 'booking-1'});
}

it.each([
  ['queued', /KWD 5.000 is on its way back/],
  ['unknown', /KWD 5.000 is on its way back/],
  ['submitted', /KWD 5.000 is on its way back/],
  ['failed', /didn’t go through yet/],
  ['succeeded', /KWD 5.000 was refunded/],
])('explains a refund whose status is %s', async (status, expectedText) => {
  await renderTicket({
    status: 'cancelled',
    cancellationReason: 'user_cancelled',
    ticket: null,
    refund: buildRefund({status}),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('closes cancellation when a cached deadline has passed', async () => {
  await renderTicket({cancellableUntil: '2027-01-11T08:59:00Z'});

  expect(await screen.findByRole('button', {name: 'Cancellation closed'})).toBeDisabled();
});

it('shows why the server refused a cancellation', async () => {
  fakeApi
    .onPost('/bookings/booking-1/cancel')
    .reply(409, buildRefusal('cancellation_window_closed'));
  await renderTicket();

  await userEvent.press(await screen.findByRole('button', {name: 'Cancel booking'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Yes, cancel it'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(/cancel/i);
});

it('says that the session changed', async () => {
  await renderTicket({hasSessionChanged: true});

  expect(await screen.findByText(/The time or venue changed/)).toBeOnTheScreen();
});

it('opens the receipt from the header', async () => {
  fakeApi
    .onGet('/payments/payment-1')
    .reply(200, buildPayment({status: 'captured', transactionId: '202701110042'}));
  await renderTicket();

  await userEvent.press(await screen.findByRole('button', {name: 'Receipt'}));

  expect(await screen.findByText('202701110042')).toBeOnTheScreen();
});
