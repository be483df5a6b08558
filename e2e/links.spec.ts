import {getTicketQrCode} from './support/checkout';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {
  createBooking,
  createCoach,
  createSession,
  createUser,
  getLatestCode,
} from './support/server';

test('a link to a ticket survives a sign-in on the way', async ({api, page}) => {
  const user = await createUser(api);
  const booking = await createBooking(api, user.token, (await createSession(api)).id);
  await openApp(page, `/tickets/${booking.id}`);

  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByLabel('Mobile number').fill(user.phone);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getLatestCode(api));

  await expect(getTicketQrCode(page)).toBeVisible();
});

test('Back from a linked coach leads to Home', async ({api, page}) => {
  const coach = await createCoach(api);
  await openApp(page, `/coaches/${coach.id}`);
  await expect(page.getByRole('heading', {name: 'Coach Dalal'})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();
});
