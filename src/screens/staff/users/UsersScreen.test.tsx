import {screen, userEvent} from '@testing-library/react-native';

import {buildRefusal} from '../../../testing/builders';
import {fakeApi, getRequestBodies} from '../../../testing/fakeNetwork';
import {renderApp} from '../../../testing/renderApp';
import {STAFF_USER} from '../../../testing/staffBuilders';

const ROLE_URL = `/staff/users/${STAFF_USER.id}/role`;

async function demoteLinkedUser() {
  fakeApi
    .onGet('/staff/users')
    .reply(200, {items: [{...STAFF_USER, coachId: 'coach-1'}], nextCursor: null});
  await renderApp('Users', undefined, {user: STAFF_USER});
  await userEvent.press(await screen.findByRole('button', {name: /Mishari/}));
  await userEvent.press(screen.getByRole('radio', {name: /Browses and books/}));
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
}

it('unlinks the coach profile of a new participant', async () => {
  await demoteLinkedUser();

  expect(getRequestBodies('put', ROLE_URL)).toEqual([{role: 'participant', coachId: null}]);
});

it('explains why the last staff account keeps its role', async () => {
  fakeApi.onPut(ROLE_URL).reply(409, buildRefusal('last_staff'));

  await demoteLinkedUser();

  expect(await screen.findByText(/only staff account/)).toBeOnTheScreen();
});
