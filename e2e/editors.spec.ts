import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {choosePhotos} from './support/photos';
import {buildHeaders, createSession, createUser, readJson} from './support/server';

async function openAsStaff(page, api, path) {
  const {token} = await createUser(api, {role: 'staff'});
  await openApp(page, path, token);
  return token;
}

test('a new draft keeps its uploaded photos', async ({api, page}) => {
  await openAsStaff(page, api, '/staff/activity-editor');

  await choosePhotos(page, 'Add photos', ['padel', 'yoga']);
  await page.getByRole('textbox', {name: 'Title in English'}).fill('Sunset padel');
  await page.getByRole('button', {name: /^Area:/}).click();
  await page.getByRole('radio', {name: 'Salmiya'}).click();
  await expect(page.getByLabel('Uploading photo')).toHaveCount(0);
  const responsePromise = page.waitForResponse('**/staff/activities');
  await page.getByRole('button', {name: 'Save draft'}).click();

  const draft = await (await responsePromise).json();
  await expect(page).toHaveURL(`/staff/activities/${draft.id}`);
  expect(draft.published).toBe(false);
  expect(draft.images).toHaveLength(2);
  await expect(await api.get(draft.images[0].cardUrl)).toBeOK();
});

test('saving moves to the first error', async ({api, page}) => {
  await openAsStaff(page, api, '/staff/activity-editor');
  const titleInput = page.getByRole('textbox', {name: 'Title in English'});

  await page.getByRole('button', {name: 'Save draft'}).click();
  await expect(titleInput).toBeFocused();
  await titleInput.fill('Sunset padel');
  await page.getByRole('button', {name: 'Save draft'}).click();

  await expect(page.getByText('Please choose one.')).toBeInViewport();
});

test('saving shows the error under the first invalid input', async ({api, page}) => {
  const {id} = await createSession(api);
  await openAsStaff(page, api, `/staff/sessions/${id}/edit`);
  const capacityInput = page.getByRole('textbox', {name: 'Capacity'});
  await capacityInput.clear();
  await capacityInput.evaluate(input => input.scrollIntoView({block: 'end'}));

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText(/Enter a whole number/)).toBeInViewport({ratio: 1});
});

test('the last input and Save fit in the height that a keyboard leaves', async ({api, page}) => {
  await page.setViewportSize({width: 360, height: 380});
  await openAsStaff(page, api, '/staff/activity-editor');

  await page.getByRole('textbox', {name: 'Map pin'}).click();

  await expect(page.getByRole('textbox', {name: 'Map pin'})).toBeInViewport({ratio: 1});
  await expect(page.getByRole('button', {name: 'Save draft'})).toBeInViewport({ratio: 1});
});

test('leaving with an unsaved photo asks first', async ({api, page}) => {
  await openAsStaff(page, api, '/staff/coach-editor');
  await choosePhotos(page, 'Add photo', ['yoga']);
  await expect(page.getByRole('button', {name: 'Change photo'})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Discard changes'}).click();

  await expect(page.getByText('New coach')).toBeHidden();
});

test('a new coach is saved with a photo and specialties', async ({api, page}) => {
  await openAsStaff(page, api, '/staff/coach-editor');

  await choosePhotos(page, 'Add photo', ['yoga']);
  await page.getByRole('textbox', {name: 'Name in English'}).fill('Dalal');
  await page.getByRole('textbox', {name: 'Name in Arabic'}).fill('دلال');
  await page.getByRole('checkbox', {name: 'Yoga'}).click();
  await expect(page.getByLabel('Uploading photo')).toHaveCount(0);
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('New coach')).toBeHidden();
  expect(await readJson(api.get('/coaches'))).toMatchObject([
    {nameEn: 'Dalal', nameAr: 'دلال', specialties: ['yoga'], photo: {key: expect.any(String)}},
  ]);
});

test('the second of two edits is refused and can load the first', async ({api, page}) => {
  const {activityId} = await createSession(api);
  const token = await openAsStaff(page, api, `/staff/activity-editor?activityId=${activityId}`);
  const titleInput = page.getByRole('textbox', {name: 'Title in English'});
  await titleInput.fill('Second edit');
  const headers = buildHeaders(token);
  await page.route(
    `**/staff/activities/${activityId}`,
    async (route, request) => {
      const data = {...request.postDataJSON(), titleEn: 'First edit'};
      await readJson(api.put(request.url(), {headers, data}));
      await route.continue();
    },
    {times: 1},
  );

  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText(/Someone else changed this/)).toBeVisible();
  await expect(titleInput).toHaveValue('Second edit');
  await page.getByRole('button', {name: 'Load latest'}).click();

  await expect(titleInput).toHaveValue('First edit');
});
