import {test} from '../support/fixtures';
import {openApp, openLink, simulateKeyboard} from '../support/phone';
import {createTournament} from '../support/registration';
import {createStaffUser} from '../support/server';

test.beforeEach(({page}) => simulateKeyboard(page));

test('sign-in with the keyboard', async ({page, saveScreenshot, t}) => {
  await openApp(page);
  await page.getByRole('button', {name: t('auth.phone.continue')}).click();
  await page.getByRole('textbox').fill('5512 3456');
  await saveScreenshot('keyboard/sign-in');

  await page.keyboard.press('Enter');
  await page.getByLabel(t('auth.code.label')).fill('482');
  await saveScreenshot('keyboard/code');
});

test('forms with the keyboard', async ({api, page, saveScreenshot, t}) => {
  const {activityId} = await createTournament(api);
  await openApp(page, `/activities/${activityId}`, (await createStaffUser(api)).token);
  await page.getByRole('button', {name: t('tournaments.registerAs.team')}).click();
  await page.getByRole('textbox').click();
  await saveScreenshot('keyboard/registration');

  await page.getByRole('heading').first().click();
  await openLink(page, '/staff/coach-editor');
  await page.locator('textarea').last().click();
  await saveScreenshot('keyboard/editor');
});
