import {expect, test} from '../support/fixtures';
import {openApp} from '../support/phone';
import {createUser} from '../support/server';

test('profile of a guest', async ({page, saveScreenshot, t}) => {
  await openApp(page, '/profile');

  await expect(page.getByText(t('profile.guest.title'))).toBeVisible();
  await saveScreenshot('profile/guest');
});

test('profile and its sheets', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  await openApp(page, '/profile', token);
  await expect(page.getByText('Noura')).toBeVisible();
  await saveScreenshot('profile/signed-in');
  await page.getByRole('button', {name: t('account.deletion.title')}).scrollIntoViewIfNeeded();
  await saveScreenshot('profile/help');

  const rowLabelBySheet = {
    language: t('profile.language.title'),
    theme: t('profile.theme.title'),
    'sign-out': t('profile.signOut.action'),
  };
  for (const [sheetName, rowLabel] of Object.entries(rowLabelBySheet)) {
    await page.getByRole('button', {name: rowLabel}).click();
    await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
    await saveScreenshot(`profile/${sheetName}-sheet`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
