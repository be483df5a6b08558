import {screen} from '@testing-library/react-native';

import {buildActivity} from '../../../testing/builders';
import {fakeApi} from '../../../testing/fakeNetwork';
import {pressButton} from '../../../testing/interactions';
import {renderApp} from '../../../testing/renderApp';
import {buildStaffActivity, STAFF_USER} from '../../../testing/staffBuilders';

const ACTIVITY_URL = '/staff/activities/activity-1';

async function openActivity(overrides = {}) {
  const activity = buildStaffActivity(overrides);
  const listing = {...activity, upcomingSessionCount: 0, nextStartsAt: null};
  fakeApi.onGet('/staff/activities').reply(200, {items: [listing], nextCursor: null});
  fakeApi.onGet(ACTIVITY_URL).reply(200, activity);
  await renderApp('StaffTabs', {screen: 'Catalog'}, {user: STAFF_USER});
  await pressButton(new RegExp(activity.titleEn));
}

it('unpublishes after a confirmation', async () => {
  const draft = buildStaffActivity({published: false});
  await openActivity();
  await pressButton('Unpublish');
  fakeApi.onPost(`${ACTIVITY_URL}/unpublish`).reply(200, draft);
  fakeApi.onGet(ACTIVITY_URL).reply(200, draft);

  await pressButton('Yes, unpublish');

  expect(await screen.findByRole('button', {name: 'Publish'})).toBeOnTheScreen();
});

it('returns to the catalogue after a confirmed deletion', async () => {
  fakeApi.onDelete(ACTIVITY_URL).reply(204);
  await openActivity();

  await pressButton('Delete activity');
  await pressButton('Yes, delete');

  expect(await screen.findByRole('button', {name: 'New activity'})).toBeOnTheScreen();
  expect(fakeApi.history.delete).toMatchObject([{url: ACTIVITY_URL}]);
});

it('previews a draft as participants would see it', async () => {
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity({descEn: 'Rackets provided.'}));
  await openActivity({published: false});

  await pressButton('Preview');

  expect(await screen.findByText('Rackets provided.')).toBeOnTheScreen();
});
