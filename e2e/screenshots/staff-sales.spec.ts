import {expect, test} from '../support/fixtures';
import {openApp} from '../support/phone';
import {
  createBooking,
  createSession,
  createStaffUser,
  createUser,
  DEMO_PHONES,
  getToken,
} from '../support/server';
import {closeSheet, openSheet} from '../support/sheets';
import {createUnfinishedRefund} from '../support/staffSales';

const LONG_TITLES = {
  titleEn:
    'Sunset padel social night for beginners and returning players, with coaching, music and dinner on the Salmiya waterfront',
  titleAr:
    'أمسية بادل عند الغروب للمبتدئين والعائدين إلى اللعب، مع تدريب وموسيقى وعشاء على واجهة السالمية البحرية',
};

test.describe('with demo data', () => {
  test.use({demoData: true});

  test('attention list and search', async ({api, page, saveScreenshot, t}) => {
    const session = await createSession(api, {activity: LONG_TITLES});
    await createUnfinishedRefund(api, (await createUser(api)).token, session.id, 'timeout');
    await openApp(page, '/staff/today', await getToken(api, DEMO_PHONES.mishari));
    const reviewButton = page.getByRole('button', {name: t('staffSales.attention.review')});
    await expect(reviewButton).toBeVisible();
    await saveScreenshot('staff-sales/today');

    await reviewButton.click();
    const failedRefund = page.getByRole('button', {
      name: t('staffSales.attention.reasons.refund_failed.label'),
    });
    await expect(failedRefund).toBeVisible();
    await saveScreenshot('staff-sales/attention');
    await failedRefund.click();
    await expect(page.getByText(t('payments.refund.reason'))).toBeVisible();
    await saveScreenshot('staff-sales/payment');
    await openSheet(page, t('staffSales.operations.mark_refunded.action'));
    await saveScreenshot('staff-sales/payment-confirmation');

    await page.goto('/staff/sales');
    await expect(page.getByRole('button', {name: /\d\.\d{3}/}).first()).toBeVisible();
    await saveScreenshot('staff-sales/bookings');
    await page.getByRole('tab', {name: t('staffSales.payments.title')}).click();
    await expect(
      page.getByRole('button', {name: t('payments.states.captured')}).first(),
    ).toBeVisible();
    await saveScreenshot('staff-sales/payments');
    await page.getByPlaceholder(t('staffSales.search')).fill('ZZZZ');
    await expect(page.getByText(t('staffSales.noMatches'))).toBeVisible();
    await saveScreenshot('staff-sales/no-matches');
  });

  test('packages', async ({api, page, saveScreenshot, t}) => {
    await openApp(page, '/staff/catalog', await getToken(api, DEMO_PHONES.mishari));
    await page.getByRole('tab', {name: t('staff.catalog.packages.title')}).click();
    const packageCard = page.getByRole('button', {name: t('packages.types.membership')}).first();
    await expect(packageCard).toBeVisible();
    await saveScreenshot('staff-sales/packages');

    await packageCard.click();
    const priceField = page.getByRole('textbox', {name: t('staff.session.price')});
    await expect(priceField).toBeVisible();
    await saveScreenshot('staff-sales/package-editor');
    await priceField.fill('0');
    await page.getByRole('button', {name: t('editor.save')}).click();
    await page.getByRole('switch').scrollIntoViewIfNeeded();
    await saveScreenshot('staff-sales/package-editor-error');
  });
});

test('a booked session', async ({api, page, saveScreenshot, t}) => {
  const session = await createSession(api);
  const booking = await createBooking(api, (await createUser(api)).token, session.id, 2);
  await openApp(page, `/staff/bookings/${booking.id}`, (await createStaffUser(api)).token);
  await expect(page.getByText(t('staffSales.booking.attempts'))).toBeVisible();
  await saveScreenshot('staff-sales/booking');
  await openSheet(page, t('staffSales.cancel.action'));
  await saveScreenshot('staff-sales/booking-cancel');
  await closeSheet(page);

  await page.goto(`/staff/activity-editor?activityId=${session.activityId}`);
  await page
    .getByRole('textbox', {name: t('catalogEditor.activity.venueName')})
    .first()
    .fill('Marina courts');
  await openSheet(page, t('editor.save'));
  await saveScreenshot('staff-sales/venue-change');

  await page.goto(`/staff/sessions/${session.id}`);
  await page.getByRole('button', {name: t('staff.session.edit')}).click();
  await page.getByRole('textbox', {name: t('staff.session.duration')}).fill('120');
  await openSheet(page, t('editor.save'));
  await saveScreenshot('staff-sales/session-move');
  await page.getByRole('button', {name: t('staff.session.move.confirm')}).click();

  await openSheet(page, t('staff.session.cancel.action'));
  await expect(page.getByText(t('staff.session.cancel.people'))).toBeVisible();
  await saveScreenshot('staff-sales/session-cancel');
  await page.getByRole('button', {name: t('staff.session.cancel.confirm')}).click();
  await expect(page.getByText(t('staff.session.cancel.notice'))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('staff-sales/session-cancelled');
  await page.getByRole('button', {name: t('staffSales.bookings.title')}).click();
  await expect(page.getByRole('button', {name: /Noura/})).toBeVisible();
  await saveScreenshot('staff-sales/session-bookings');

  await page.goto(`/staff/activities/${session.activityId}`);
  await page.getByRole('button', {name: t('staff.session.status.cancelled')}).hover();
  await saveScreenshot('staff-sales/session-cancelled-card');
});
