import type {Page} from '@playwright/test';

import {getTicketQrCode, payAtCheckout} from './support/checkout';
import {expect, test} from './support/fixtures';
import {disconnectNetwork, openApp, reconnectNetwork, waitUntilCached} from './support/phone';
import {
  advanceClock,
  createBooking,
  createSession,
  createUser,
  getLatestCode,
} from './support/server';

function getActivityCard(page: Page, title = 'Padel social night') {
  // An activity on this weekend has a card in two sections.
  return page.getByRole('button', {name: title}).first();
}

function getBookButton(page: Page) {
  return page.getByRole('button', {name: 'Book', exact: true});
}

async function openCheckout(page: Page) {
  await getActivityCard(page).click();
  await getBookButton(page).click();
}

test('a new user goes from Welcome to a paid ticket', async ({api, page}) => {
  await createSession(api);
  await openApp(page);

  await page.getByRole('button', {name: 'Continue with phone'}).click();
  await page.getByLabel('Mobile number').fill('٥٥١٢ ٣٤٥٦');
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByText('+965 5512 3456')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getLatestCode(api));
  await page.getByLabel('Name').fill('Dana');
  await page.getByRole('radio', {name: 'Female'}).click();
  await page.getByLabel('Day').click();
  await page.keyboard.type('01021996');
  await page.getByRole('button', {name: 'Create account'}).click();
  await openCheckout(page);
  await payAtCheckout(page, 'KNET', 'captured');
  await page.getByRole('button', {name: 'Show ticket'}).click();

  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(page.getByText('Dana').last()).toBeVisible();
});

test('a man sees the women-only badge and cannot book', async ({api, page}) => {
  await createSession(api, {activity: {audience: 'women'}});
  const {token} = await createUser(api, {name: 'Yousef', gender: 'male'});
  await openApp(page, '/', token);

  await getActivityCard(page).click();

  await expect(page.getByText('This event is for women only')).toBeVisible();
  await expect(page.getByText('Women only', {exact: true}).last()).toBeVisible();
  await expect(getBookButton(page)).toBeDisabled();
});

test('a KNET payment confirms the booking and takes one spot', async ({api, page}) => {
  await createSession(api, {session: {capacity: 2}});
  await openApp(page, '/', (await createUser(api)).token);

  await openCheckout(page);
  await payAtCheckout(page, 'KNET', 'captured');
  await page.getByRole('button', {name: 'Show ticket'}).click();

  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(page.getByText('Confirmed', {exact: true}).last()).toBeVisible();
  await page.goto('/discover');
  await expect(getActivityCard(page)).toContainText('1 spot left');
});

test('a failed card payment offers Retry until the place is released', async ({api, page}) => {
  const {activityId} = await createSession(api, {session: {capacity: 2}});
  const getSpotsLeft = async () =>
    (await (await api.get(`/activities/${activityId}`)).json()).sessions[0].spotsLeft;
  await openApp(page, '/', (await createUser(api)).token);

  await openCheckout(page);
  await payAtCheckout(page, 'Card', 'declined');

  await expect(page.getByRole('button', {name: 'Retry'})).toBeEnabled();
  expect(await getSpotsLeft()).toBe(1);

  await advanceClock(api, 10);

  await expect(page.getByRole('button', {name: 'Retry'})).toBeHidden();
  expect(await getSpotsLeft()).toBe(2);
});

test('a third user sees Full and cannot book a session of two', async ({api, page}) => {
  const session = await createSession(api, {session: {capacity: 2}});
  await createBooking(api, (await createUser(api)).token, session.id);
  await createBooking(api, (await createUser(api)).token, session.id);
  await openApp(page, '/', (await createUser(api)).token);

  await getActivityCard(page).click();

  await expect(page.getByRole('radio', {name: 'Full'})).toBeVisible();
  await expect(getBookButton(page)).toBeDisabled();
});

test('switching to Arabic mirrors the layout and shows Arabic titles', async ({api, page}) => {
  await createSession(api);
  await openApp(page, '/profile', (await createUser(api)).token);

  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'العربية'}).click();

  await expect(getActivityCard(page, 'أمسية بادل')).toBeVisible();
  const firstTab = await page.getByRole('tab', {name: 'اكتشف'}).boundingBox();
  const lastTab = await page.getByRole('tab', {name: 'حسابي'}).boundingBox();
  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});

test('the user stays signed in from English to Arabic and back', async ({api, page}) => {
  await openApp(page, '/profile', (await createUser(api)).token);
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'العربية'}).click();
  await page.getByRole('tab', {name: 'حسابي'}).click();

  await page.getByRole('button', {name: 'اللغة'}).click();
  await page.getByRole('radio', {name: 'English'}).click();

  await expect(page.getByText(/^Good \w+, .?Noura/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
});

test('the saved list shows under the Offline banner after a restart', async ({
  api,
  apiUrl,
  page,
}) => {
  const session = await createSession(api);
  await openApp(page, '/discover');
  await waitUntilCached(page, session.id);

  await disconnectNetwork(page, apiUrl);
  await page.reload();

  await expect(page.getByText('Booking is paused.')).toBeVisible();
  await expect(getActivityCard(page)).toBeVisible();
});

test('Home loads by itself when the network returns', async ({api, apiUrl, page}) => {
  await createSession(api);
  await disconnectNetwork(page, apiUrl);
  await openApp(page, '/discover');
  await expect(page.getByText('You’re offline')).toBeVisible();

  await reconnectNetwork(page, apiUrl);

  await expect(getActivityCard(page)).toBeVisible();
});

test('a ticket opens offline after a restart', async ({api, apiUrl, page}) => {
  const {token} = await createUser(api);
  const booking = await createBooking(api, token, (await createSession(api)).id);
  await openApp(page, '/', token);
  await waitUntilCached(page, booking.ticket.qrPayload);

  await disconnectNetwork(page, apiUrl);
  await page.reload();
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await page.getByRole('button', {name: 'Show ticket'}).click();

  await expect(getTicketQrCode(page)).toBeVisible();
});
