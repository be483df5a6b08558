import {pressButton} from '../support/controls';
import {expect, test} from '../support/fixtures';
import {openApp} from '../support/phone';
import {createBooking, createSession, createStaffUser, createUser} from '../support/server';
import {closeSheet, openSheet} from '../support/sheets';
import {createFullSession, createWaitingUser} from '../support/waitlist';

const LONG_TITLES = {
  titleEn: 'Sunset padel by the sea '.repeat(5).trim() + '!',
  titleAr: 'أمسية البادل عند الغروب '.repeat(5).trim() + '!',
};

test('from joining to the offer', async ({api, page, saveScreenshot, t}) => {
  const {session, cancelBooking} = await createFullSession(api);
  const {token} = await createUser(api);
  await createBooking(api, token, (await createSession(api, {startsInMinutes: 600})).id);
  await openApp(page, `/activities/${session.activityId}`, token);
  await expect(page.getByRole('button', {name: t('waitlist.join.action')})).toBeVisible();
  await saveScreenshot('waitlist/full-session');

  await openSheet(page, t('waitlist.join.action'));
  await pressButton(page, t('checkout.addPlace'));
  await saveScreenshot('waitlist/join');

  await pressButton(page, t('waitlist.join.confirm'));
  await pressButton(page, t('waitlist.position', {position: 1}));
  await expect(page.getByRole('button', {name: t('waitlist.leave.action')})).toBeVisible();
  await saveScreenshot('waitlist/waiting');

  await openSheet(page, t('waitlist.leave.action'));
  await saveScreenshot('waitlist/leave');
  await closeSheet(page);

  await cancelBooking();
  await expect(
    page.getByRole('button', {name: t('waitlist.offer.book'), exact: true}),
  ).toBeVisible();
  await saveScreenshot('waitlist/offer');

  await openSheet(page, new RegExp(`^${t('waitlist.decline.action')}$`));
  await saveScreenshot('waitlist/decline');
  await closeSheet(page);

  await pressButton(page, t('waitlist.offer.book'));
  await expect(page.getByRole('heading', {name: t('checkout.payWith')})).toBeVisible();
  await saveScreenshot('waitlist/offer-checkout');

  await openApp(page, `/activities/${session.activityId}`);
  await expect(page.getByText(t('waitlist.offer.label'), {exact: true})).toBeVisible();
  await saveScreenshot('waitlist/offer-activity');
});

test('an offer with a long title, and its roster', async ({api, page, saveScreenshot, t}) => {
  const {session, cancelBooking} = await createFullSession(api, LONG_TITLES);
  const firstUser = await createWaitingUser(api, session.id, 'Noura', 1);
  const secondUser = await createWaitingUser(api, session.id, 'حصة العنزي', 1);
  await createWaitingUser(api, session.id, 'Maryam Al-Sabah');
  await cancelBooking();
  await createBooking(api, firstUser.token, session.id);
  await openApp(page, '/bookings', secondUser.token);
  await expect(page.getByText(t('waitlist.offer.badge'), {exact: true})).toBeVisible();
  await saveScreenshot('waitlist/offer-long-title');

  await openApp(page, `/staff/sessions/${session.id}/roster`, (await createStaffUser(api)).token);
  await expect(page.getByRole('list', {name: t('waitlist.title')})).toBeVisible();
  await saveScreenshot('waitlist/roster');
});
