import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

async function signOut() {
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  await userEvent.press(screen.getByRole('button', {name: 'Yes, sign out'}));
}

it('shows the name of the signed-in user', async () => {
  await renderApp('Tabs', {screen: 'Profile'});

  expect(await screen.findByText('Noura')).toBeOnTheScreen();
});

it('offers sign-in to a guest', async () => {
  await renderApp('Tabs', {screen: 'Profile'}, {user: null});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it('restarts right-to-left when Arabic is chosen', async () => {
  const {locale} = await renderApp('Tabs', {screen: 'Profile'});

  await userEvent.press(await screen.findByRole('button', {name: /Language/}));
  await userEvent.press(screen.getByRole('radio', {name: 'العربية'}));

  expect(locale.restartWithDirection).toHaveBeenCalledWith(true);
});

it('revokes the token on sign-out', async () => {
  fakeApi.onPost('/auth/sign-out').reply(204);
  await renderApp('Tabs', {screen: 'Profile'});

  await signOut();

  const request = fakeApi.history.post.find(({url}) => url === '/auth/sign-out');
  expect(request?.headers?.Authorization).toBe('Bearer test-token');
});

it('deletes the saved token on sign-out while offline', async () => {
  fakeApi.onPost('/auth/sign-out').networkError();
  const {tokenStorage} = await renderApp('Tabs', {screen: 'Profile'});

  await signOut();

  expect(await tokenStorage.loadToken()).toBeNull();
});

describe('with only a terms address in the settings', () => {
  beforeEach(async () => {
    fakeApi
      .onGet('/app-settings')
      .reply(200, {termsUrl: 'https://example.com/terms', privacyUrl: null});
    await renderApp('Tabs', {screen: 'Profile'});
    await screen.findByText('Terms of use');
  });

  it('opens the terms', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

    await userEvent.press(screen.getByRole('button', {name: 'Terms of use'}));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
  });

  it('has no privacy row', () => {
    expect(screen.queryByText('Privacy policy')).not.toBeOnTheScreen();
  });
});
