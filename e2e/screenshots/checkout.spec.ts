import {completeGatewayPage, getGatewayButton, startPayment} from '../support/checkout';
import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, stallRequests} from '../support/phone';
import {
  advanceClock,
  createBooking,
  createHold,
  createSession,
  createUser,
} from '../support/server';

test('checkout, failure and success', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  const session = await createSession(api, {activity: {audience: 'women'}});
  await openApp(page, `/checkout/${session.id}?qty=2`, token);
  await page.getByRole('radio', {name: t('paymentMethods.card')}).click();
  await saveScreenshot('checkout/quote');

  const amount = t('format.money', {amount: '10.000'});
  await page.getByRole('button', {name: t('checkout.pay', {amount})}).click();
  await expect(getGatewayButton(page, 'captured')).toBeVisible();
  await saveScreenshot('checkout/gateway');

  await page.getByRole('button', {name: t('common.back')}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('checkout/leave-sheet');
  await page.getByRole('button', {name: t('checkout.leave.dismiss')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await completeGatewayPage(page, 'declined');
  await expect(page.getByText(t('checkout.failure.switchTo.knet'))).toBeVisible();
  await saveScreenshot('checkout/failed');

  await page.getByRole('button', {name: t('common.retry')}).click();
  await completeGatewayPage(page);
  await expect(page.getByText(t('checkout.success.title_booking'))).toBeVisible();
  await saveScreenshot('checkout/success');
});

test('free booking with a long title', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  const activity = {titleEn: 'Sunset walk '.repeat(10), titleAr: 'مشي الغروب '.repeat(10)};
  const session = await createSession(api, {
    activity,
    session: {priceFils: 0},
    startsInMinutes: 300,
  });
  await openApp(page, `/checkout/${session.id}`, token);
  await expect(page.getByText(t('checkout.notCancellable'))).toBeVisible();
  await saveScreenshot('checkout/free');

  await page.getByRole('button', {name: t('checkout.confirm')}).click();
  await expect(page.getByText(t('checkout.success.free'))).toBeVisible();
  await saveScreenshot('checkout/free-success');
});

test('unavailable checkout', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  const session = await createSession(api, {activity: {audience: 'men'}});
  await stallRequests(page, `${apiUrl}/quote*`);
  await openApp(page, `/checkout/${session.id}`, token);
  await expect(page.getByRole('heading', {name: t('checkout.title')})).toBeVisible();
  await saveScreenshot('checkout/loading');

  await failRequests(page, `${apiUrl}/quote*`);
  await page.reload();
  await expect(page.getByText(t('errorTitles.other'))).toBeVisible();
  await saveScreenshot('checkout/error');

  await page.unroute(`${apiUrl}/quote*`);
  await page.getByRole('button', {name: t('common.retry')}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await disconnectNetwork(page, apiUrl);
  await saveScreenshot('checkout/refused-offline');
});

test('attempts that outlive their hold', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  const otherUser = await createUser(api);
  const session = await createSession(api, {session: {capacity: 1}});
  const hold = await createHold(api, token, session.id);
  const declinedPayment = await startPayment(api, token, hold.id);
  await api.post(declinedPayment.pageUrl, {form: {outcome: 'declined'}});
  const latePayment = await startPayment(api, token, hold.id);
  await advanceClock(api, 11);
  await createBooking(api, otherUser.token, session.id);

  await openApp(page, `/payments/${declinedPayment.id}`, token);
  await expect(page.getByText(t('checkout.hold.ended.title'))).toBeVisible();
  await saveScreenshot('checkout/hold-ended');

  await openApp(page, `/payments/${latePayment.id}`);
  await expect(page.getByText(t('checkout.confirming.title'))).toBeVisible();
  await saveScreenshot('checkout/confirming');

  await api.post(latePayment.pageUrl, {form: {outcome: 'captured'}});
  await expect(page.getByText(t('checkout.refund.reasons.booking.late_capture'))).toBeVisible();
  await saveScreenshot('checkout/refund');
});
