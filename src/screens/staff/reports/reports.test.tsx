import {screen, userEvent} from '@testing-library/react-native';

import {buildRefusal, CURRENT_TIME} from '../../../testing/builders';
import {fakeApi} from '../../../testing/fakeNetwork';
import {renderApp} from '../../../testing/renderApp';
import {STAFF_USER} from '../../../testing/staffBuilders';

const REPORT_URL = '/staff/reports/sales';
const SALE = {grossFils: 9000, refundFils: 0, netFils: 9000, paymentCount: 1, refundCount: 0};
const REFUND = {grossFils: 0, refundFils: 2500, netFils: -2500, paymentCount: 0, refundCount: 1};
const REPORT = {
  totals: {grossFils: 9000, refundFils: 2500, netFils: 6500, paymentCount: 1, refundCount: 1},
  pendingRefundFils: 0,
  byDay: [
    {...SALE, day: '2027-01-10'},
    {...REFUND, day: '2027-01-11'},
  ],
  byCategory: [
    {...SALE, category: null},
    {...REFUND, category: 'art'},
  ],
  byMethod: [],
  attendance: {
    sessionCount: 1,
    capacity: 8,
    booked: 6,
    occupancyRate: 0.75,
    completedBooked: 0,
    noShowCount: 0,
    noShowRate: null,
  },
  topActivities: [],
};

async function renderReports() {
  fakeApi.onGet(REPORT_URL).reply(200, REPORT);
  await renderApp('StaffTabs', {screen: 'Reports'}, {user: STAFF_USER});
  await screen.findByText('By day');
}

it.each([
  'Occupancy: 75% · 6 of 8',
  'No-shows: No data yet',
  'Packages: KWD 9.000',
  'Art: KWD \u2068-2.500\u2069',
])('shows "%s"', async expected => {
  await renderReports();

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('steps to the previous day of the chart', async () => {
  await renderReports();

  await userEvent.press(screen.getByRole('button', {name: 'Previous day'}));

  expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
});

it('requests a custom period', async () => {
  await renderReports();

  await userEvent.press(screen.getByRole('button', {name: 'From: 5 Jan 2027'}));
  await userEvent.press(await screen.findByText('2'));

  expect(fakeApi.history.get.findLast(({url}) => url === REPORT_URL).params).toEqual({
    firstDay: '2027-01-02',
    lastDay: '2027-01-11',
  });
});

it('says why a period is too long', async () => {
  fakeApi.onGet(REPORT_URL).reply(422, buildRefusal('period_too_long', {limit: 366}));

  await renderApp('StaffTabs', {screen: 'Reports'}, {user: STAFF_USER});

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 366 days/);
});

it('reports a failed export', async () => {
  fakeApi.onPost('/staff/payments/export-link').reply(500);
  await renderReports();

  await userEvent.press(screen.getByRole('button', {name: 'Export payments (CSV)'}));

  expect(await screen.findByText(/problem on our side/)).toBeOnTheScreen();
});

it.each([
  [
    'role_changed',
    {oldRole: 'participant', newRole: 'coach'},
    'Mishari changed Noura’s role from Participant to Coach.',
  ],
  [
    'price_changed',
    {oldPriceFils: 5000, newPriceFils: 6500},
    'Mishari changed a session’s price from KWD 5.000 to KWD 6.500.',
  ],
  [
    'fee_changed',
    {kind: 'team', oldFeeFils: 40_000, newFeeFils: 0},
    'Mishari changed the Team fee from KWD 40.000 to KWD 0.000.',
  ],
  ['booking_cancelled', {reason: 'user_cancelled'}, 'Noura cancelled their booking.'],
  [
    'refund_changed',
    {status: 'failed', amountFils: 5000},
    'A refund of KWD 5.000 to Noura failed.',
  ],
])('describes the audit action %s in a sentence', async (action, details, expected) => {
  const entry = {
    id: 'entry-1',
    action,
    details,
    createdAt: CURRENT_TIME,
    actorName: 'Mishari',
    subjectName: 'Noura',
    session: null,
  };
  fakeApi.onGet('/staff/audit-entries').reply(200, {items: [entry], nextCursor: null});

  await renderApp('AuditLog', undefined, {user: STAFF_USER});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
