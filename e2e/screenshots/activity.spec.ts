import {randomUUID} from 'node:crypto';

import {expect, test} from '../support/fixtures';
import {failRequests, openApp, stallRequests} from '../support/phone';
import {
  createBooking,
  createHold,
  createSession,
  createUser,
  DEMO_PHONES,
  findListing,
  getToken,
} from '../support/server';

test.describe('with demo data', () => {
  test.use({demoData: true});

  test('activity detail', async ({api, page, saveScreenshot, t}) => {
    const {activity} = await findListing(api, 'Padel social night');
    await openApp(page, `/activities/${activity.id}`);

    await expect(page.getByText(t('activity.sessions.title'))).toBeVisible();
    await saveScreenshot('activity/top');
  });

  test('restricted activity detail', async ({api, page, saveScreenshot, t}) => {
    const {activity} = await findListing(api, 'Padel social night');
    await openApp(page, `/activities/${activity.id}`, await getToken(api, DEMO_PHONES.yousef));

    await page.getByText(t('activity.goodToKnow.refund')).scrollIntoViewIfNeeded();
    await saveScreenshot('activity/restricted');
  });
});

test('full activity with a long title and no pin', async ({api, page, saveScreenshot, t}) => {
  const {activityId} = await createSession(api, {
    activity: {
      titleEn: 'Sunrise kayak and breakfast '.repeat(5).slice(0, 120),
      titleAr: 'تجديف عند الشروق مع فطور '.repeat(5).slice(0, 120),
      sport: 'kayaking',
      areaId: 'khiran',
    },
    session: {capacity: 2, booked: 2},
  });
  await openApp(page, `/activities/${activityId}`);
  await expect(page.getByText(t('activity.sessions.title'))).toBeVisible();
  await saveScreenshot('activity/full');

  await page
    .getByText(t('maps.approximate'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await saveScreenshot('activity/approximate-location');
});

test('activity with a hold and with a ticket', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api);
  const session = await createSession(api);
  await createHold(api, token, session.id);
  await openApp(page, `/activities/${session.activityId}`, token);
  await expect(page.getByText(t('activity.ownBooking.view'), {exact: true})).toBeVisible();
  await saveScreenshot('activity/held');

  await createBooking(api, token, session.id);
  await page.reload();
  await expect(page.getByText(t('activity.ownBooking.booked'))).toBeVisible();
  await saveScreenshot('activity/booked');
});

test('missing activity', async ({page, saveScreenshot, t}) => {
  await openApp(page, `/activities/${randomUUID()}`);

  await expect(page.getByText(t('errorTitles.notFound'))).toBeVisible();
  await saveScreenshot('activity/not-found');
});

test('activity loading and error', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const {activityId} = await createSession(api);
  await stallRequests(page, `${apiUrl}/activities/*`);
  await openApp(page, `/activities/${activityId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('activity/loading');

  await failRequests(page, `${apiUrl}/activities/*`);
  await page.reload();
  await expect(page.getByRole('button', {name: t('common.retry')})).toBeVisible();
  await saveScreenshot('activity/error');
});
