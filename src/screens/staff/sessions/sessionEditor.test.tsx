import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildRefusal} from '../../../testing/builders';
import {fakeApi, getRequestBodies} from '../../../testing/fakeNetwork';
import {renderApp} from '../../../testing/renderApp';
import {
  buildStaffActivity,
  buildStaffSession,
  buildStaffTournament,
  STAFF_USER,
} from '../../../testing/staffBuilders';

const ACTIVITY_URL = '/staff/activities/activity-1';
const SESSION_URL = '/staff/sessions/session-1';

async function renderEditSession(session = buildStaffSession()) {
  fakeApi.onGet(SESSION_URL).reply(200, session);
  await renderApp('EditSession', {sessionId: session.id}, {user: STAFF_USER});
  await screen.findByLabelText('Price');
}

async function renderNewSession({upcoming = [], ended = []} = {}) {
  fakeApi.onGet(ACTIVITY_URL).reply(200, buildStaffActivity());
  fakeApi
    .onGet(`${ACTIVITY_URL}/sessions`)
    .reply(({params}) => [200, {items: params.ended ? ended : upcoming, nextCursor: null}]);
  await renderApp('NewSession', {activityId: 'activity-1', day: '2027-01-22'}, {user: STAFF_USER});
  await screen.findByLabelText('Price');
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', {name: 'Save'}));
}

it('saves Kuwait time, fils and the loaded version', async () => {
  await renderEditSession(buildStaffSession({version: 3}));

  await fireEvent.changeText(screen.getByLabelText('Price'), '٦٫٥');
  await pressSave();

  expect(getRequestBodies('put', SESSION_URL)).toEqual([
    {day: '2027-01-15', time: '19:30', durationMin: 90, capacity: 8, priceFils: 6500, version: 3},
  ]);
});

it.each([
  ['AM', '00:30'],
  ['PM', '12:30'],
])('saves 12:30 %s as %s', async (period, expectedTime) => {
  await renderEditSession();

  await userEvent.press(screen.getByRole('button', {name: 'Start time: 7:30 PM'}));
  await userEvent.press(screen.getByRole('radio', {name: '12'}));
  await userEvent.press(screen.getByRole('radio', {name: period}));
  await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  await pressSave();

  expect(getRequestBodies('put', SESSION_URL)).toMatchObject([{time: expectedTime}]);
});

describe('a booked session', () => {
  beforeEach(() => renderEditSession(buildStaffSession({takenCount: 1})));

  it('is not moved before a confirmation', async () => {
    await fireEvent.changeText(screen.getByLabelText('Duration'), '60');
    await pressSave();

    expect(await screen.findByText(/Everyone who booked is told the new time/)).toBeOnTheScreen();
    expect(getRequestBodies('put', SESSION_URL)).toEqual([]);
  });

  it('is moved after the confirmation', async () => {
    await fireEvent.changeText(screen.getByLabelText('Duration'), '60');
    await pressSave();
    await userEvent.press(await screen.findByRole('button', {name: 'Move and notify'}));

    expect(getRequestBodies('put', SESSION_URL)).toMatchObject([{durationMin: 60}]);
  });

  it('changes price without a confirmation', async () => {
    await fireEvent.changeText(screen.getByLabelText('Price'), '7');
    await pressSave();

    expect(getRequestBodies('put', SESSION_URL)).toMatchObject([{priceFils: 7000}]);
  });
});

it('saves over the latest version after an edit conflict', async () => {
  fakeApi.onPut(SESSION_URL).reply(409, buildRefusal('edit_conflict'));
  await renderEditSession();
  await pressSave();
  fakeApi.onGet(SESSION_URL).reply(200, buildStaffSession({version: 2, capacity: 12}));

  await userEvent.press(await screen.findByRole('button', {name: 'Load latest'}));
  await screen.findByDisplayValue('12');
  await pressSave();

  expect(getRequestBodies('put', SESSION_URL)[1]).toMatchObject({version: 2, capacity: 12});
});

it.each(['upcoming', 'ended'])('prefills a new session from an %s one', async period => {
  await renderNewSession({[period]: [buildStaffSession()]});

  await pressSave();

  expect(getRequestBodies('post', '/staff/sessions')).toMatchObject([
    {day: '2027-01-22', time: '19:30', durationMin: 90, capacity: 8, priceFils: 5000},
  ]);
});

it('requires a weekday for a weekly repeat', async () => {
  await renderNewSession();

  await userEvent.press(await screen.findByRole('switch', {name: /Repeat weekly/}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Friday', checked: true}));
  await pressSave();

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

describe('a tournament with one team', () => {
  beforeEach(async () => {
    const tournament = buildStaffTournament({registeredTeams: 1});
    fakeApi.onGet(SESSION_URL).reply(200, buildStaffSession({tournament}));
    await renderApp('EditSession', {sessionId: 'session-1'}, {user: STAFF_USER});
    await screen.findByLabelText('Fee per team');
  });

  it('refuses a maximum size below the minimum', async () => {
    await fireEvent.changeText(screen.getByLabelText('Maximum size'), '٢');
    await pressSave();

    expect(screen.getByText('Can’t be below the minimum.')).toBeOnTheScreen();
  });

  it('requires the fee of an open role', async () => {
    await fireEvent.changeText(screen.getByLabelText('Fee per player'), '');
    await pressSave();

    expect(screen.getByText('Enter a price, or 0 if it’s free.')).toBeOnTheScreen();
  });

  it('saves a closed role without a fee', async () => {
    await fireEvent.changeText(screen.getByLabelText('Fee per player'), '');
    await userEvent.press(screen.getByRole('switch', {name: /Solo players/}));
    await pressSave();

    expect(getRequestBodies('put', SESSION_URL)).toMatchObject([
      {tournament: {isPlayerOpen: false, playerFeeFils: 0, teamFeeFils: 40_000}},
    ]);
  });

  it('needs no capacity if it is for teams only', async () => {
    await fireEvent.changeText(screen.getByLabelText('Capacity'), '');
    await userEvent.press(screen.getByRole('switch', {name: /Solo players/}));
    await userEvent.press(screen.getByRole('switch', {name: /Supporters/}));
    await pressSave();

    expect(getRequestBodies('put', SESSION_URL)).toMatchObject([{capacity: 1}]);
  });

  it('asks before it is moved', async () => {
    await fireEvent.changeText(screen.getByLabelText('Duration'), '60');
    await pressSave();

    expect(screen.getByText('Move this session?')).toBeOnTheScreen();
  });
});
