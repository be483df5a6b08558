import {randomUUID} from 'node:crypto';

import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, openLink, stallRequests} from '../support/phone';
import {createStaffUser} from '../support/server';

// No request for a record is answered, so the record need not exist.
const ID = randomUUID();

const PATHS_BY_AREA = {
  participant: {
    home: '/discover',
    activity: `/activities/${ID}`,
    bookings: '/bookings',
    ticket: `/tickets/${ID}`,
    packages: '/packages',
    'ended-packages': '/packages/ended',
    credits: `/credits/${ID}`,
    progress: '/progress',
    coaches: '/coaches',
    coach: `/coaches/${ID}`,
    favourites: '/favourites',
    inbox: '/inbox',
    checkout: `/checkout/${ID}`,
    'package-checkout': `/packages/${ID}/checkout`,
    receipts: '/receipts',
    receipt: `/receipts/${ID}`,
    deletion: '/account/delete',
  },
  staff: {
    today: '/staff/today',
    activity: `/staff/activities/${ID}`,
    catalog: '/staff/catalog',
    'activity-editor': `/staff/activity-editor?activityId=${ID}`,
    'coach-editor': `/staff/coach-editor?coachId=${ID}`,
    'package-editor': `/staff/package-editor?packageId=${ID}`,
    'new-session': `/staff/activities/${ID}/new-session`,
    session: `/staff/sessions/${ID}`,
    'session-editor': `/staff/sessions/${ID}/edit`,
    'session-bookings': `/staff/sessions/${ID}/bookings`,
    roster: `/staff/sessions/${ID}/roster`,
    'coach-roster': `/coach/sessions/${ID}/roster`,
    scanner: '/staff/scan',
    sales: '/staff/sales',
    attention: '/staff/attention',
    booking: `/staff/bookings/${ID}`,
    payment: `/staff/payments/${ID}`,
    reports: '/staff/reports',
    users: '/staff/users',
    'audit-log': '/staff/audit-log',
  },
};

const STATES = [
  {
    state: 'loading',
    interceptRequests: (page, apiUrl) => stallRequests(page, `${apiUrl}/**`),
    expectedRole: 'progressbar',
    expectedNameKey: 'common.loading',
  },
  {
    state: 'error',
    interceptRequests: (page, apiUrl) => failRequests(page, `${apiUrl}/**`),
    expectedRole: 'button',
    expectedNameKey: 'common.retry',
  },
  {
    state: 'offline',
    interceptRequests: disconnectNetwork,
    expectedRole: 'button',
    expectedNameKey: 'common.retry',
  },
] as const;

// A skeleton that does not pulse gives a settled frame at once.
test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const [area, paths] of Object.entries(PATHS_BY_AREA)) {
  for (const {state, interceptRequests, expectedRole, expectedNameKey} of STATES) {
    test(`${area} screens: ${state}`, async ({api, apiUrl, page, saveScreenshot, t}) => {
      // Only the account loads, so that the staff guard passes and no screen has cached data.
      await failRequests(page, `${apiUrl}/**`);
      await page.route(`${apiUrl}/me`, route => route.continue());
      await openApp(page, '/account', (await createStaffUser(api)).token);
      await expect(page.getByText(t('account.details.dobHint'))).toBeVisible();
      await interceptRequests(page, apiUrl);

      for (const [screenName, path] of Object.entries(paths)) {
        await openLink(page, path);
        const indicator = page.getByRole(expectedRole, {name: t(expectedNameKey)});
        await expect.soft(indicator.first(), screenName).toBeVisible({timeout: 4000});
        await saveScreenshot(`states/${area}-${screenName}-${state}`);
      }
    });
  }
}

test('render error', async ({api, apiUrl, page, saveScreenshot, t}) => {
  // This error is expected, so it must not reach the check for uncaught errors.
  await page.addInitScript(() => addEventListener('error', event => event.preventDefault()));
  await page.route(`${apiUrl}/progress`, route =>
    route.fulfill({json: {}, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await openApp(page, '/progress', (await createStaffUser(api)).token);

  await expect(page.getByText(t('failures.render'))).toBeVisible();
  await saveScreenshot('states/render-error');
});
