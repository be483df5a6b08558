import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildRefusal} from '../../../testing/builders';
import {fakeApi, getRequestBodies} from '../../../testing/fakeNetwork';
import {pressButton} from '../../../testing/interactions';
import {buildRefund} from '../../../testing/paymentBuilders';
import {renderApp} from '../../../testing/renderApp';
import {buildStaffBooking, buildStaffPayment, STAFF_USER} from '../../../testing/staffBuilders';

const PAYMENT_URL = '/staff/payments/payment-1';

async function renderPayment(overrides = {}) {
  fakeApi.onGet(PAYMENT_URL).reply(200, buildStaffPayment(overrides));
  await renderApp('StaffPayment', {paymentId: 'payment-1'}, {user: STAFF_USER});
}

it.each([
  ['refund_payment', 'Refund payment', 'Yes, refund', '/payments/payment-1/refund'],
  ['recheck_payment', 'Check with the bank', 'Check now', `${PAYMENT_URL}/recheck`],
  ['verify_payment', 'Mark as received', 'Yes, we received it', `${PAYMENT_URL}/verify`],
  ['void_payment', 'Mark as never paid', 'It was never paid', `${PAYMENT_URL}/void`],
  ['retry_refund', 'Send refund again', 'Yes, send again', `${PAYMENT_URL}/refund/retry`],
])('sends %s once it is confirmed', async (action, label, confirmLabel, expectedUrl) => {
  await renderPayment({actions: [action]});

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(fakeApi.history.post).toMatchObject([{url: expectedUrl}]);
});

it.each([
  ['Mark as refunded', 'Yes, it was refunded', true],
  ['Mark as not refunded', 'It was not refunded', false],
])('resolves an unknown refund with "%s"', async (label, confirmLabel, wasRefunded) => {
  await renderPayment({actions: ['resolve_refund'], refund: buildRefund({status: 'unknown'})});

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(getRequestBodies('post', `${PAYMENT_URL}/refund/resolve`)).toEqual([{wasRefunded}]);
});

it('says that refunding a package cancels it', async () => {
  const packageOwnership = {id: 'ownership-1', nameEn: 'Plus', nameAr: 'بلس', type: 'membership'};
  await renderPayment({actions: ['refund_payment'], booking: null, packageOwnership});

  await pressButton('Refund payment');

  expect(screen.getByText(/The package is cancelled/)).toBeOnTheScreen();
});

it('shows a refusal after the server withdraws the action', async () => {
  await renderPayment({actions: ['refund_payment']});
  await pressButton('Refund payment');
  fakeApi.onGet(PAYMENT_URL).reply(200, buildStaffPayment({actions: []}));
  fakeApi.onPost().reply(409, buildRefusal('package_already_used'));

  await pressButton('Yes, refund');

  expect(await screen.findByText(/unused/)).toBeOnTheScreen();
});

it.each([
  ['Call', '+96555123456', 'tel:+96555123456'],
  ['Send an e-mail', null, 'mailto:a%3Fb@example.com'],
])('contacts the customer with "%s"', async (label, phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderPayment({user: {id: 'user-1', name: 'Noura', phone, email: 'a?b@example.com'}});

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('says that cancelling an unpaid booking refunds nothing', async () => {
  const cancellationReturn = {
    refundFils: 0,
    refundMethod: null,
    credits: 0,
    packageExtendedUntil: null,
  };
  fakeApi
    .onGet('/staff/bookings/booking-1')
    .reply(200, buildStaffBooking({status: 'pending_payment', payments: [], cancellationReturn}));
  await renderApp('StaffBooking', {bookingId: 'booking-1'}, {user: STAFF_USER});

  await pressButton('Cancel booking');

  expect(screen.getByText(/No payment has arrived/)).toBeOnTheScreen();
});
