import type {Locator} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {KEYBOARD_HEIGHT, openApp, simulateKeyboard} from './support/phone';
import {createStaffUser} from './support/server';

const VIEWPORT = {width: 360, height: 740};
const KEYBOARD_TOP = VIEWPORT.height - KEYBOARD_HEIGHT;

function getEdge(locator: Locator, edge: 'top' | 'bottom') {
  return locator.evaluate((element, name) => element.getBoundingClientRect()[name], edge);
}

test.use({viewport: VIEWPORT});
test.beforeEach(({page}) => simulateKeyboard(page));

test('the main button rises above a keyboard that opens with the screen', async ({page, t}) => {
  await openApp(page);

  await page.getByRole('button', {name: t('auth.phone.continue')}).click();

  const button = page.getByRole('button', {name: t('auth.signIn.submit')});
  await expect.poll(() => getEdge(button, 'bottom')).toBeLessThan(KEYBOARD_TOP);
});

test('the main button stays above the keyboard on the next screen', async ({page, t}) => {
  await openApp(page);
  await page.getByRole('button', {name: t('auth.phone.continue')}).click();
  await page.getByRole('textbox').fill('5512 3456');

  await page.keyboard.press('Enter');

  const button = page.getByRole('button', {name: t('auth.code.submit')});
  await expect.poll(() => getEdge(button, 'bottom')).toBeLessThan(KEYBOARD_TOP);
});

test('a form scrolls its focused input above the main button', async ({api, page, t}) => {
  await openApp(page, '/staff/coach-editor', (await createStaffUser(api)).token);
  const input = page.getByRole('textbox').last();
  const button = page.getByRole('button', {name: t('editor.save')});
  await input.evaluate(element => element.scrollIntoView({block: 'end'}));

  await input.click();

  await expect.poll(() => getEdge(button, 'bottom')).toBeLessThan(KEYBOARD_TOP);
  await expect.poll(() => getEdge(input, 'bottom')).toBeLessThan(await getEdge(button, 'top'));
});
