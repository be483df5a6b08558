import type {Page} from '@playwright/test';

import {fillField, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {choosePhotos} from './support/photos';
import {
  buildHeaders,
  createBooking,
  createCoach,
  createSession,
  createStaffUser,
  createUser,
  findListing,
  readJson,
} from './support/server';

async function signOut(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByRole('tablist')).toBeHidden();
}

async function chooseStartTime(page: Page, parts: [hour: string, minute: string, period: string]) {
  await pressButton(page, /^Start time:/);
  for (const name of parts) {
    await page.getByRole('radio', {name, exact: true}).click();
  }
  await pressButton(page, 'Done');
}

async function addCoach(page: Page) {
  await pressButton(page, 'New coach');
  await fillField(page, 'Name in English', 'Fahad');
  await fillField(page, 'Name in Arabic', 'فهد');
  await page.getByRole('checkbox', {name: 'Boxing'}).click();
  await pressButton(page, 'Save');
}

test('a participant sees the activity that staff published from an empty database', async ({
  api,
  page,
}) => {
  await openApp(page, '/profile', (await createStaffUser(api)).token);
  await pressButton(page, 'Staff console');

  await pressButton(page, 'Create your first activity');
  await fillField(page, 'Title in English', 'Sunset padel');
  await fillField(page, 'Title in Arabic', 'بادل الغروب');
  await pressButton(page, /^Area:/);
  await page.getByRole('radio', {name: 'Salmiya'}).click();
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Add session');
  await fillField(page, 'Capacity', '2');
  await fillField(page, 'Price', '5.000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('button', {name: 'Unpublish'})).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);

  await openApp(page, '/', (await createUser(api)).token);
  const card = page.getByRole('button', {name: 'Sunset padel'}).first();
  await expect(card).toContainText('2 spots left');
  await expect(card).toContainText('KWD 5.000');
});

test('a weekly repeat creates the sessions of its preview', async ({api, page}) => {
  await createSession(api);
  await openApp(page, '/staff/today', (await createStaffUser(api)).token);
  await pressButton(page, 'Next week');
  await pressButton(page, 'New session');
  await pressButton(page, /Padel social night/);
  await chooseStartTime(page, ['6', '00', 'PM']);
  await fillField(page, 'Capacity', '12');
  await fillField(page, 'Price', '4.5');

  await page.getByRole('switch', {name: 'Repeat weekly'}).click();
  await page.getByRole('checkbox', {checked: false}).first().click();
  await expect(page.getByText('8 sessions')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('8 sessions added')).toBeVisible();
  await expect(page.getByRole('button', {name: '0 of 12 booked'})).toContainText('6:00 PM');
});

test('an uploaded photo becomes the cover', async ({api, page}) => {
  const {activityId} = await createSession(api);
  await openApp(page, `/staff/activities/${activityId}`, (await createStaffUser(api)).token);
  await pressButton(page, 'Edit activity');

  await choosePhotos(page, 'Add photos', ['yoga']);
  await expect(page.getByRole('button', {name: 'Photo 1'})).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', {name: 'Edit activity'})).toBeVisible();
  const {activity} = await findListing(api, 'Padel social night');
  await expect(page.locator(`img[src$="${activity.images[0].cardUrl}"]`).last()).toBeVisible();
});

test('a participant sees the coach that staff added', async ({api, page}) => {
  await openApp(page, '/staff/catalog', (await createStaffUser(api)).token);
  await page.getByRole('tab', {name: 'Coaches'}).click();

  await addCoach(page);
  await expect(page.getByRole('button', {name: 'Fahad'})).toBeVisible();

  await openApp(page, '/coaches', (await createUser(api)).token);
  await expect(page.getByRole('button', {name: 'Fahad'})).toContainText('Boxing');
});

test('a favourite activity is listed in Favourites', async ({api, page}) => {
  await createSession(api);
  await openApp(page, '/', (await createUser(api)).token);

  await page.getByRole('checkbox', {name: 'Favourite'}).first().click();
  await pressButton(page, 'Favourites');

  await expect(page.getByRole('heading', {name: 'Favourites'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Padel social night'})).toBeVisible();
});

test('staff make a user a coach with a profile', async ({api, page}) => {
  const staff = await createStaffUser(api);
  const user = await createUser(api);
  const coach = await createCoach(api);
  await openApp(page, '/staff/users', staff.token);

  await pressButton(page, /Noura/);
  await page.getByRole('radio', {name: /^Coach Leads/}).click();
  await pressButton(page, /^Coach profile:/);
  await page.getByRole('radio', {name: coach.nameEn}).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', {name: 'Noura'})).toContainText('Coach');
  const linkedCoach = await readJson(
    api.get(`/staff/coaches/${coach.id}`, {headers: buildHeaders(staff.token)}),
  );
  expect(linkedCoach.userId).toBe(user.id);
});

test('the role sheet keeps its choice while a coach profile is created', async ({api, page}) => {
  await createUser(api);
  await openApp(page, '/staff/users', (await createStaffUser(api)).token);
  await pressButton(page, /Noura/);
  await page.getByRole('radio', {name: /^Coach Leads/}).click();

  await pressButton(page, /^Coach profile:/);
  await addCoach(page);

  await expect(page.getByRole('radio', {name: /^Coach Leads/})).toBeChecked();
});

test('a coach created from the activity editor can be chosen there', async ({api, page}) => {
  await openApp(page, '/staff/activity-editor', (await createStaffUser(api)).token);
  await pressButton(page, /^Coach:/);
  await addCoach(page);

  await pressButton(page, /^Coach:/);
  await page.getByRole('radio', {name: 'Fahad'}).click();

  await expect(page.getByRole('button', {name: 'Coach: Fahad'})).toBeVisible();
});

test('a session shows a new booking live', async ({api, page}) => {
  const session = await createSession(api);
  await openApp(page, `/staff/sessions/${session.id}`, (await createStaffUser(api)).token);
  await expect(page.getByLabel('Booked: 0')).toBeVisible();

  await createBooking(api, (await createUser(api)).token, session.id, 2);

  await expect(page.getByLabel('Booked: 2')).toBeVisible();
});

test('a deleted session leaves the list of its activity', async ({api, page}) => {
  const {activityId} = await createSession(api);
  await openApp(page, `/staff/activities/${activityId}`, (await createStaffUser(api)).token);
  await pressButton(page, /0 of 8 booked/);

  await pressButton(page, 'Delete session');
  await pressButton(page, 'Yes, delete');

  await expect(page.getByText('No upcoming sessions')).toBeVisible();
});

test('signing out of the console leads to Welcome', async ({api, page, t}) => {
  await openApp(page, '/staff/today', (await createStaffUser(api)).token);

  await signOut(page);

  await expect(page.getByRole('button', {name: t('auth.phone.continue')})).toBeVisible();
});

test('the app restarts in the console', async ({api, page}) => {
  await openApp(page, '/profile', (await createStaffUser(api)).token);
  await pressButton(page, 'Staff console');

  await openApp(page);

  await expect(page.getByRole('tab', {name: 'Catalogue'})).toBeVisible();
});
