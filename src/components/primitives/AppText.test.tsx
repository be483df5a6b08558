import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {AppText} from './AppText';

function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('announces an alert with its nested text on iOS', async () => {
  await render(
    <AppText role="alert">
      <AppText weight="Bold">Offline. </AppText>Try again.
    </AppText>,
  );

  expect(getAnnouncements()).toEqual(['Offline. Try again.']);
});

it('announces only the changes of a live text on iOS', async () => {
  const {rerender} = await render(<AppText aria-live="polite">{1}</AppText>);

  await rerender(<AppText aria-live="polite">{2}</AppText>);
  await rerender(<AppText aria-live="polite">{1}</AppText>);

  expect(getAnnouncements()).toEqual(['2', '1']);
});

it('leaves an alert to its live region on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const {getByRole} = await render(<AppText role="alert">Try again.</AppText>);
  platform.restore();

  expect(getByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(getAnnouncements()).toEqual([]);
});
