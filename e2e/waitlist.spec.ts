import {getTicketQrCode, payAtCheckout} from './support/checkout';
import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {createStaffUser, createUser} from './support/server';
import {openSheet} from './support/sheets';
import {createFullSession, createWaitingUser, expireOffer} from './support/waitlist';

test('a user joins the waitlist of a full session', async ({api, page}) => {
  const {session} = await createFullSession(api);
  await createWaitingUser(api, session.id, 'Hessa');
  await openApp(page, `/activities/${session.activityId}`, (await createUser(api)).token);

  await openSheet(page, 'Join waitlist');
  await pressButton(page, 'Add a place');
  await pressButton(page, 'Add me to the list');
  await pressButton(page, 'No. 2 in line');

  await expect(page.getByRole('heading', {name: 'My bookings'})).toBeVisible();
  await expect(page.getByRole('button', {name: /Padel social night.*2\splaces/})).toBeVisible();
});

test('a cancellation shows an offer in My bookings', async ({api, page}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const {token} = await createWaitingUser(api, session.id);
  await openApp(page, '/bookings', token);
  await expect(page.getByText('No. 1 in line')).toBeVisible();

  await cancelBooking();

  await expect(page.getByText(/^2 places are reserved until/)).toBeVisible();
});

test('an offer in the inbox opens its checkout', async ({api, page}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const {token} = await createWaitingUser(api, session.id);
  await cancelBooking();
  await openApp(page, '/inbox', token);

  await pressButton(page, /Padel social night.*New$/);

  await expect(page.getByRole('button', {name: 'Pay KWD 10.000'})).toBeEnabled();
});

test('the notification of a lapsed offer says so and opens the activity', async ({api, page}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const {token} = await createWaitingUser(api, session.id);
  await createWaitingUser(api, session.id, 'Hessa');
  await openApp(page, '/bookings', token);
  await expect(page.getByText('No. 1 in line')).toBeVisible();
  await cancelBooking();
  const offerText = await page.getByTestId('notification').textContent();
  await expireOffer(api, token);

  await page.getByTestId('notification').filter({hasText: offerText!}).click();

  await expect(page.getByText('This offer has ended. Choose a session')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Join waitlist'})).toBeEnabled();
});

test('paying for an offer gives a ticket for its places', async ({api, page}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const {token} = await createWaitingUser(api, session.id);
  await cancelBooking();
  await openApp(page, '/bookings', token);

  await pressButton(page, 'Book now');
  await payAtCheckout(page);
  await pressButton(page, 'Show ticket');

  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(page.getByText('2 people')).toBeVisible();
});

test('a lapsed offer passes to the next in line', async ({api, page}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const firstUser = await createWaitingUser(api, session.id, 'Hessa');
  const secondUser = await createWaitingUser(api, session.id);
  await cancelBooking();
  await openApp(page, '/bookings', secondUser.token);
  await expect(page.getByText('No. 1 in line')).toBeVisible();

  await expireOffer(api, firstUser.token);

  await expect(page.getByRole('button', {name: 'Book now'})).toBeEnabled();
});

test('the staff roster shows who joins the waitlist', async ({api, page}) => {
  const {session} = await createFullSession(api);
  await openApp(page, `/staff/sessions/${session.id}/roster`, (await createStaffUser(api)).token);
  await expect(page.getByText('Dana')).toBeVisible();

  await createWaitingUser(api, session.id, 'Hessa');

  await expect(page.getByRole('list', {name: 'Waitlist'})).toContainText(
    /Hessa\s*No. 1 in line\s· 2\splaces/,
  );
});
