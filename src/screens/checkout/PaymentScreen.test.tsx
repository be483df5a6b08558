import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {buildBooking, CURRENT_TIME} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {buildHold, buildPayment} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

async function renderPayment(payment = buildPayment(), booking = buildHold()) {
  fakeApi.onGet('/payments/payment-1').reply(200, payment);
  fakeApi.onGet('/bookings/booking-1').reply(200, booking);
  const {PaymentPage} = await renderApp('Payment', {paymentId: 'payment-1'});
  return PaymentPage;
}

async function openPaymentPage() {
  const PaymentPage = await renderPayment();
  await waitFor(() => expect(PaymentPage).toHaveBeenCalled());
  return PaymentPage;
}

it('shows no success when the page returns without a capture', async () => {
  const PaymentPage = await openPaymentPage();

  await act(() => PaymentPage.mock.lastCall[0].onReturn());

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Show ticket'})).toBeNull();
});

it('finds a capture by polling when the page never returns', async () => {
  await openPaymentPage();

  fakeApi.onGet('/payments/payment-1').reply(200, buildPayment({status: 'captured'}));
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());

  expect(await screen.findByRole('button', {name: 'Show ticket'})).toBeOnTheScreen();
});

it('announces the result to a screen reader', async () => {
  await renderPayment(buildPayment({status: 'failed', failureReason: 'voided'}));

  await screen.findByText('Payment failed');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Payment failed\sThe bank didn’t confirm/),
    {queue: true},
  );
});

it('asks for the notification permission after a booking', async () => {
  fakeApi.onGet('/payments/payment-1').reply(200, buildPayment({status: 'captured'}));
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());

  const {notifications} = await renderApp('Payment', {paymentId: 'payment-1'});

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('reloads the page after a load error', async () => {
  const PaymentPage = await openPaymentPage();
  await act(() => PaymentPage.mock.lastCall[0].onError());
  PaymentPage.mockClear();

  await userEvent.press(screen.getByRole('button', {name: 'Reload'}));

  expect(PaymentPage).toHaveBeenCalled();
});

it('opens no page for an attempt that resumes after its hold', async () => {
  const PaymentPage = await renderPayment(buildPayment(), buildHold({holdExpiresAt: CURRENT_TIME}));

  await screen.findByText('Confirming your payment');
  expect(PaymentPage).not.toHaveBeenCalled();
});

it('retries a failed payment with the same method', async () => {
  await renderPayment(buildPayment({status: 'failed', method: 'card'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(getRequestBodies('post', '/payments')).toEqual([{bookingId: 'booking-1', method: 'card'}]);
});

it('replaces Retry with Book again after the hold', async () => {
  await renderPayment(buildPayment({status: 'failed'}), buildHold({holdExpiresAt: CURRENT_TIME}));

  expect(await screen.findByRole('button', {name: 'Book again'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

it.each([
  ['late_capture', /after your hold ended/],
  ['duplicate_capture', /paid twice/],
])('reports a %s as a refund', async (reason, expectedText) => {
  await renderPayment(buildPayment({status: 'captured', refund: {status: 'queued', reason}}));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
