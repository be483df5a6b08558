import {completeGatewayPage, getGatewayButton, payAtCheckout} from './support/checkout';
import {expect, test} from './support/fixtures';
import {createOwnership, createPackage} from './support/packages';
import {openApp} from './support/phone';
import {buildHeaders, createSession, createUser, readJson} from './support/server';

test('a credit pays for a session without the gateway', async ({api, page}) => {
  const {id: userId, token} = await createUser(api);
  await createOwnership(api, userId);
  const session = await createSession(api);
  await openApp(page, `/checkout/${session.id}`, token);
  await expect(page.getByRole('switch', {name: /Use Sports 5-pack/})).toBeChecked();
  await expect(page.getByText('KWD 0.000')).toBeVisible();

  await page.getByRole('button', {name: 'Confirm booking'}).click();

  await expect(page.getByRole('heading', {name: 'You’re booked!'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Sports 5-pack'})).toContainText(
    /4\s*of 5 credits left/,
  );
  const payments = await readJson(api.get('/payments', {headers: buildHeaders(token)}));
  expect(payments.items.filter(payment => payment.booking)).toEqual([]);
});

test('a membership discounts a booking', async ({api, page}) => {
  const {id: userId, token} = await createUser(api);
  await createOwnership(api, userId, {discountPct: 20});
  const session = await createSession(api);
  await openApp(page, `/checkout/${session.id}`, token);
  await expect(page.getByText('− KWD 1.000')).toBeVisible();

  await payAtCheckout(page);

  await expect(page.getByRole('heading', {name: 'You’re booked!'})).toBeVisible();
  await expect(page.getByText('KWD 4.000')).toBeVisible();
});

test.describe('buying a package', () => {
  test.beforeEach(async ({api, page}) => {
    const {token} = await createUser(api);
    await createPackage(api);
    await openApp(page, '/packages', token);
    await page.getByRole('button', {name: 'Buy'}).click();
  });

  test('adds its credits to Packages', async ({page}) => {
    await payAtCheckout(page);
    await page.getByRole('button', {name: 'Go to Packages'}).click();

    await expect(page.getByRole('tab', {name: 'Packages', selected: true})).toBeVisible();
    await expect(page.getByRole('group', {name: 'Sports 5-pack'})).toContainText(
      /5\s*of 5 credits left/,
    );
  });

  test('can be retried after a declined payment', async ({page}) => {
    await payAtCheckout(page, 'Card', 'declined');

    await page.getByRole('button', {name: 'Retry'}).click();
    await completeGatewayPage(page);

    await expect(page.getByRole('heading', {name: 'It’s yours!'})).toBeVisible();
  });

  test('resumes after a restart', async ({page}) => {
    await page.getByRole('button', {name: 'Pay KWD 20.000'}).click();
    await expect(getGatewayButton(page, 'captured')).toBeVisible();

    await openApp(page);
    await completeGatewayPage(page);

    await expect(page.getByRole('heading', {name: 'It’s yours!'})).toBeVisible();
  });
});
