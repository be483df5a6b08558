import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildActivity, buildArea, buildRefusal, buildUser} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const ACTIVITY_URL = '/staff/activities/activity-1';

function buildImage(key) {
  return {key, cardUrl: `/media/${key}-card.jpg`, fullUrl: `/media/${key}-full.jpg`};
}

async function renderEditor(imageKeys = [], saveResponse = [500]) {
  const activity = buildActivity({images: imageKeys.map(buildImage)});
  fakeApi.onGet(ACTIVITY_URL).reply(200, {...activity, featured: false, version: 3});
  fakeApi.onPut(ACTIVITY_URL).reply(...saveResponse);
  fakeApi.onGet(`${ACTIVITY_URL}/sessions`).reply(200, {items: [], nextCursor: null});
  fakeApi.onGet('/areas').reply(200, [buildArea()]);
  fakeApi.onGet('/coaches').reply(200, []);
  const deviceServices = await renderApp(
    'ActivityEditor',
    {activityId: 'activity-1'},
    {user: buildUser({role: 'staff'})},
  );
  await screen.findByLabelText('Title in English');
  return deviceServices;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

async function pickPhotos({pickImages}, photoCount) {
  pickImages.mockResolvedValue(Array(photoCount).fill({uri: 'file:///photo.jpg', file: 'photo'}));
  await pressButton('Add photos');
}

async function saveAndGetBody() {
  await pressButton('Save');
  await waitFor(() => expect(getRequestBodies('put', ACTIVITY_URL)).toHaveLength(1));
  return getRequestBodies('put', ACTIVITY_URL)[0];
}

it('saves the parsed fields with the loaded version', async () => {
  await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('Minimum age'), '١٦');
  await fireEvent.changeText(screen.getByLabelText('Map pin'), '29.3، 48.1');
  await fireEvent.press(screen.getByRole('switch', {name: /Featured/}));

  expect(await saveAndGetBody()).toMatchObject({
    ageMin: 16,
    lat: 29.3,
    lng: 48.1,
    featured: true,
    version: 3,
  });
});

it('saves no sport for an art activity', async () => {
  await renderEditor();

  await fireEvent.press(screen.getByRole('radio', {name: 'Art'}));

  expect(await saveAndGetBody()).toMatchObject({category: 'art', sport: null});
});

it('clears the missing title error when the Arabic title is typed', async () => {
  await renderApp('ActivityEditor', undefined, {user: buildUser({role: 'staff'})});
  await pressButton('Save draft');
  await screen.findByText(/Add a title/);

  await fireEvent.changeText(screen.getByLabelText('Title in Arabic'), 'بادل');

  await waitFor(() => expect(screen.queryByText(/Add a title/)).toBeNull());
});

it('keeps its input when saving fails', async () => {
  await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('Title in English'), 'Sunset padel');
  await pressButton('Save');

  expect(await screen.findByText(/problem on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title in English')).toHaveDisplayValue('Sunset padel');
});

it('shows a field refusal until that field changes', async () => {
  await renderEditor(
    [],
    [422, {...buildRefusal('title_required', {context: 'ar'}), fields: ['titleAr']}],
  );
  await pressButton('Save');
  await screen.findByText(/needs an Arabic title/);

  await fireEvent.changeText(screen.getByLabelText('Title in Arabic'), 'بادل');

  await waitFor(() => expect(screen.queryByText(/needs an Arabic title/)).toBeNull());
});

it.each([
  ['Photo 3', 'Use as cover', ['c', 'a', 'b']],
  ['Photo 3', 'Move earlier', ['a', 'c', 'b']],
  ['Photo 1 · Cover', 'Move later', ['b', 'a', 'c']],
  ['Photo 2', 'Remove photo', ['a', 'c']],
])('saves the order after %s: %s', async (photoName, actionName, expectedKeys) => {
  await renderEditor(['a', 'b', 'c']);

  await pressButton(photoName);
  await pressButton(actionName);

  expect((await saveAndGetBody()).images).toEqual(expectedKeys);
});

it('shows the progress of an upload', async () => {
  fakeApi.onPost('/staff/images').reply(() => new Promise(() => undefined));
  await pickPhotos(await renderEditor(), 1);

  await act(() => fakeApi.history.post.at(-1).onUploadProgress({progress: 0.4}));

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

it.each([
  ['pending', () => new Promise(() => undefined)],
  ['failed', () => [500]],
])('refuses to save with a %s upload', async (_status, replyToUpload) => {
  fakeApi.onPost('/staff/images').reply(replyToUpload);
  await pickPhotos(await renderEditor(), 1);

  await pressButton('Save');

  expect(await screen.findByText(/hasn’t uploaded yet/)).toBeOnTheScreen();
  expect(getRequestBodies('put', ACTIVITY_URL)).toEqual([]);
});

it('retries a failed upload', async () => {
  fakeApi.onPost('/staff/images').replyOnce(500);
  fakeApi.onPost('/staff/images').replyOnce(201, buildImage('b'));
  await pickPhotos(await renderEditor(['a']), 1);

  await pressButton('Retry');
  await waitFor(() => expect(screen.queryByLabelText('Uploading photo')).toBeNull());

  expect((await saveAndGetBody()).images).toEqual(['a', 'b']);
});

it('stops at 8 photos and says so', async () => {
  fakeApi.onPost('/staff/images').reply(201, buildImage('h'));

  await pickPhotos(await renderEditor([...'abcdefg']), 3);

  expect(await screen.findByText(/The limit is 8 photos/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /^Photo \d/})).toHaveLength(8);
  expect(screen.queryByRole('button', {name: 'Add photos'})).toBeNull();
});
