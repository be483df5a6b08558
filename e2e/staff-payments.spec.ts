import type {Page} from '@playwright/test';

import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {buildHeaders, createSession, createStaffUser, createUser, readJson} from './support/server';
import {
  allowRefund,
  createMismatchedPayment,
  createPayment,
  createUnfinishedRefund,
} from './support/staffSales';

let customerToken;
let sessionId;
let staffToken;

test.beforeEach(async ({api}) => {
  customerToken = (await createUser(api)).token;
  sessionId = (await createSession(api)).id;
  staffToken = (await createStaffUser(api)).token;
});

async function confirmOperation(page: Page, buttonName: string, confirmationName: string) {
  await pressButton(page, buttonName);
  await pressButton(page, confirmationName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

function getCustomerBooking(api, {bookingId}) {
  return readJson(api.get(`/bookings/${bookingId}`, {headers: buildHeaders(customerToken)}));
}

test('refunding a payment returns the money and ends its booking', async ({api, page}) => {
  const payment = await createPayment(api, customerToken, sessionId);
  await openApp(page, `/staff/payments/${payment.id}`, staffToken);

  await confirmOperation(page, 'Refund payment', 'Yes, refund');

  await expect(page.getByText('Returned to the customer')).toBeVisible();
  expect(await getCustomerBooking(api, payment)).toMatchObject({status: 'refunded', ticket: null});
});

test('verifying a payment that the bank shows as unpaid keeps its booking', async ({api, page}) => {
  const payment = await createMismatchedPayment(api, customerToken, sessionId);
  await openApp(page, '/staff/attention', staffToken);
  await pressButton(page, /Bank shows unpaid/);

  await confirmOperation(page, 'Mark as received', 'Yes, we received it');

  await expect(page.getByRole('button', {name: 'Refund payment'})).toBeVisible();
  expect(await getCustomerBooking(api, payment)).toMatchObject({status: 'confirmed'});
});

test('voiding a payment that the bank shows as unpaid cancels its booking', async ({api, page}) => {
  const payment = await createMismatchedPayment(api, customerToken, sessionId);
  await openApp(page, `/staff/payments/${payment.id}`, staffToken);

  await confirmOperation(page, 'Mark as never paid', 'It was never paid');

  await expect(page.getByText('Staff recorded that this money never arrived.')).toBeVisible();
  expect(await getCustomerBooking(api, payment)).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'payment_voided',
  });
});

test('retrying a failed refund returns the money', async ({api, page}) => {
  const payment = await createUnfinishedRefund(api, customerToken, sessionId, 'failed');
  await allowRefund(api, payment.pageUrl);
  await openApp(page, `/staff/payments/${payment.id}`, staffToken);

  await confirmOperation(page, 'Send refund again', 'Yes, send again');

  await expect(page.getByText('Returned to the customer')).toBeVisible();
  expect(await getCustomerBooking(api, payment)).toMatchObject({status: 'refunded'});
});

test('an unknown refund can be retried once it is marked as not refunded', async ({api, page}) => {
  const payment = await createUnfinishedRefund(api, customerToken, sessionId, 'timeout');
  await openApp(page, `/staff/payments/${payment.id}`, staffToken);

  await confirmOperation(page, 'Mark as not refunded', 'It was not refunded');

  await expect(page.getByRole('button', {name: 'Send refund again'})).toBeVisible();
});
