import {screen, userEvent} from '@testing-library/react-native';

import {fakeApi, receiveLiveMessage} from '../../../testing/fakeNetwork';
import {pressButton} from '../../../testing/interactions';
import {renderApp} from '../../../testing/renderApp';
import {
  buildDaySchedule,
  buildStaffActivity,
  buildStaffSession,
  buildStaffTournament,
  STAFF_USER,
} from '../../../testing/staffBuilders';

async function renderToday(sessions = [buildStaffSession()]) {
  fakeApi.onGet('/staff/schedule').reply(200, buildDaySchedule(sessions));
  await renderApp('StaffTabs', undefined, {user: STAFF_USER});
}

it('starts the week on Saturday', async () => {
  await renderToday();

  expect((await screen.findAllByRole('radio'))[0]).toHaveAccessibleName('Sat 9 Jan');
});

it('keeps the weekday in the next week', async () => {
  await renderToday();

  await userEvent.press(await screen.findByRole('button', {name: 'Next week'}));

  expect(screen.getByRole('radio', {name: 'Mon 18 Jan'})).toBeChecked();
});

it('opens a past day from the calendar', async () => {
  await renderToday();

  await userEvent.press(await screen.findByRole('button', {name: /Choose a day/}));
  await userEvent.press(screen.getByRole('radio', {name: 'Sun 3 Jan'}));

  expect(screen.getByRole('heading', {name: '3 Jan'})).toBeOnTheScreen();
});

it('marks the session of a draft', async () => {
  await renderToday([buildStaffSession({activity: buildStaffActivity({published: false})})]);

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('counts the waitlist of a full session', async () => {
  await renderToday([buildStaffSession({booked: 8, spotsLeft: 0, waitlistCount: 3})]);

  expect(await screen.findByText('Full · 3 waiting')).toBeOnTheScreen();
});

it('counts only teams in a tournament for teams only', async () => {
  const closedRole = {feeFils: 0, isOpen: false, capacity: 8, spotsLeft: 8};
  const counts = {registeredTeams: 4, confirmedTeams: 4};
  const tournament = buildStaffTournament({...counts, player: closedRole, supporter: closedRole});

  await renderToday([buildStaffSession({tournament})]);

  expect(await screen.findByText('Full · 4 of 4 teams')).toBeOnTheScreen();
});

it('refetches the counts after a live update', async () => {
  await renderToday();
  await screen.findByText('0 of 8 booked');
  const session = buildStaffSession({booked: 2, spotsLeft: 6});
  fakeApi.onGet('/staff/schedule').reply(200, buildDaySchedule([session]));

  await receiveLiveMessage({type: 'availability', sessions: [session]});

  expect(await screen.findByText('2 of 8 booked')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const firstPage = {...buildDaySchedule([buildStaffSession()]), nextCursor: 'cursor-1'};
  const lastPage = buildDaySchedule([
    buildStaffSession({id: 'session-2', booked: 3, spotsLeft: 5}),
  ]);
  fakeApi.onGet('/staff/schedule').reply(({params}) => [200, params.cursor ? lastPage : firstPage]);

  await renderApp('StaffTabs', undefined, {user: STAFF_USER});

  expect(await screen.findByText('3 of 8 booked')).toBeOnTheScreen();
});

it('opens a session from the schedule when its request fails', async () => {
  fakeApi.onGet('/staff/sessions/session-1').networkError();
  await renderToday();

  await pressButton(/0 of 8 booked/);

  expect(await screen.findByRole('button', {name: 'Roster'})).toBeOnTheScreen();
});

it('reaches Publish from the session of a draft', async () => {
  const activity = buildStaffActivity({published: false});
  fakeApi.onGet('/staff/activities/activity-1').reply(200, activity);
  await renderToday([buildStaffSession({activity})]);

  await pressButton(/0 of 8 booked/);
  await pressButton(/90\smin/);

  expect(await screen.findByRole('button', {name: 'Publish'})).toBeOnTheScreen();
});

it('can start a new session with a new activity', async () => {
  await renderToday();

  await pressButton('New session');
  await pressButton('New activity');

  expect(await screen.findByLabelText('Title in English')).toBeOnTheScreen();
});
