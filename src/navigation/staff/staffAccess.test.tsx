import {act, screen, userEvent} from '@testing-library/react-native';

import {usePreferencesStore} from '../../store/preferencesStore';
import {buildRefusal, buildUser} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {STAFF_USER} from '../../testing/staffBuilders';

it('asks a guest to sign in', async () => {
  await renderApp('StaffTabs', undefined, {user: null});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it.each(['participant', 'coach'] as const)('refuses a %s', async role => {
  await renderApp('Users', undefined, {user: buildUser({role})});

  expect(await screen.findByText('This area is for staff')).toBeOnTheScreen();
});

it('closes the console when a request reveals a demotion', async () => {
  await renderApp('StaffTabs', undefined, {user: STAFF_USER});
  const nextWeekButton = await screen.findByRole('button', {name: 'Next week'});
  fakeApi.onGet('/me').reply(200, {...STAFF_USER, role: 'participant'});
  fakeApi.onGet('/staff/schedule').reply(403, buildRefusal('forbidden'));

  await userEvent.press(nextWeekButton);

  expect(await screen.findByText('This area is for staff')).toBeOnTheScreen();
});

it('offers no console to a participant', async () => {
  await renderApp('Tabs', {screen: 'Profile'});
  await screen.findByText('Noura');

  expect(screen.queryByRole('button', {name: 'Staff console'})).not.toBeOnTheScreen();
});

it('clears the staff mode on sign-out', async () => {
  await renderApp('StaffTabs', {screen: 'StaffProfile'}, {user: STAFF_USER});
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  await act(() => usePreferencesStore.setState({isStaffMode: true}));

  await userEvent.press(screen.getByRole('button', {name: 'Yes, sign out'}));

  expect(usePreferencesStore.getState().isStaffMode).toBe(false);
});
