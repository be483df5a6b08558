import {expect, test} from '../support/fixtures';
import {failRequests, openApp, stallRequests} from '../support/phone';
import {createSession, createStaffUser, createUser, DEMO_PHONES, getToken} from '../support/server';
import {closeSheet, openSheet} from '../support/sheets';

const LONG_TITLE =
  'Sunset padel social night for beginners and returning players, with coaching, music and dinner on the Salmiya waterfront';
const TIME_PATTERN = /\d:\d\d/;

test.describe('with demo data', () => {
  test.use({demoData: true});

  test.beforeEach(async ({api, page}) => {
    await openApp(page, '/staff/today', await getToken(api, DEMO_PHONES.mishari));
  });

  test('schedule and session', async ({page, saveScreenshot, t}) => {
    const sessionCard = page.getByRole('button', {name: TIME_PATTERN}).last();
    await page.getByRole('button', {name: t('staff.today.nextWeek')}).click();
    await expect(sessionCard).toBeVisible();
    await saveScreenshot('staff/schedule');
    await openSheet(page, t('staff.today.chooseDay'));
    await saveScreenshot('staff/schedule-calendar');
    await closeSheet(page);

    await page.getByRole('button', {name: t('staff.session.new')}).click();
    await expect(
      page.getByRole('button', {name: t('staff.activity.published')}).first(),
    ).toBeVisible();
    await saveScreenshot('staff/session-choose-activity');
    await page.getByRole('button', {name: t('common.back'), exact: true}).click();

    await sessionCard.click();
    await expect(page.getByText(t('staff.session.cancel.action'))).toBeVisible();
    await saveScreenshot('staff/session');

    await page.getByRole('button', {name: t('staff.session.edit')}).click();
    await expect(page.getByText(t('staff.session.salesSection'))).toBeVisible();
    await saveScreenshot('staff/session-edit');
  });

  test('catalogue, profile and people', async ({page, saveScreenshot, t}) => {
    await page.getByRole('tab', {name: t('staff.catalog.title')}).click();
    const activityCard = page.getByRole('button', {name: t('staff.activity.published')}).first();
    await expect(activityCard).toBeVisible();
    await saveScreenshot('staff/catalog');

    await activityCard.click();
    await expect(page.getByRole('button', {name: TIME_PATTERN}).first()).toBeVisible();
    await saveScreenshot('staff/activity');
    await openSheet(page, t('staff.unpublish.action'));
    await saveScreenshot('staff/activity-unpublish');
    await closeSheet(page);
    await page.getByRole('button', {name: t('common.back')}).click();

    await page.getByRole('tab', {name: t('staff.catalog.coaches.title')}).click();
    await saveScreenshot('staff/catalog-coaches');

    await page.getByRole('tab', {name: t('tabs.profile')}).click();
    await saveScreenshot('staff/profile');

    await page.getByRole('button', {name: t('staff.users.title')}).click();
    await expect(page.getByRole('button', {name: '+965'}).first()).toBeVisible();
    await saveScreenshot('staff/users');
    await page.getByRole('searchbox').fill('97001122');
    await openSheet(page, /9700\s1122/);
    await saveScreenshot('staff/users-role');
  });
});

test('draft with a long title, and its new session', async ({api, page, saveScreenshot, t}) => {
  const {activityId} = await createSession(api, {
    activity: {titleEn: LONG_TITLE, titleAr: '', published: false},
  });
  await openApp(page, `/staff/activities/${activityId}`, (await createStaffUser(api)).token);
  await page.getByRole('button', {name: t('staff.publish.action'), exact: true}).click();
  await expect(page.getByRole('button', {name: t('staff.publish.addTitle')})).toBeVisible();
  await saveScreenshot('staff/activity-draft');
  await openSheet(page, t('staff.activity.delete.action'));
  await saveScreenshot('staff/activity-delete');
  await closeSheet(page);

  await page.getByRole('button', {name: t('staff.session.add')}).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await saveScreenshot('staff/session-new');
  await openSheet(page, t('staff.session.startTime'));
  await saveScreenshot('staff/session-time');
  await closeSheet(page);

  await page.getByRole('switch').click();
  await page
    .getByText(t('staff.session.count', {count: 4}))
    .evaluate(element => element.scrollIntoView());
  await saveScreenshot('staff/session-repeat');
});

test('empty, failed and loading schedule', async ({api, page, saveScreenshot, t}) => {
  await openApp(page, '/staff/today', (await createStaffUser(api)).token);
  await expect(page.getByText(t('staff.catalog.activities.emptyTitle'))).toBeVisible();
  await saveScreenshot('staff/schedule-empty');

  await failRequests(page, '**/staff/schedule*');
  await page.getByRole('button', {name: t('staff.today.nextWeek')}).click();
  await expect(page.getByText(t('errorTitles.other'))).toBeVisible();
  await saveScreenshot('staff/schedule-error');

  await stallRequests(page, '**/staff/schedule*');
  await page.getByRole('button', {name: t('staff.today.nextWeek')}).click();
  await saveScreenshot('staff/schedule-loading');
});

test('console without the staff role', async ({api, page, saveScreenshot, t}) => {
  await openApp(page, '/staff/today', (await createUser(api)).token);

  await expect(page.getByText(t('staff.access.title'))).toBeVisible();
  await saveScreenshot('staff/no-access');
});
