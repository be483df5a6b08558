import {act, screen, userEvent} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePreferencesStore} from '../../store/preferencesStore';
import {renderApp} from '../../testing/renderApp';

describe('the status bar', () => {
  function getStatusBarStyle() {
    const [stackScreen] = screen.container.queryAll(({props}) => 'statusBarStyle' in props);
    return stackScreen.props.statusBarStyle;
  }

  it.each([
    ['Welcome', 'light'],
    ['About', 'dark'],
    ['Tabs', 'dark'],
  ])('of %s has %s text in the light theme', async (name, expected) => {
    await renderApp(name);
    await screen.findAllByRole('heading');

    expect(getStatusBarStyle()).toBe(expected);
  });

  it('of a tab follows a change of theme', async () => {
    await renderApp('Tabs');
    await userEvent.press(await screen.findByRole('tab', {name: 'Profile'}));

    await act(() => usePreferencesStore.setState({theme: 'dark'}));

    expect(getStatusBarStyle()).toBe('light');
  });
});

describe('the main button', () => {
  const BOTTOM_INSET = 34;

  function sendKeyboardEvent(eventName: string, height = 0) {
    return act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}));
  }

  async function renderForm() {
    await renderApp('SignIn', {channel: 'phone'}, {user: null});
    return screen.findByRole('button', {name: 'Send code'});
  }

  function getPaddingBelow({parent}) {
    return parent
      ? (StyleSheet.flatten(parent.props.style)?.paddingBottom ?? 0) + getPaddingBelow(parent)
      : 0;
  }

  beforeEach(() => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({top: 0, bottom: BOTTOM_INSET});
  });

  afterEach(() => sendKeyboardEvent('keyboardDidHide'));

  it.each([
    ['ios', 'keyboardWillShow', 300],
    ['android', 'keyboardDidShow', 300 - BOTTOM_INSET],
  ])('stays 16 points above a keyboard of 300 points on %s', async (os, eventName, height) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    const button = await renderForm();

    await sendKeyboardEvent(eventName, height);
    platform.restore();

    expect(getPaddingBelow(button)).toBe(316);
  });

  it('stays above a keyboard that the previous screen left open', async () => {
    await renderForm();
    await sendKeyboardEvent('keyboardDidShow', 300);
    await screen.unmount();

    expect(getPaddingBelow(await renderForm())).toBe(316);
  });

  it('returns above the home indicator when the keyboard closes', async () => {
    const button = await renderForm();
    await sendKeyboardEvent('keyboardWillShow', 300);

    await sendKeyboardEvent('keyboardWillHide');

    expect(getPaddingBelow(button)).toBe(BOTTOM_INSET);
  });
});
