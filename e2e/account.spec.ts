import {fillField, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp, waitUntilCached} from './support/phone';
import {
  advanceClock,
  buildHeaders,
  createBooking,
  createSession,
  createUser,
  getLatestCode,
} from './support/server';
import {openSheet} from './support/sheets';

let user;

test.beforeEach(async ({api}) => {
  user = await createUser(api);
});

async function verifyContact(page, api) {
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', {name: 'Enter your code'})).toBeVisible();
  await fillField(page, '6-digit code', await getLatestCode(api));
}

async function changePhone(page, api, phone) {
  await pressButton(page, /^Phone/);
  await fillField(page, 'Mobile number', phone);
  await verifyContact(page, api);
}

async function changeEmail(page, api, email) {
  await pressButton(page, /^E-mail/);
  await fillField(page, 'E-mail address', email);
  await verifyContact(page, api);
  await expect(page.getByRole('button', {name: /^E-mail/})).toContainText(email);
}

test('a new name appears on the profile', async ({page}) => {
  await openApp(page, '/profile', user.token);

  await pressButton(page, 'Personal details');
  await fillField(page, 'Name', 'Noura Salem');
  await pressButton(page, 'Save');

  await expect(page.getByText('Noura Salem').filter({visible: true}).last()).toBeVisible();
});

test('the theme persists across a restart', async ({page}) => {
  await openApp(page, '/profile', user.token);
  await pressButton(page, /^Theme/);
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openApp(page, '/profile');

  await expect(page.getByRole('button', {name: 'Theme'})).toContainText('Dark');
});

test('a code sent to a new number changes the phone', async ({api, page}) => {
  await openApp(page, '/profile', user.token);

  await changePhone(page, api, '٦٦٠١ ٩٩٨٨');

  await expect(page.getByRole('button', {name: /^Phone/})).toContainText(/6601\s9988/);
});

test('a changed e-mail address signs in to the same account', async ({api, page}) => {
  await openApp(page, '/profile', user.token);
  await changeEmail(page, api, 'old@example.com');

  await changeEmail(page, api, 'new@example.com');

  await openSheet(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  // One address gets one code a minute.
  await advanceClock(api, 2);
  await pressButton(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', 'new@example.com');
  await verifyContact(page, api);
  await expect(page.getByText(/^Good .*Noura/)).toBeVisible();
});

test('the number of another account is refused', async ({api, page}) => {
  const otherUser = await createUser(api);
  await openApp(page, '/profile', user.token);

  await changePhone(page, api, otherUser.phone);

  await expect(page.getByText('Another account uses this number')).toBeVisible();
});

test('deletion previews the refund and leaves no account data on the phone', async ({
  api,
  page,
}) => {
  await createBooking(api, user.token, (await createSession(api)).id);
  await openApp(page, '/profile', user.token);
  await waitUntilCached(page, 'Noura');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('5.000');
  await pressButton(page, 'Yes, delete for good');

  await expect(page.getByRole('button', {name: 'Continue with phone'})).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Noura');
  expect((await api.get('/me', {headers: buildHeaders(user.token)})).status()).toBe(401);
});
