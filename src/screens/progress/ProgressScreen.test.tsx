import {fireEvent, screen} from '@testing-library/react-native';

import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const PROGRESS = {
  sessionCount: 1,
  hours: 1.5,
  streakWeeks: 1,
  hasAttendedThisWeek: true,
  months: [{month: '2027-01-01', sessionCount: 1}],
  categories: [{category: 'sports', sessionCount: 1, hours: 1.5}],
};

function renderProgress(overrides = {}) {
  fakeApi.onGet('/progress').reply(200, {...PROGRESS, ...overrides});
  return renderApp('Tabs', {screen: 'Progress'});
}

test.each(['Sessions: 1', 'Hours: 1.5', 'January: 1 session', 'Sports: 1 session, 1.5 hours'])(
  'gives a screen reader "%s"',
  async label => {
    await renderProgress();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

test.each([
  [5, false, 'Attend by Friday to make it 6'],
  [5, true, 'Come back next week to make it 6'],
  [0, false, 'Attend a session this week to begin'],
])(
  'explains a streak of %i, attended this week: %s',
  async (streakWeeks, hasAttendedThisWeek, expected) => {
    await renderProgress({streakWeeks, hasAttendedThisWeek});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('shows a new attendance on return to the tab', async () => {
  await renderProgress({sessionCount: 0});
  await fireEvent.press(await screen.findByRole('tab', {name: 'Profile'}));
  fakeApi.onGet('/progress').reply(200, PROGRESS);

  await fireEvent.press(screen.getByRole('tab', {name: 'Progress'}));

  expect(await screen.findByText('1-week streak')).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await renderApp('Tabs', {screen: 'Progress'}, {user: null});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
