import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {buildRefusal, CURRENT_TIME} from '../../testing/builders';
import {fakeApi, receiveLiveMessage} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {
  buildRosterEntry,
  buildStaffBooking,
  buildStaffRoster,
  buildTeamEntry,
  STAFF_USER,
} from '../../testing/staffBuilders';

const ROSTER_URL = '/staff/sessions/session-1/roster';
const CHECK_IN_URL = '/staff/bookings/booking-1/check-in';
const CHECKED_IN_ENTRY = buildRosterEntry({status: 'checked_in', checkedInAt: CURRENT_TIME});
const OTHER_ENTRY = buildRosterEntry({
  bookingId: 'booking-2',
  attendeeName: 'أحمد',
  ticketCode: 'ABCD2345',
});

async function renderRoster(overrides = {}) {
  fakeApi.onGet(ROSTER_URL).reply(200, buildStaffRoster(overrides));
  await renderApp('StaffRoster', {sessionId: 'session-1'}, {user: STAFF_USER});
  await screen.findByText('Noura');
}

function stubScanOutcome(outcome) {
  const roster = buildStaffRoster({entries: [CHECKED_IN_ENTRY]});
  const booking = {...CHECKED_IN_ENTRY, id: 'booking-1', session: roster.session};
  const results = [{outcome, checkedInAt: CURRENT_TIME, booking}];
  fakeApi.onPost('/staff/scans').reply(200, {results, sessions: []});
  fakeApi.onGet(ROSTER_URL).reply(200, roster);
}

it.each(['احمد', 'abcd-٢٣'])('finds a guest by %s', async searchText => {
  await renderRoster({entries: [CHECKED_IN_ENTRY, OTHER_ENTRY]});

  await userEvent.paste(screen.getByRole('searchbox'), searchText);

  expect(screen.getByText('أحمد')).toBeOnTheScreen();
  expect(screen.queryByText('Noura')).not.toBeOnTheScreen();
});

it('hides the summary during a search', async () => {
  await renderRoster();

  await userEvent.paste(screen.getByRole('searchbox'), 'nou');

  expect(screen.queryByText('0 of 2 checked in')).not.toBeOnTheScreen();
});

it('filters out the guests who have arrived', async () => {
  await renderRoster({entries: [CHECKED_IN_ENTRY, OTHER_ENTRY]});

  await userEvent.press(screen.getByRole('radio', {name: 'Expected'}));

  expect(screen.queryByText('Noura')).not.toBeOnTheScreen();
});

it('checks a guest in', async () => {
  await renderRoster();
  stubScanOutcome('checked_in');

  await userEvent.press(screen.getByRole('button', {name: 'Check in Noura'}));

  expect(await screen.findByText(/^Checked in at 12:00/)).toBeOnTheScreen();
});

it('says that another phone has already checked a guest in', async () => {
  await renderRoster();
  stubScanOutcome('already_checked_in');

  await userEvent.press(screen.getByRole('button', {name: 'Check in Noura'}));

  expect(await screen.findByText('Already checked in at 12:00')).toBeOnTheScreen();
});

it('queues a check-in after a 2 s timeout', async () => {
  await renderRoster();
  fakeApi.onPost('/staff/scans').timeout();

  await userEvent.press(screen.getByRole('button', {name: 'Check in Noura'}));

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  expect(fakeApi.history.post.find(({url}) => url === '/staff/scans').timeout).toBe(2000);
});

it('queues a check-in while offline', async () => {
  await renderRoster();
  await act(() => onlineManager.setOnline(false));

  await userEvent.press(screen.getByRole('button', {name: 'Check in Noura'}));

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
});

it('undoes a check-in after a confirmation', async () => {
  await renderRoster({entries: [CHECKED_IN_ENTRY]});
  fakeApi.onDelete(CHECK_IN_URL).reply(200, buildStaffRoster());

  await userEvent.press(screen.getByRole('button', {name: 'Undo Noura’s check-in'}));
  await userEvent.press(screen.getByRole('button', {name: 'Undo check-in'}));

  expect(await screen.findByText('Check-in undone')).toBeOnTheScreen();
});

it('shows a check-in from another phone', async () => {
  await renderRoster();
  fakeApi.onGet(ROSTER_URL).reply(200, buildStaffRoster({entries: [CHECKED_IN_ENTRY]}));

  await receiveLiveMessage({type: 'roster', sessions: [{id: 'session-1'}]});

  expect(await screen.findByRole('button', {name: 'Undo Noura’s check-in'})).toBeOnTheScreen();
});

it('lists a duplicate scan as a conflict', async () => {
  await renderRoster({
    conflicts: [
      {
        id: 'scan-1',
        conflictReason: 'already_checked_in',
        scannedAt: CURRENT_TIME,
        staffName: 'Mishari',
        booking: null,
      },
    ],
  });

  expect(screen.getByText('This ticket was used twice.')).toBeOnTheScreen();
});

it('finds a team by one of its members', async () => {
  await renderRoster({entries: [CHECKED_IN_ENTRY, buildTeamEntry({bookingId: 'booking-2'})]});

  await userEvent.paste(screen.getByRole('searchbox'), 'fahad');

  expect(screen.getByText('Falcons')).toBeOnTheScreen();
  expect(screen.queryByText('Noura')).not.toBeOnTheScreen();
});

it.each([
  [{missingMemberCount: 1}, /1 member short/],
  [{memberRestrictions: {'member-2': buildRefusal('audience_mismatch')}}, /Fahad.*gender/],
])('flags a team with %j', async (flags, expectedText) => {
  await renderRoster({
    entries: [CHECKED_IN_ENTRY, buildTeamEntry({bookingId: 'booking-2', ...flags})],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the booking of a guest', async () => {
  await renderRoster();
  fakeApi.onGet('/staff/bookings/booking-1').reply(200, buildStaffBooking());

  await userEvent.press(screen.getByRole('button', {name: /^Noura/}));

  expect(await screen.findByRole('button', {name: 'Call'})).toBeOnTheScreen();
});
