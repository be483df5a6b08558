import {screen, userEvent} from '@testing-library/react-native';

import {buildOwnership, buildPackage} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

beforeEach(() => {
  fakeApi.onGet('/packages').reply(200, {items: [buildPackage()], nextCursor: null});
});

it('asks a guest to sign in before buying', async () => {
  await renderApp('Tabs', {screen: 'Packages'}, {user: null});

  await userEvent.press(await screen.findByRole('button', {name: 'Buy'}));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('shows an active package from a later page', async () => {
  fakeApi
    .onGet('/package-ownerships')
    .reply(({params}) => [
      200,
      params.cursor
        ? {items: [buildOwnership()], nextCursor: null}
        : {items: [buildOwnership({id: 'ownership-2', status: 'expired'})], nextCursor: 'page-2'},
    ]);

  await renderApp('Tabs', {screen: 'Packages'});

  expect(await screen.findByText('Valid until 28 Feb 2027')).toBeOnTheScreen();
});
