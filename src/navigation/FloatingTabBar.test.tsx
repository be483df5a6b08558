import {screen, within} from '@testing-library/react-native';

import {renderApp} from '../testing/renderApp';

it('groups the tabs in a tab bar for VoiceOver', async () => {
  await renderApp('Tabs');
  await screen.findAllByRole('tab');

  const [tabBar] = screen.container.queryAll(({props}) => props.accessibilityRole === 'tabbar');

  expect(within(tabBar).getAllByRole('tab')).toHaveLength(5);
});
