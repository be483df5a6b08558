import {expect, test} from '../support/fixtures';
import {disconnectNetwork, openApp} from '../support/phone';
import {getLatestCode} from '../support/server';

test('welcome to sign-up', async ({api, page, saveScreenshot, t}) => {
  await openApp(page);
  await expect(page.getByText(t('auth.welcome.tagline'))).toBeVisible();
  await saveScreenshot('auth/welcome');

  await page.getByRole('button', {name: t('auth.phone.continue')}).click();
  await page.getByLabel(t('auth.phone.label')).fill('2245');
  await page.getByRole('button', {name: t('auth.signIn.submit')}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('auth/phone-error');

  await page.getByLabel(t('auth.phone.label')).fill('5512 3456');
  await page.getByRole('button', {name: t('auth.signIn.submit')}).click();
  await page.getByLabel(t('auth.code.label')).fill('4829');
  await saveScreenshot('auth/code');

  await page.getByLabel(t('auth.code.label')).fill('482900');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('auth/code-error');

  await page.getByLabel(t('auth.code.label')).fill(await getLatestCode(api));
  await page.getByRole('radio', {name: t('genders.female')}).click();
  await saveScreenshot('auth/sign-up');

  await page.getByRole('button', {name: t('auth.signUp.submit')}).click();
  await saveScreenshot('auth/sign-up-errors');
});

test('e-mail sign-in offline', async ({apiUrl, page, saveScreenshot, t}) => {
  await openApp(page);
  await page.getByRole('button', {name: t('auth.email.continue')}).click();
  await page.getByLabel(t('auth.email.label'), {exact: true}).fill('noura@example.com');
  await disconnectNetwork(page, apiUrl);
  await page.keyboard.press('Enter');

  await expect(page.getByText(t('offline.title'))).toBeVisible();
  await saveScreenshot('auth/email-offline');
});
