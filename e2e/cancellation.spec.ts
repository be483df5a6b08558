import {getTicketQrCode} from './support/checkout';
import {expect, test} from './support/fixtures';
import {createOwnership} from './support/packages';
import {openApp} from './support/phone';
import {
  advanceClock,
  createBooking,
  createHold,
  createSession,
  createStaffUser,
  createUser,
} from './support/server';

test('a booking 48 hours ahead is cancelled and refunded', async ({api, page}) => {
  const {token} = await createUser(api);
  const session = await createSession(api, {startsInMinutes: 48 * 60});
  const booking = await createBooking(api, token, session.id);
  await openApp(page, `/tickets/${booking.id}`, token);

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toContainText(/To your KNET card\s*KWD\s5\.000/);
  await page.getByRole('button', {name: 'Yes, cancel it'}).click();
  await expect(getTicketQrCode(page)).toBeHidden();
  await advanceClock(api, 1);

  await expect(page.getByText('KWD 5.000 was refunded')).toBeVisible();
});

test('a booking 10 hours ahead cannot be cancelled', async ({api, page}) => {
  const {token} = await createUser(api);
  const session = await createSession(api, {startsInMinutes: 10 * 60});
  const booking = await createBooking(api, token, session.id);

  await openApp(page, `/tickets/${booking.id}`, token);

  await expect(page.getByRole('button', {name: 'Cancellation closed'})).toBeDisabled();
  await expect(page.getByText('until 24 hours before the start')).toBeVisible();
});

test('cancelling restores the credits in Packages', async ({api, page}) => {
  const {id: userId, token} = await createUser(api);
  await createOwnership(api, userId);
  await createHold(api, token, (await createSession(api)).id, 2);
  const packageCard = page.getByRole('group', {name: 'Sports 5-pack'});
  await openApp(page, '/packages', token);
  await expect(packageCard).toContainText(/3\s*of 5 credits left/);
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await page.getByRole('button', {name: 'Show ticket'}).click();

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toContainText(/To Sports 5-pack\s*2\scredits/);
  await page.getByRole('button', {name: 'Yes, cancel it'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('tab', {name: 'Packages'}).click();

  await expect(packageCard).toContainText(/5\s*of 5 credits left/);
});

test('a session that staff cancel is refunded in the Cancelled tab', async ({api, page}) => {
  const {token} = await createUser(api);
  const staffUser = await createStaffUser(api);
  const session = await createSession(api);
  await createBooking(api, token, session.id);

  await openApp(page, `/staff/sessions/${session.id}`, staffUser.token);
  await page.getByRole('button', {name: 'Cancel session'}).click();
  await page.getByRole('button', {name: 'Yes, cancel session'}).click();
  await expect(page.getByText('This session is cancelled.')).toBeVisible();
  await advanceClock(api, 1);

  await openApp(page, '/bookings', token);
  await page.getByRole('tab', {name: 'Cancelled'}).click();
  await expect(page.getByRole('button', {name: /Session cancelled/})).toContainText(
    'KWD 5.000 was refunded',
  );
});
