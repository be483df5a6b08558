import {screen, userEvent} from '@testing-library/react-native';

import {fakeApi} from '../../../testing/fakeNetwork';
import {renderApp} from '../../../testing/renderApp';
import {buildStaffSession, STAFF_USER} from '../../../testing/staffBuilders';

const SESSION_URL = '/staff/sessions/session-1';

async function renderSession(overrides = {}) {
  fakeApi.onGet(SESSION_URL).reply(200, buildStaffSession(overrides));
  await renderApp('StaffSession', {sessionId: 'session-1'}, {user: STAFF_USER});
}

it('cannot be confirmed without the preview', async () => {
  fakeApi.onGet(`${SESSION_URL}/cancellation-preview`).reply(500);
  await renderSession();

  await userEvent.press(await screen.findByRole('button', {name: 'Cancel session'}));
  await screen.findByRole('button', {name: 'Retry'});

  expect(screen.getByRole('button', {name: 'Yes, cancel session'})).toBeDisabled();
});

it('offers no change to a cancelled session', async () => {
  await renderSession({status: 'cancelled'});

  await screen.findByText(/This session is cancelled/);

  expect(
    screen.queryByRole('button', {name: /(Edit|Cancel|Delete) session/}),
  ).not.toBeOnTheScreen();
});
