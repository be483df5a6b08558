import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Linking, Platform} from 'react-native';

import {pressButton} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';

async function openLanguageSheet() {
  await renderApp('Tabs', {screen: 'Profile'}, {user: null});
  await pressButton(/Language/);
}

it('moves the screen reader to its title', async () => {
  await openLanguageSheet();

  const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect([target.props.children, eventType]).toEqual(['Language', 'focus']);
});

it('hides the screen below it from TalkBack', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await openLanguageSheet();
  platform.restore();

  expect(screen.queryByRole('tab', {name: 'Profile'})).toBeNull();
});

it('closes when a link opens another screen', async () => {
  await openLanguageSheet();
  const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(() => openLink({url: 'yamaa://coaches'}));

  expect(screen.queryAllByRole('radio', {includeHiddenElements: true})).toEqual([]);
});
