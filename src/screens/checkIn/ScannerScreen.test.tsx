import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Vibration} from 'react-native';

import {useScanQueueStore} from '../../store/scanQueueStore';
import {buildRefusal, CURRENT_TIME} from '../../testing/builders';
import {fakePermissions} from '../../testing/fakeDeviceServices';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {
  buildRosterSession,
  buildStaffActivity,
  buildStaffRoster,
  buildTeamEntry,
  QR_PAYLOAD,
  STAFF_USER,
} from '../../testing/staffBuilders';

const BOOKING = {
  id: 'booking-1',
  attendeeName: 'Noura',
  kind: 'session',
  personCount: 2,
  audience: 'women',
  session: buildRosterSession(),
};
const LATER_ROSTER = buildStaffRoster({
  session: buildRosterSession({
    id: 'session-2',
    startsAt: '2027-01-11T09:45:00Z',
    activity: buildStaffActivity({titleEn: 'Desert camp'}),
  }),
  entries: [],
});

let camera;

afterEach(() => focusManager.setFocused(undefined));

function stubScanOutcome(outcome) {
  const checkedInAt = outcome.endsWith('checked_in') ? CURRENT_TIME : null;
  const booking = outcome === 'unknown' ? null : BOOKING;
  fakeApi
    .onPost('/staff/scans')
    .reply(200, {results: [{outcome, checkedInAt, booking}], sessions: []});
}

async function renderScanner(roster = buildStaffRoster()) {
  fakeApi.onGet('/staff/rosters').reply(200, [roster, LATER_ROSTER]);
  fakeApi.onGet('/staff/sessions/session-1/roster').reply(200, roster);
  ({camera} = await renderApp('Scanner', undefined, {user: STAFF_USER}));
  await screen.findByText(/0 of 2/);
}

const getCameraProps = () => camera.QrScanner.mock.lastCall[0];
const scanCode = (text = QR_PAYLOAD) => act(async () => getCameraProps().onScan(text));
const setOnline = isOnline => act(() => onlineManager.setOnline(isOnline));
const getSentScans = () => getRequestBodies('post', '/staff/scans').flatMap(body => body.scans);
const getQueue = () => useScanQueueStore.getState().queue;

async function enterCode(code) {
  await userEvent.press(screen.getByRole('button', {name: 'Enter a code'}));
  await userEvent.paste(screen.getByLabelText('Ticket code'), code);
  await userEvent.press(screen.getByRole('button', {name: 'Check in'}));
}

