import {screen, waitFor} from '@testing-library/react-native';

import {buildRefusal, buildUser} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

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
