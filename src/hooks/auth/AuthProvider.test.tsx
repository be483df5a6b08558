import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildBooking, buildRefusal, buildUser} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {readStorage} from '../../testing/storage';

const ARABIC_USER = buildUser({language: 'ar'});

it('signs out when the server refuses the token', async () => {
  fakeApi.onPatch('/me').reply(401, buildRefusal('unauthenticated'));

  const {tokenStorage} = await renderApp('Tabs', {screen: 'Profile'}, {user: ARABIC_USER});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(await tokenStorage.loadToken()).toBeNull();
});

it('saves the language of the app to the account', async () => {
  await renderApp('Tabs', {screen: 'Profile'}, {user: ARABIC_USER, language: 'en'});

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{language: 'en'}]));
});

it('removes the saved account and tickets on sign-out', async () => {
  fakeApi.onGet('/bookings').replyOnce(200, {items: [buildBooking()], nextCursor: null});
  await renderApp('Tabs', {screen: 'Profile'});
  await waitFor(async () => expect(await readStorage()).toContain('K7M4QX92'));
  fakeApi.onGet('/me').reply(401, buildRefusal('unauthenticated'));

  await userEvent.press(screen.getByRole('button', {name: 'Sign out'}));
  await userEvent.press(screen.getByRole('button', {name: 'Yes, sign out'}));

  await waitFor(async () => expect(await readStorage()).not.toMatch(/K7M4QX92|Noura/));
});
