import {screen} from '@testing-library/react-native';

import {buildUser} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

it('tells a coach that no profile is linked', async () => {
  fakeApi.onGet('/coach/profile').reply(200, 'null');

  await renderApp('Tabs', {screen: 'Profile'}, {user: buildUser({role: 'coach'})});

  expect(await screen.findByText(/Ask staff to link your coach profile/)).toBeOnTheScreen();
});
