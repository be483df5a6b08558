import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {disconnectNetwork, openApp, waitUntilCached} from './support/phone';
import {createBooking, createSession, createUser} from './support/server';

const GAMES = {
  titleEn: 'Board games',
  titleAr: 'ليلة ألعاب',
  category: 'social',
  sport: null,
  areaId: 'hawalli',
};

async function swipeCarouselRight(page: Page) {
  await page.mouse.move(50, 300);
  await page.mouse.down();
  await page.mouse.move(340, 300, {steps: 12});
  await page.mouse.up();
}

test('a card shows the booking of another user live', async ({api, page}) => {
  const session = await createSession(api);
  const buyer = await createUser(api);
  await openApp(page, '/', (await createUser(api)).token);
  const card = page.getByRole('button', {name: 'Padel social night'}).first();
  await expect(card).toContainText('8 spots left');

  await createBooking(api, buyer.token, session.id, 2);

  await expect(card).toContainText('6 spots left');
});

test('Android’s Back clears a search', async ({api, page}) => {
  await createSession(api);
  await openApp(page, '/discover');
  await page.getByPlaceholder('Padel, art, Salmiya').fill('kite surfing');
  await expect(page.getByText('No activities match your filters')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('heading', {name: 'All activities'})).toBeVisible();
});

test('search finds saved cards after an offline restart', async ({api, apiUrl, page}) => {
  const session = await createSession(api, {activity: GAMES, startsInMinutes: 10 * 24 * 60});
  await createSession(api);
  await openApp(page, '/', (await createUser(api)).token);
  await Promise.all(
    [session.id, '/search-index', '/areas'].map(text => waitUntilCached(page, text)),
  );
  await disconnectNetwork(page, apiUrl);
  await page.reload();
  await expect(page.getByText(/Saved at .* Booking is paused/)).toBeVisible();

  await page.getByRole('searchbox').fill('Hawally');

  await expect(page.getByRole('button', {name: 'spots left'})).toHaveText([/Board games/]);
});

test.describe('in Arabic', () => {
  test.use({language: 'ar', locale: 'ar-KW'});

  test('the category chips start at the right', async ({api, page}) => {
    await openApp(page, '/', (await createUser(api)).token);
    const chips = page.getByRole('radio');

    await expect(chips.first()).toBeInViewport({ratio: 0.99});
    const firstBox = await chips.first().boundingBox();
    const secondBox = await chips.nth(1).boundingBox();
    expect(firstBox!.x).toBeGreaterThan(secondBox!.x);
  });

  test('the last category chip is reachable', async ({api, page, t}) => {
    await openApp(page, '/', (await createUser(api)).token);

    await page.getByRole('radio').last().click();

    await expect(page.getByRole('radio', {name: t('categories.tournament')})).toBeChecked();
  });

  test('a press opens the slide reached by swiping right', async ({api, page, t}) => {
    await createSession(api, {activity: {featured: true}, startsInMinutes: 60});
    const {activityId} = await createSession(api, {activity: {...GAMES, featured: true}});
    await openApp(page, '/', (await createUser(api)).token);
    const slides = page
      .getByRole('region', {name: t('home.featured')})
      .getByRole('button', {includeHidden: true});
    await expect(slides.first()).toBeInViewport({ratio: 0.99});

    await swipeCarouselRight(page);
    const secondSlide = slides.filter({hasText: GAMES.titleAr});
    await expect(secondSlide).toBeInViewport({ratio: 0.99});
    await secondSlide.click();

    await expect(page).toHaveURL(new RegExp(activityId));
  });

  test('a screen reader gets the slide reached by swiping', async ({api, page, t}) => {
    await createSession(api, {activity: {featured: true}, startsInMinutes: 60});
    await createSession(api, {activity: {...GAMES, featured: true}});
    await openApp(page, '/', (await createUser(api)).token);
    const slide = page.getByRole('region', {name: t('home.featured')}).getByRole('button');
    await expect(slide).toBeInViewport({ratio: 0.99});

    await swipeCarouselRight(page);

    await expect(slide).toHaveText([new RegExp(GAMES.titleAr)]);
  });
});
