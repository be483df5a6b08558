import {startPayment} from '../support/checkout';
import {expect, test} from '../support/fixtures';
import {createOwnership} from '../support/packages';
import {openApp} from '../support/phone';
import {
  advanceClock,
  createBooking,
  createHold,
  createSession,
  createUser,
} from '../support/server';

test('cancellation and receipts', async ({api, page, saveScreenshot, t}) => {
  const {id: userId, token} = await createUser(api);
  const hold = await createHold(api, token, (await createSession(api)).id);
  const declinedPayment = await startPayment(api, token, hold.id);
  await api.post(declinedPayment.pageUrl, {form: {outcome: 'declined'}});
  await createOwnership(api, userId, {}, 27);
  const booking = await createBooking(api, token, (await createSession(api)).id, 6);
  await openApp(page, `/tickets/${booking.id}`, token);
  await page.getByRole('button', {name: t('bookings.cancel.action')}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('refunds/cancel-sheet');

  await page.getByRole('button', {name: t('bookings.cancel.confirm')}).click();
  await expect(page.getByText(t('bookings.ticket.none'))).toBeVisible();
  await saveScreenshot('refunds/cancelled');

  await advanceClock(api, 1);
  await openApp(page, '/bookings');
  await page.getByRole('tab', {name: t('bookings.tabs.cancelled')}).click();
  await expect(page.getByText(t('bookings.creditsReturned', {count: 5}))).toBeVisible();
  await saveScreenshot('refunds/cancelled-tab');

  await page.getByRole('tab', {name: t('tabs.profile')}).click();
  await saveScreenshot('refunds/profile');
  await page.getByRole('button', {name: t('payments.title')}).click();
  await expect(page.getByText(t('payments.states.failed'))).toBeVisible();
  await saveScreenshot('refunds/history');

  for (const state of ['refunded', 'failed']) {
    await page.getByRole('button', {name: t(`payments.states.${state}`)}).click();
    await expect(page.getByText(t('payments.gatewayIds.gatewayRef'))).toBeVisible();
    await saveScreenshot(`refunds/receipt-${state}`);
    await page.getByRole('button', {name: t('common.back')}).click();
  }
});

test('closed cancellation', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  await openApp(page, '/receipts', token);
  await expect(page.getByText(t('payments.empty.title'))).toBeVisible();
  await saveScreenshot('refunds/history-empty');

  const session = await createSession(api, {startsInMinutes: 600});
  await openApp(page, `/tickets/${(await createBooking(api, token, session.id)).id}`);
  await page
    .getByText(t('bookings.cancel.closed'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await saveScreenshot('refunds/closed');
});
