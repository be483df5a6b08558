import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, stallRequests} from '../support/phone';
import {createBooking, createHold, createSession, createUser} from '../support/server';

test('bookings of a guest', async ({page, saveScreenshot, t}) => {
  await openApp(page, '/bookings');

  await expect(page.getByText(t('bookings.guest'))).toBeVisible();
  await saveScreenshot('bookings/guest');
});

test('bookings, their sheets and tickets', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const pressButton = (name: string) => page.getByRole('button', {name}).click();
  const selectTab = (name: string) => page.getByRole('tab', {name}).click();
  const {token} = await createUser(api);
  const padel = await createSession(api, {activity: {audience: 'women'}, startsInMinutes: 45});
  const pottery = await createSession(api, {
    activity: {titleEn: 'Wheel pottery', titleAr: 'فخار على الدولاب', category: 'art', sport: null},
  });
  const trip = await createSession(api, {
    activity: {
      titleEn: 'Dhow cruise '.repeat(10),
      titleAr: 'رحلة بالبوم '.repeat(10),
      category: 'trips',
      sport: null,
    },
    startsInMinutes: 30_000,
  });
  await createBooking(api, token, padel.id, 2);
  await createBooking(api, token, trip.id);
  const hold = await createHold(api, token, pottery.id);

  await openApp(page, `/tickets/${hold.id}`, token);
  await expect(page.getByText(t('bookings.explanations.pending_payment'))).toBeVisible();
  await saveScreenshot('bookings/ticket-held');

  await openApp(page, '/bookings');
  await expect(page.getByText(t('bookings.next.checkInOpen'))).toBeVisible();
  await saveScreenshot('bookings/upcoming');

  await pressButton(t('checkout.pay', {amount: t('format.money', {amount: '5.000'})}));
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('bookings/pay-sheet');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(t('bookings.showTicket'));
  await expect(page.getByRole('img', {name: t('bookings.ticket.qrCode')})).toBeVisible();
  await saveScreenshot('bookings/ticket');
  await pressButton(t('common.back'));

  await pressButton(t('bookings.release.action'));
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('bookings/release-sheet');
  await pressButton(t('bookings.release.confirm'));

  await selectTab(t('bookings.tabs.past'));
  await expect(page.getByText(t('bookings.empty.past.title'))).toBeVisible();
  await saveScreenshot('bookings/empty');

  await selectTab(t('bookings.tabs.cancelled'));
  await pressButton(t('bookings.states.hold_released'));
  await expect(page.getByText(t('bookings.ticket.none'))).toBeVisible();
  await saveScreenshot('bookings/ticket-released');

  await pressButton(t('common.back'));
  await disconnectNetwork(page, apiUrl);
  await selectTab(t('bookings.tabs.upcoming'));
  await expect(page.getByText(t('bookings.offline'))).toBeVisible();
  await saveScreenshot('bookings/offline');
});

for (const [screenName, path] of Object.entries({list: '/bookings', ticket: '/tickets/1'})) {
  test(`${screenName} without data`, async ({api, apiUrl, page, saveScreenshot, t}) => {
    const {token} = await createUser(api);
    const urlPattern = `${apiUrl}/bookings{*,/*}`;
    await stallRequests(page, urlPattern);
    await openApp(page, path, token);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await saveScreenshot(`bookings/${screenName}-loading`);

    await failRequests(page, urlPattern);
    await page.reload();
    await expect(page.getByRole('heading', {name: t('errorTitles.other')})).toBeVisible();
    await saveScreenshot(`bookings/${screenName}-error`);
  });
}
