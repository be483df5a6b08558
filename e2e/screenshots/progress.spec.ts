import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, stallRequests} from '../support/phone';
import {createUser, DEMO_PHONES, getToken} from '../support/server';

test.describe('with history', () => {
  test.use({demoData: true});

  test('progress', async ({api, apiUrl, page, saveScreenshot, t}) => {
    await openApp(page, '/progress', await getToken(api, DEMO_PHONES.noura));
    await expect(page.getByText(t('progress.byMonth'))).toBeVisible();
    await saveScreenshot('progress/tab');

    await disconnectNetwork(page, apiUrl);
    await saveScreenshot('progress/offline');
  });
});

test('progress states', async ({api, apiUrl, page, saveScreenshot, t}) => {
  await openApp(page, '/progress');
  await expect(page.getByText(t('progress.guest'))).toBeVisible();
  await saveScreenshot('progress/guest');

  await stallRequests(page, `${apiUrl}/progress`);
  await openApp(page, '/progress', (await createUser(api)).token);
  await expect(page.getByRole('heading', {name: t('tabs.progress')})).toBeVisible();
  await saveScreenshot('progress/loading');

  await failRequests(page, `${apiUrl}/progress`);
  await page.reload();
  const retryButton = page.getByRole('button', {name: t('common.retry')});
  await expect(retryButton).toBeVisible();
  await saveScreenshot('progress/error');

  await page.unrouteAll();
  await retryButton.click();
  await expect(page.getByText(t('progress.empty.title'))).toBeVisible();
  await saveScreenshot('progress/empty');
});