describe('online', () => {
  beforeEach(async () => {
    stubScanOutcome('checked_in');
    await renderScanner();
  });

  it('sends one request for a code that the camera reports 30 times', async () => {
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      await scanCode();
    }

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
    expect(getSentScans()).toHaveLength(1);
  });

  it.each([
    ['checked_in', 'Women only'],
    ['already_checked_in', 'Already checked in at 12:00'],
    ['cancelled', 'This booking was cancelled.'],
    ['too_early', /^Too early/],
    ['ended', 'This session has ended.'],
    ['wrong_session', /^This ticket is for Padel social night/],
    ['unknown', 'Invalid / wrong session'],
  ])('shows the outcome %s with %s', async (outcome, expectedText) => {
    stubScanOutcome(outcome);

    await scanCode();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('vibrates for a result', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();

    await scanCode();

    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
  });

  it('announces a result to a screen reader', async () => {
    await scanCode();
    await screen.findByText('Checked in');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Checked in.*Noura.*2\u00a0people.*Women only$/),
    );
  });

  it('scans for the session that the user switches to', async () => {
    await userEvent.press(screen.getByRole('button', {name: /Switch session/}));
    await userEvent.press(screen.getByRole('radio', {name: /Desert camp/}));

    await scanCode();

    await waitFor(() => expect(getSentScans()).toMatchObject([{sessionId: 'session-2'}]));
  });

  it('queues a scan under its own id after a 2 s timeout', async () => {
    fakeApi.onPost('/staff/scans').timeout();

    await scanCode();

    await screen.findByText('Saved offline');
    expect(fakeApi.history.post.find(({url}) => url === '/staff/scans').timeout).toBe(2000);
    expect(getQueue()).toMatchObject([{scan: {...getSentScans()[0], admittedOffline: true}}]);
  });

  it('stops the camera in the background', async () => {
    await act(() => focusManager.setFocused(false));

    expect(getCameraProps().isActive).toBe(false);
  });

  it('stops the camera behind the roster', async () => {
    await userEvent.press(screen.getByRole('button', {name: '0 of 2 checked in'}));

    expect(getCameraProps().isActive).toBe(false);
  });

  it('turns the torch on', async () => {
    await userEvent.press(screen.getByRole('button', {name: 'Turn the torch on'}));

    expect(getCameraProps().isTorchOn).toBe(true);
  });

  it('offers a restart after a camera error', async () => {
    await act(() => getCameraProps().onError());

    expect(screen.getByRole('button', {name: 'Restart camera'})).toBeOnTheScreen();
  });

  it('refuses a typed code of the wrong length', async () => {
    await enterCode('K7M4');

    expect(await screen.findByText('A ticket code has 8 letters and digits.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await renderScanner();
    await setOnline(false);
  });

  it('admits a typed code without a request', async () => {
    await enterCode(' k٧m4-qx 92');

    expect(await screen.findByText('2 of 2 checked in')).toBeOnTheScreen();
    expect(getSentScans()).toEqual([]);
  });

  it('refuses a missing ticket and shows the last sync', async () => {
    await scanCode('another ticket');

    expect(await screen.findByText(/^Last synced: Today, 12:00/)).toBeOnTheScreen();
    expect(getQueue()).toEqual([]);
  });

  it('reports a queued booking as already checked in', async () => {
    await scanCode();

    await enterCode('K7M4QX92');

    expect(await screen.findByText('Already checked in at 12:00')).toBeOnTheScreen();
  });

  it('admits nobody if the queue cannot be written', async () => {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await scanCode();

    expect(await screen.findByText(/This check-in wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 checked in')).toBeOnTheScreen();
  });

  it('reports a conflict that the upload reveals', async () => {
    await scanCode();
    stubScanOutcome('already_checked_in');

    await setOnline(true);

    expect(await screen.findByText(/^Synced with conflicts/)).toBeOnTheScreen();
  });

  it('keeps the queue when the token has expired', async () => {
    await scanCode();
    fakeApi.onPost('/staff/scans').reply(401, buildRefusal('unauthenticated'));

    await setOnline(true);

    await screen.findByRole('button', {name: 'Sign in'});
    expect(await AsyncStorage.getItem('scanQueue')).toContain(QR_PAYLOAD);
  });
});

it('opens the settings when the camera permission is denied', async () => {
  fakePermissions.allowsCamera = false;
  await renderScanner();

  await userEvent.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(camera.openSettings).toHaveBeenCalled();
});

it('warns before a sign-out with unsynced scans', async () => {
  useScanQueueStore.setState({queue: [{bookingId: 'booking-1', scan: {id: 'scan-1'}}]});
  await renderApp('StaffTabs', {screen: 'StaffProfile'}, {user: STAFF_USER});

  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));

  expect(screen.getByRole('alert', {name: /1 check-in hasn’t synced yet/})).toBeOnTheScreen();
});

describe('a team scanned offline', () => {
  beforeEach(async () => {
    const session = buildRosterSession({tournament: {confirmedTeams: 1, checkedInTeams: 0}});
    await renderScanner(buildStaffRoster({session, entries: [buildTeamEntry()]}));
    await setOnline(false);
    await scanCode();
  });

  it('lists its members', async () => {
    expect(await screen.findByText(/Fahad/)).toBeOnTheScreen();
  });

  it('counts as a team and takes no place', async () => {
    expect(await screen.findByText('Teams in: 1 of 1 · Others: 0 of 2')).toBeOnTheScreen();
  });
});

it('says when check-in opens', async () => {
  const session = buildRosterSession({checkInOpensAt: '2027-01-11T09:10:00Z'});
  fakeApi.onGet('/staff/sessions/session-1/roster').reply(200, buildStaffRoster({session}));

  await renderApp('Scanner', {sessionId: 'session-1'}, {user: STAFF_USER});

  expect(await screen.findByText('Check-in opens: Today, 12:10 PM')).toBeOnTheScreen();
});
