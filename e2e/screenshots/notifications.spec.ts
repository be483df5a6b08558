import {expect, test} from '../support/fixtures';
import {disconnectNetwork, openApp} from '../support/phone';
import {setPermissions} from '../support/reminders';
import {advanceClock, createBooking, createSession, createUser} from '../support/server';

test('inbox and reminder settings', async ({api, apiUrl, language, page, saveScreenshot, t}) => {
  const {token} = await createUser(api, {language});
  await setPermissions(page, {allowsNotifications: false, allowsExactAlarms: false});
  await openApp(page, '/inbox', token);
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await saveScreenshot('notifications/empty');

  const longTitle = {titleEn: 'Desert camp '.repeat(10), titleAr: 'مخيم الشتاء '.repeat(10)};
  for (const activity of [longTitle, {}]) {
    await createBooking(api, token, (await createSession(api, {activity, startsInMinutes: 50})).id);
    await advanceClock(api, 1);
  }
  await expect(page.getByText(t('notifications.unreadCount', {unreadCount: 2}))).toBeVisible();
  await saveScreenshot('notifications/inbox');

  await page.getByRole('button', {name: t('common.back')}).click();
  await saveScreenshot('notifications/home');

  await page.getByRole('tab', {name: t('tabs.bookings')}).click();
  await saveScreenshot('notifications/reminders-off');

  await page.getByRole('button', {name: t('notifications.banner.off.action')}).click();
  const dismissButtons = page.getByRole('button', {name: 'Dismiss notification'});
  await dismissButtons.nth(1).click();
  await dismissButtons.click();
  await saveScreenshot('notifications/reminders-inexact');

  await page.getByRole('tab', {name: t('tabs.profile')}).click();
  await saveScreenshot('notifications/settings');

  await page.getByRole('button', {name: t('profile.leadTime.title')}).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await saveScreenshot('notifications/lead-time');

  await openApp(page, '/inbox');
  await page.getByRole('button', {name: t('notifications.markAllRead')}).click();
  await expect(page.getByText(t('notifications.new'), {exact: true})).toHaveCount(0);
  await disconnectNetwork(page, apiUrl);
  await saveScreenshot('notifications/read-offline');
});
