import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBooking, CURRENT_TIME} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'time_changed',
  title: 'New start time',
  body: 'Padel now starts at 8:00 PM.',
  bookingId: 'booking-1',
  packageOwnershipId: null,
  isRead: false,
  createdAt: CURRENT_TIME,
};

beforeEach(() => {
  fakeApi.onGet('/notifications').reply(200, {items: [NOTIFICATION], nextCursor: null});
  fakeApi.onGet('/notifications/unread-count').reply(200, {count: 1});
  fakeApi.onPost('/notifications/read').reply(204);
});

test('opens from the Home button that has the unread count', async () => {
  await renderApp('Tabs');

  await fireEvent.press(await screen.findByRole('button', {name: 'Notifications, 1 unread'}));

  expect(await screen.findByText('New start time')).toBeOnTheScreen();
});

test('a press opens the ticket', async () => {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());
  await renderApp('Inbox');

  await fireEvent.press(await screen.findByText('New start time'));

  expect(await screen.findByText(/K7M4/)).toBeOnTheScreen();
});

test.each([
  ['New start time', ['notification-1']],
  ['Mark all as read', null],
])('a press on "%s" marks %j as read', async (text, ids) => {
  await renderApp('Inbox');

  await fireEvent.press(await screen.findByText(text));

  await waitFor(() => expect(getRequestBodies('post', '/notifications/read')).toEqual([{ids}]));
});
