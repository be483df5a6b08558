/** Renders the routes that have no test file of their own. */
import {screen} from '@testing-library/react-native';

import {buildOwnership, buildPackage, CURRENT_TIME} from '../testing/builders';
import {fakeApi} from '../testing/fakeNetwork';
import {buildPayment} from '../testing/paymentBuilders';
import {renderApp} from '../testing/renderApp';
import {
  buildStaffActivity,
  buildStaffBooking,
  buildStaffPayment,
  buildStaffRoster,
  STAFF_USER,
} from '../testing/staffBuilders';

function buildPage(item) {
  return {items: [item], nextCursor: null};
}

const RESPONSE_BY_URL = {
  '/coach/sessions/session-1/roster': buildStaffRoster(),
  '/package-ownerships': buildPage(buildOwnership({status: 'expired'})),
  '/package-ownerships/ownership-1/credit-entries': buildPage({
    id: 'entry-1',
    reason: 'purchased',
    change: 5,
    booking: null,
    createdAt: CURRENT_TIME,
  }),
  '/packages/package-1/quote': {
    package: buildPackage(),
    totalFils: 20_000,
    paymentMethods: ['knet'],
    expiresAt: '2027-02-10T20:59:59Z',
    refusal: null,
  },
  '/payments': buildPage(buildPayment({status: 'captured'})),
  '/staff/activities': buildPage({
    ...buildStaffActivity(),
    upcomingSessionCount: 0,
    nextStartsAt: null,
  }),
  '/staff/bookings': buildPage(buildStaffBooking()),
  '/staff/payments': buildPage(buildStaffPayment()),
};

beforeEach(() => {
  for (const [url, response] of Object.entries(RESPONSE_BY_URL)) {
    fakeApi.onGet(url).reply(200, response);
  }
});

it.each([
  ['About', undefined, /SIL Open Font License/],
  ['Attention', undefined, 'Noura'],
  ['ChangeContact', {channel: 'email'}, 'Send code'],
  ['ChooseActivity', {day: '2027-01-15'}, 'Padel social night'],
  ['CoachRoster', {sessionId: 'session-1'}, 'Noura'],
  ['CreditHistory', {ownershipId: 'ownership-1'}, '+5'],
  ['EndedPackages', undefined, 'Sports 5-pack'],
  ['PackageCheckout', {packageId: 'package-1'}, 'Pay KWD 20.000'],
  ['PaymentHistory', undefined, 'Padel social night'],
  ['Sales', undefined, 'Noura'],
  ['SessionBookings', {sessionId: 'session-1'}, 'Noura'],
  [
    'VerifyContact',
    {channel: 'email', destination: 'a@example.com', resendAt: 0},
    'Enter your code',
  ],
])('renders the content of %s', async (name, params, expectedText) => {
  await renderApp(name, params, {user: STAFF_USER});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
