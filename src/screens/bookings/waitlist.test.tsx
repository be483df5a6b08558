import {screen, userEvent} from '@testing-library/react-native';

import {buildActivity, buildSession} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const WAITING_ENTRY = {
  id: 'entry-1',
  qty: 2,
  position: 3,
  offerExpiresAt: null,
  activity: buildActivity(),
  session: buildSession(),
};
const OFFERED_ENTRY = {...WAITING_ENTRY, position: null, offerExpiresAt: '2027-01-11T09:30:00Z'};

async function renderBookings() {
  fakeApi.onGet('/bookings').reply(200, {items: [], nextCursor: null});
  await renderApp('Tabs', {screen: 'Bookings'});
}

it.each([
  [WAITING_ENTRY, 'No. 3 in line'],
  [OFFERED_ENTRY, '2 places are reserved until 12:30 PM'],
  [{...OFFERED_ENTRY, offerExpiresAt: '2027-01-11T08:59:00Z'}, 'This offer has ended.'],
])('shows the state of an entry (%#)', async (entry, expected) => {
  fakeApi.onGet('/waitlist-entries').reply(200, [entry]);

  await renderBookings();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['Leave', 'Leave waitlist', WAITING_ENTRY],
  ['Decline', 'Decline offer', OFFERED_ENTRY],
])('removes the entry after %s is confirmed', async (action, confirmation, entry) => {
  fakeApi
    .onGet('/waitlist-entries')
    .reply(() => [200, fakeApi.history.delete.length ? [] : [entry]]);
  fakeApi.onDelete('/waitlist-entries/entry-1').reply(204);
  await renderBookings();

  await userEvent.press(await screen.findByRole('button', {name: action}));
  await userEvent.press(await screen.findByRole('button', {name: confirmation}));

  expect(await screen.findByRole('button', {name: 'Browse activities'})).toBeOnTheScreen();
});

it('offers Retry when only the waitlist fails to load', async () => {
  fakeApi.onGet('/waitlist-entries').reply(500);

  await renderBookings();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
