import type {Locator} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {createSession, createStaffUser} from './support/server';
import {openSheet} from './support/sheets';

const VIEWPORT = {width: 320, height: 640};

/** Returns the box of each line of the text in `locator`. */
function getLineBoxes(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(box => box.toJSON());
  });
}

test.use({fontScale: 2, viewport: VIEWPORT});

test('the title of a tab stays on one line', async ({api, page, t}) => {
  await openApp(page, '/staff/catalog', (await createStaffUser(api)).token);

  const title = page.getByRole('heading', {name: t('staff.catalog.title'), exact: true});

  expect(await getLineBoxes(title)).toHaveLength(1);
});

test('a title is centred beside two header buttons', async ({api, page, t}) => {
  const {id} = await createSession(api, {startsInMinutes: 30});
  await page.setViewportSize({...VIEWPORT, width: 360});
  await openApp(page, `/staff/sessions/${id}/roster`, (await createStaffUser(api)).token);
  await expect(page.getByRole('button', {name: t('checkIn.scan')})).toBeVisible();

  const title = page.getByRole('heading', {name: t('checkIn.roster.title')});

  await expect
    .poll(async () => (await getLineBoxes(title)).map(box => Math.round(box.x + box.width / 2)))
    .toEqual([180]);
});

test('the search field of the areas stays in view while they scroll', async ({page, t}) => {
  await openApp(page, '/discover');
  await openSheet(page, t('home.filters.title'));
  await page.getByRole('button', {name: t('home.filters.anyArea')}).click();
  const sheet = page.getByRole('dialog', {name: t('home.areas.chooseSeveral')});

  await sheet.getByRole('checkbox').last().click();

  await expect(sheet.getByRole('searchbox')).toBeInViewport();
});
