import {
  completeGatewayPage,
  getGatewayButton,
  getTicketQrCode,
  payAtCheckout,
} from './support/checkout';
import {expect, test} from './support/fixtures';
import {disconnectNetwork, openApp, waitUntilCached} from './support/phone';
import {createSession, createUser} from './support/server';

test.beforeEach(async ({api, page}) => {
  const {token} = await createUser(api);
  const session = await createSession(api);
  await openApp(page, `/checkout/${session.id}`, token);
});

test('a declined card payment can be completed with KNET', async ({page}) => {
  await payAtCheckout(page, 'Card', 'declined');

  await page.getByRole('button', {name: 'Pay with KNET instead'}).click();
  await completeGatewayPage(page);

  await expect(page.getByRole('heading', {name: 'You’re booked!'})).toBeVisible();
});

test('Back from the ticket skips checkout and payment', async ({page}) => {
  await payAtCheckout(page);
  await page.getByRole('button', {name: 'Show ticket'}).click();
  await expect(getTicketQrCode(page)).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page).toHaveURL('/discover');
});

test('a payment in progress resumes after a restart', async ({page}) => {
  await page.getByRole('button', {name: 'Pay KWD 5.000'}).click();
  await expect(getGatewayButton(page, 'captured')).toBeVisible();

  await openApp(page);

  await expect(getGatewayButton(page, 'captured')).toBeVisible();
});

test('an abandoned payment can be completed from My bookings', async ({page}) => {
  await page.getByRole('button', {name: 'Pay KWD 5.000'}).click();
  await expect(getGatewayButton(page, 'captured')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Leave', exact: true}).click();
  await expect(page).toHaveURL('/discover');

  await openApp(page, '/bookings');
  await page.getByRole('button', {name: 'Pay KWD 5.000'}).click();
  await page.getByRole('button', {name: 'Continue to payment'}).click();
  await completeGatewayPage(page);

  await expect(page.getByRole('heading', {name: 'You’re booked!'})).toBeVisible();
});

test('Back from the ticket of a hold paid there leaves the ticket', async ({page}) => {
  const bookingResponse = page.waitForResponse(response => response.status() === 201);
  await payAtCheckout(page, 'Card', 'declined');
  await expect(page.getByRole('heading', {name: 'Payment failed'})).toBeVisible();
  await openApp(page, `/tickets/${(await (await bookingResponse).json()).id}`);
  await page.getByRole('button', {name: 'Pay KWD 5.000'}).click();
  await page.getByRole('button', {name: 'Continue to payment'}).click();
  await completeGatewayPage(page);
  await page.getByRole('button', {name: 'Show ticket'}).click();
  await expect(getTicketQrCode(page)).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page).toHaveURL('/discover');
});

test('a ticket that was never opened works offline after a restart', async ({apiUrl, page}) => {
  const bookingResponse = page.waitForResponse(response => response.status() === 201);
  await payAtCheckout(page);
  const booking = await (await bookingResponse).json();
  await waitUntilCached(page, 'qrPayload');

  await disconnectNetwork(page, apiUrl);
  await openApp(page, `/tickets/${booking.id}`);

  await expect(getTicketQrCode(page)).toBeVisible();
});
