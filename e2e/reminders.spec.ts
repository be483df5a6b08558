import {expect, test} from './support/fixtures';
import {openApp, waitUntilCached} from './support/phone';
import {createRemindedUser, setPermissions} from './support/reminders';
import {advanceClock} from './support/server';

test('a reminder is shown once, an hour before the start', async ({api, page}) => {
  const {token, booking} = await createRemindedUser(api, 120);
  const notifications = page.getByTestId('notification');
  await openApp(page, '/', token);
  await waitUntilCached(page, `/tickets/${booking.id}`);
  await advanceClock(api, 57);
  await expect(notifications).toHaveCount(0);

  await advanceClock(api, 4);

  await expect(page.getByRole('button', {name: 'Notifications, 1 unread'})).toBeVisible();
  await expect(notifications).toHaveText([/Padel social night/]);
});

test('a restart does not repeat a reminder', async ({api, page}) => {
  const {token} = await createRemindedUser(api, 45);
  await openApp(page, '/bookings', token);
  await expect(page.getByTestId('notification')).toHaveCount(1);

  await page.reload();

  await expect(page.getByRole('button', {name: 'Show ticket'})).toBeVisible();
  await expect(page.getByTestId('notification')).toHaveCount(1);
});

test('a press on a reminder opens the ticket', async ({api, page}) => {
  const {token, booking} = await createRemindedUser(api, 45);
  await openApp(page, '/', token);

  await page.getByRole('button', {name: 'Your session is coming up'}).click();

  await expect(page).toHaveURL(`/tickets/${booking.id}`);
  await expect(page.getByText(booking.ticket.code.slice(0, 4))).toBeVisible();
});

test('going back from a notification returns to the inbox', async ({api, page}) => {
  const {token} = await createRemindedUser(api, 45);
  await advanceClock(api, 1);
  await setPermissions(page, {allowsNotifications: false});
  await openApp(page, '/inbox', token);
  await page.getByRole('button', {name: 'Your session is coming up'}).click();
  await expect(page).toHaveURL(/tickets/);

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page).toHaveURL('/inbox');
});

for (const [permission, message, action] of [
  ['allowsNotifications', 'Reminders are off', 'Open settings'],
  ['allowsExactAlarms', 'Reminders may arrive late', 'Allow alarms'],
]) {
  test(`"${message}" clears on return from the settings`, async ({api, page}) => {
    const {token} = await createRemindedUser(api, 120);
    await setPermissions(page, {[permission]: false});
    await openApp(page, '/bookings', token);
    await expect(page.getByText(message)).toBeVisible();

    await page.getByRole('button', {name: action}).click();

    await expect(page.getByText(message)).toBeHidden();
  });
}
