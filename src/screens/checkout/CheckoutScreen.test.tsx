import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildActivity, buildBooking, buildRefusal, buildSession} from '../../testing/builders';
import {fakeApi, getRequestBodies, receiveLiveMessage} from '../../testing/fakeNetwork';
import {buildHold, buildPayment, buildQuote} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

function renderCheckout(quote = buildQuote(), qty = quote.qty) {
  fakeApi.onGet('/quote').reply(200, quote);
  return renderApp('Checkout', {sessionId: 'session-1', qty});
}

function findPayButton() {
  return screen.findByRole('button', {name: /^Pay KWD/});
}

/** Presses Pay and waits until the request has failed and Pay is enabled again. */
async function submitFailingCheckout() {
  await userEvent.press(await findPayButton());
  await screen.findByRole('alert');
  await act(() => onlineManager.setOnline(true));
}

function getIdempotencyKeys(url) {
  return fakeApi.history.post
    .filter(request => request.url === url)
    .map(request => request.headers['Idempotency-Key']);
}

it('sends the quoted total and the chosen method', async () => {
  fakeApi.onPost('/bookings').reply(201, buildHold());
  fakeApi.onPost('/payments').reply(201, buildPayment());
  await renderCheckout();

  await userEvent.press(await screen.findByRole('radio', {name: 'Card'}));
  await userEvent.press(await findPayButton());

  await screen.findByText('Secure payment');
  expect(getRequestBodies('post', '/bookings')).toEqual([
    {sessionId: 'session-1', qty: 1, expectedTotalFils: 5000},
  ]);
  expect(getRequestBodies('post', '/payments')).toEqual([{bookingId: 'booking-1', method: 'card'}]);
});

it('sends one request when Pay is pressed repeatedly', async () => {
  fakeApi.onPost('/bookings').reply(() => new Promise(() => {}));
  await renderCheckout();
  const payButton = await findPayButton();

  await fireEvent.press(payButton);
  await fireEvent.press(payButton);
  await fireEvent.press(payButton);
  await fireEvent.press(payButton);

  expect(getRequestBodies('post', '/bookings')).toHaveLength(1);
});

it.each(['/bookings', '/payments'])('repeats the key of %s after a timeout', async url => {
  fakeApi.onPost('/bookings').reply(201, buildHold());
  fakeApi.onPost('/payments').timeout();
  await renderCheckout();
  await submitFailingCheckout();

  await submitFailingCheckout();

  const keys = getIdempotencyKeys(url);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('repeats the key after the service was unavailable', async () => {
  fakeApi.onPost('/bookings').reply(503, buildRefusal('service_unavailable'));
  await renderCheckout();
  await submitFailingCheckout();

  await submitFailingCheckout();

  const keys = getIdempotencyKeys('/bookings');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('sends a new key after a refusal', async () => {
  fakeApi.onPost('/bookings').reply(409, buildRefusal('price_changed'));
  await renderCheckout();
  await submitFailingCheckout();

  await submitFailingCheckout();

  expect(new Set(getIdempotencyKeys('/bookings')).size).toBe(2);
});

it('sends a new key when the input changes after a timeout', async () => {
  fakeApi.onPost('/bookings').timeout();
  await renderCheckout();
  await submitFailingCheckout();

  await userEvent.press(screen.getByRole('radio', {name: 'Card'}));
  await submitFailingCheckout();

  expect(new Set(getIdempotencyKeys('/bookings')).size).toBe(2);
});

it('keeps the previous quote and disables Pay while a new quantity loads', async () => {
  await renderCheckout();
  await findPayButton();
  fakeApi.onGet('/quote').reply(() => new Promise(() => {}));

  await userEvent.press(screen.getByRole('button', {name: 'Add a place'}));

  expect(screen.getByText('1 × KWD 5.000')).toBeOnTheScreen();
  expect(await findPayButton()).toBeDisabled();
});

it('shows the new total after price_changed', async () => {
  fakeApi.onPost('/bookings').reply(409, buildRefusal('price_changed'));
  await renderCheckout();
  await findPayButton();
  fakeApi.onGet('/quote').reply(200, buildQuote({totalFils: 6000}));

  await submitFailingCheckout();

  expect(screen.getByRole('alert')).toHaveTextContent(/The price has changed/);
  expect(screen.getByRole('button', {name: 'Pay KWD 6.000'})).toBeEnabled();
});

it('disables Pay when a live update fills the session', async () => {
  await renderCheckout();
  await findPayButton();
  const session = buildSession({spotsLeft: 0});
  fakeApi
    .onGet('/quote')
    .reply(200, buildQuote({session, refusal: buildRefusal('session_full', {count: 0})}));

  await receiveLiveMessage({type: 'availability', sessions: [session]});

  expect(await screen.findByText('This session is full.')).toBeOnTheScreen();
  expect(await findPayButton()).toBeDisabled();
});

it('says that the audience rule covers companions', async () => {
  await renderCheckout(buildQuote({qty: 2, activity: buildActivity({audience: 'women'})}));

  expect(await screen.findByText(/includes your companions/)).toBeOnTheScreen();
});

it.each([NaN, 0, 1.5, 11])('quotes one place for a link with qty %d', async qty => {
  await renderCheckout(buildQuote(), qty);

  await findPayButton();
  expect(fakeApi.history.get.find(({url}) => url === '/quote').params.qty).toBe(1);
});

it('confirms a zero total without a payment', async () => {
  fakeApi.onPost('/bookings').reply(201, buildBooking({amountFils: 0}));
  await renderCheckout(buildQuote({totalFils: 0}));

  await userEvent.press(await screen.findByRole('button', {name: 'Confirm booking'}));

  expect(await screen.findByRole('button', {name: 'Show ticket'})).toBeOnTheScreen();
  expect(getRequestBodies('post', '/payments')).toEqual([]);
});
