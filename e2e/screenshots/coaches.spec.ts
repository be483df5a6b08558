import {expect, test} from '../support/fixtures';
import {openApp} from '../support/phone';
import {DEMO_PHONES, getToken} from '../support/server';

test.use({demoData: true});

test('coaches', async ({page, saveScreenshot, t}) => {
  await openApp(page, '/discover');
  const seeAllButton = page.getByRole('button', {name: t('coaches.seeAll')});
  await seeAllButton.scrollIntoViewIfNeeded();
  await saveScreenshot('coaches/on-home');

  await seeAllButton.click();
  const searchField = page.getByPlaceholder(t('coaches.searchPlaceholder'));
  await expect(searchField).toBeVisible();
  await saveScreenshot('coaches/list');

  await searchField.fill('zzzz');
  await expect(page.getByText(t('coaches.noMatches.title'))).toBeVisible();
  await saveScreenshot('coaches/no-matches');

  await searchField.fill('dalal');
  await page.getByRole('button', {name: /Dalal|دلال/}).click();
  await expect(page.getByText(t('coaches.sessions.title'))).toBeVisible();
  await saveScreenshot('coaches/profile');
});

test('favourites', async ({api, page, saveScreenshot, t}) => {
  await openApp(page, '/favourites', await getToken(api, DEMO_PHONES.yousef));
  await expect(page.getByText(t('favourites.activities.emptyTitle'))).toBeVisible();
  await saveScreenshot('favourites/empty');

  await page.getByRole('button', {name: t('favourites.activities.browse')}).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', {name: t('favourites.title')}).click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await saveScreenshot('favourites/activities');
});
