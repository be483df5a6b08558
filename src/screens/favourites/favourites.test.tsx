import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildActivity} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const FAVOURITE_PATH = '/favourites/activity/activity-1';

async function pressFavouriteButton(options = {}) {
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity());
  await renderApp('ActivityDetail', {activityId: 'activity-1'}, options);
  await userEvent.press(
    await screen.findByRole('checkbox', {name: 'Favourite: Padel social night'}),
  );
}

it('fills the heart before the server responds', async () => {
  fakeApi.onPut(FAVOURITE_PATH).reply(() => new Promise(() => undefined));

  await pressFavouriteButton();

  expect(await screen.findByRole('checkbox', {checked: true})).toBeOnTheScreen();
});

it('empties the heart and says why when saving fails', async () => {
  fakeApi.onPut(FAVOURITE_PATH).reply(500);

  await pressFavouriteButton();

  expect(await screen.findByText(/problem on our side/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', {checked: false})).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await pressFavouriteButton({user: null});

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('removes a saved activity that has no session on sale', async () => {
  fakeApi.onGet('/favourites/ids').reply(200, {activityIds: ['activity-1'], coachIds: []});
  fakeApi
    .onGet('/favourites')
    .reply(200, {activities: [{activity: buildActivity(), session: null}], coaches: []});
  fakeApi.onDelete(FAVOURITE_PATH).reply(204);
  await renderApp('Favourites');

  await userEvent.press(await screen.findByRole('checkbox', {checked: true}));

  await waitFor(() => expect(fakeApi.history.delete).toMatchObject([{url: FAVOURITE_PATH}]));
});

it('offers Browse when nothing is saved', async () => {
  fakeApi.onGet('/favourites').reply(200, {activities: [], coaches: []});

  await renderApp('Favourites');

  expect(await screen.findByRole('button', {name: 'Browse activities'})).toBeOnTheScreen();
});
