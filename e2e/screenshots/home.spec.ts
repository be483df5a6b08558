import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, stallRequests} from '../support/phone';
import {createSession, createUser, DEMO_PHONES, getToken} from '../support/server';

test.describe('with demo data', () => {
  test.use({demoData: true});

  test.beforeEach(async ({api, page, t}) => {
    await openApp(page, '/', await getToken(api, DEMO_PHONES.noura));
    await expect(page.getByText(t('home.allActivities'))).toBeVisible();
  });

  test('home, search and offline', async ({apiUrl, page, saveScreenshot, t}) => {
    await saveScreenshot('home/discover');

    await page.getByText(t('home.allActivities')).scrollIntoViewIfNeeded();
    await saveScreenshot('home/coaches');

    await page.getByRole('searchbox').fill('kite surfing');
    await expect(page.getByText(t('home.noMatches.title'))).toBeVisible();
    await saveScreenshot('home/no-matches');

    await page.getByRole('button', {name: t('home.noMatches.clear')}).click();
    await disconnectNetwork(page, apiUrl);
    await page.getByRole('radio', {name: t('categories.sports')}).click();
    await expect(page.getByText(t('offline.bookingPaused'))).toBeVisible();
    await saveScreenshot('home/offline');
  });

  test('filters', async ({page, saveScreenshot, t}) => {
    await page.getByRole('button', {name: t('home.filters.title')}).click();
    await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
    await page.getByRole('button', {name: t('home.filters.pickDate')}).click();
    const calendar = page.getByRole('dialog', {name: t('home.filters.pickDate')});
    await expect(calendar).toBeInViewport({ratio: 0.95});
    await saveScreenshot('home/calendar');
    await calendar.getByRole('radio').last().click();

    await page.getByRole('button', {name: t('home.filters.anyArea')}).click();
    await expect(page.getByRole('dialog').last()).toBeInViewport({ratio: 0.95});
    await page.getByRole('dialog').getByRole('checkbox').first().click();
    await saveScreenshot('home/areas');
    await page.getByRole('checkbox', {name: /^(Bidaa|البدع)$/}).click();
    await page.getByRole('button', {name: t('common.done'), exact: true}).click();

    await page.getByRole('radio', {name: t('home.periods.weekend')}).click();
    await page.getByRole('radio', {name: t('home.filters.upTo', {amount: 25})}).click();
    await saveScreenshot('home/filters');

    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await saveScreenshot('home/results');
  });
});

test('filters with 100 results', async ({api, page, saveScreenshot, t}) => {
  await Promise.all(Array.from({length: 100}, () => createSession(api)));
  await openApp(page, '/', (await createUser(api)).token);

  await page.getByRole('button', {name: t('home.filters.title')}).click();
  await expect(page.getByText(t('home.filters.showAtLeast', {minimum: 100}))).toBeInViewport();
  await saveScreenshot('home/filters-many-results');
});

test('long title', async ({api, page, saveScreenshot, t}) => {
  const titleEn = 'Padel doubles evening for all '.repeat(4);
  const titleAr = 'أمسية بادل زوجية لكل مستوياتك '.repeat(4);
  await createSession(api, {activity: {titleEn, titleAr, featured: true, audience: 'women'}});
  await openApp(page, '/', (await createUser(api)).token);

  await expect(page.getByText(t('home.allActivities'))).toBeVisible();
  await saveScreenshot('home/long-title');
});

test('loading, error and empty catalogue', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const urlPattern = `${apiUrl}/activities*`;
  await stallRequests(page, urlPattern);
  await openApp(page, '/', (await createUser(api)).token);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('home/loading');

  await failRequests(page, urlPattern);
  await page.reload();
  await expect(page.getByText(t('errorTitles.other'))).toBeVisible();
  await saveScreenshot('home/error');

  await page.unroute(urlPattern);
  await page.getByRole('button', {name: t('common.retry')}).click();
  await expect(page.getByText(t('home.emptyCatalog.title'))).toBeVisible();
  await saveScreenshot('home/empty');
});
