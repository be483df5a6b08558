import {completeGatewayPage} from '../support/checkout';
import {expect, test} from '../support/fixtures';
import {createOwnership, createPackage} from '../support/packages';
import {disconnectNetwork, openApp} from '../support/phone';
import {createHold, createSession, createUser} from '../support/server';

test('owned packages', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const {id: userId, token} = await createUser(api);
  const longName = {nameEn: 'Summer pack '.repeat(10), nameAr: 'باقة الصيف '.repeat(10)};
  await createOwnership(api, userId, {...longName, credits: 20}, 60);
  await createOwnership(api, userId);
  await createPackage(api, {
    discountPct: 20,
    priceFils: 9000,
    categories: ['sports', 'art', 'trips', 'classes'],
  });
  await createHold(api, token, (await createSession(api)).id);
  await openApp(page, '/packages', token);
  await expect(page.getByText(t('packages.ended'))).toBeVisible();
  await saveScreenshot('packages/tab');

  await page.getByRole('button', {name: t('packages.history.title')}).click();
  await expect(page.getByText(t('packages.history.reasons.purchased'))).toBeVisible();
  await saveScreenshot('packages/history');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.getByRole('button', {name: t('packages.ended')}).click();
  await disconnectNetwork(page, apiUrl);
  await saveScreenshot('packages/ended-offline');
});

test('package purchase', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  await openApp(page, '/packages', token);
  await expect(page.getByText(t('packages.empty.title'))).toBeVisible();
  await saveScreenshot('packages/empty');

  const membership = await createPackage(api, {discountPct: 20});
  await openApp(page, `/packages/${membership.id}/checkout`);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await saveScreenshot('packages/checkout');

  await page.getByRole('button', {name: /20\.000/}).click();
  await completeGatewayPage(page, 'declined');
  await expect(page.getByText(t('checkout.failure.switchTo.card'))).toBeVisible();
  await saveScreenshot('packages/failed');

  await page.getByRole('button', {name: t('common.retry')}).click();
  await completeGatewayPage(page);
  await expect(page.getByText(t('checkout.success.title_package'))).toBeVisible();
  await saveScreenshot('packages/success');
});

test('booking with a package', async ({api, page, saveScreenshot, t}) => {
  const {id: userId, token} = await createUser(api);
  await createOwnership(api, userId);
  await createOwnership(api, userId, {discountPct: 20});
  await openApp(page, `/checkout/${(await createSession(api)).id}?qty=6`, token);
  await expect(page.getByRole('switch')).toBeChecked();
  await saveScreenshot('packages/apply');

  await page.getByRole('button', {name: t('checkout.removePlace')}).click();
  await page.getByRole('button', {name: t('checkout.package.change')}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('packages/choice-sheet');

  await page.getByRole('dialog').getByRole('radio', {checked: true}).click();
  await page.getByRole('button', {name: t('checkout.confirm')}).click();
  await expect(page.getByText(t('packages.ofCreditsLeft', {count: 5}))).toBeVisible();
  await saveScreenshot('packages/booked');
});
