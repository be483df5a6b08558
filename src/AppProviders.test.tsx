import {act, screen} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import {usePreferencesStore} from './store/preferencesStore';
import {renderApp} from './testing/renderApp';

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('with the theme %s, gives system views the colour scheme %s', async (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('About');
  await screen.findAllByRole('heading');

  await act(() => usePreferencesStore.setState({theme}));

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
