import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildActivity, buildBooking, buildRefusal, buildTeam} from '../../testing/builders';
import {fakeApi, stubBookingList} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {readStorage} from '../../testing/storage';

const PARAMS = {bookingId: 'booking-1'};
const TICKET_CODE = buildBooking().ticket.code;

function buildMemberBooking(overrides = {}) {
  const team = buildTeam({isCaptain: false, canEdit: false, canLeave: true});
  return buildBooking({kind: 'team', team, ...overrides});
}

function stubBooking(booking) {
  stubBookingList([booking]);
  fakeApi.onGet('/bookings/booking-1').reply(200, booking);
}

/** Makes refetches fail, so that only the action under test can change the cache. */
function failBookingRequests() {
  fakeApi.onGet('/bookings').reply(500);
  fakeApi.onGet('/bookings/booking-1').reply(500);
}

async function renderWithCachedBooking(screenName, booking) {
  stubBooking(booking);
  await renderApp(screenName, PARAMS);
  await waitFor(async () => expect(await readStorage()).toContain(TICKET_CODE));
  failBookingRequests();
}

async function triggerRefetch() {
  await act(() => onlineManager.setOnline(false));
  await act(() => onlineManager.setOnline(true));
}

it('shows a member the ticket without its cancellation', async () => {
  stubBooking(buildMemberBooking());

  await renderApp('Ticket', PARAMS);

  expect(await screen.findByRole('img', {name: 'Ticket QR code'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Cancel/})).not.toBeOnTheScreen();
});

it('shows an excluded member the restriction', async () => {
  const restriction = buildRefusal('audience_mismatch', {context: 'women'});
  stubBooking(
    buildMemberBooking({activity: buildActivity({audience: 'women'}), ticket: null, restriction}),
  );

  await renderApp('Ticket', PARAMS);

  expect(await screen.findByText(/This event is for women only/)).toBeOnTheScreen();
});

it('flags a team under its minimum size', async () => {
  stubBooking(buildBooking({kind: 'team', team: buildTeam({teamMin: 4, missingMemberCount: 1})}));

  await renderApp('Team', PARAMS);

  expect(await screen.findByText(/1 member short of the minimum of 4/)).toBeOnTheScreen();
});

it('shows the regenerated ticket after a member is removed', async () => {
  const booking = buildBooking({kind: 'team', team: buildTeam()});
  await renderWithCachedBooking('Team', booking);
  fakeApi
    .onDelete('/bookings/booking-1/team/members/member-2')
    .reply(200, {...booking, ticket: {code: 'B2C3D4E5', qrPayload: '1.booking-1.new'}});

  await userEvent.press(await screen.findByRole('button', {name: /Remove .Fahad/}));
  await userEvent.press(await screen.findByRole('button', {name: 'Remove member'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Show ticket'}));

  expect(await screen.findByText(/B2C3.D4E5/)).toBeOnTheScreen();
});

it('erases the cached ticket of a member who leaves', async () => {
  await renderWithCachedBooking('Team', buildMemberBooking());
  fakeApi.onPost('/bookings/booking-1/team/leave').reply(204);

  await userEvent.press(await screen.findByRole('button', {name: 'Leave team'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Yes, leave'}));

  await waitFor(async () => expect(await readStorage()).not.toContain(TICKET_CODE));
});

it('erases the cached ticket of a team that is no longer listed', async () => {
  await renderWithCachedBooking('Inbox', buildMemberBooking());
  stubBookingList([]);

  await triggerRefetch();

  await waitFor(async () => expect(await readStorage()).not.toContain(TICKET_CODE));
});

it('erases the cached ticket of a booking that is no longer found', async () => {
  await renderWithCachedBooking('Ticket', buildMemberBooking());
  fakeApi.onGet('/bookings/booking-1').reply(404, buildRefusal('not_found'));

  await triggerRefetch();

  await waitFor(async () => expect(await readStorage()).not.toContain(TICKET_CODE));
});
