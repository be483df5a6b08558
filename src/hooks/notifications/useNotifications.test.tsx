import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {useAuthStore} from '../../store/authStore';
import {useNotificationsStore} from '../../store/notificationsStore';
import {buildBooking, buildUser, CURRENT_TIME} from '../../testing/builders';
import {fakeNotifications} from '../../testing/fakeDeviceServices';
import {
  fakeApi,
  getRequestBodies,
  receiveLiveMessage,
  stubBookingList,
} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

async function renderWithTrigger(options = {}) {
  stubBookingList([buildBooking()]);
  const deviceServices = await renderApp('Tabs', {screen: 'Profile'}, options);
  await waitFor(() => expect(fakeNotifications.scheduled).toHaveLength(1));
  return deviceServices;
}

beforeEach(() => {
  useNotificationsStore.setState({issuedReminders: []});
});

test('registers the saved installation token', async () => {
  useNotificationsStore.setState({pushToken: 'saved-token'});

  await renderWithTrigger();

  expect(getRequestBodies('put', '/me/push-token')).toEqual([{pushToken: 'saved-token'}]);
});

test('does not ask for permission at launch', async () => {
  const {notifications} = await renderWithTrigger();

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('writes the reminder in the language of the app', async () => {
  await renderWithTrigger({language: 'ar'});

  expect(fakeNotifications.scheduled[0].title).toBe('اقترب موعدك');
});

test('a new lead time moves the trigger', async () => {
  const reminderAt = '2027-01-14T16:30:00Z';
  await renderWithTrigger();
  fakeApi.onPatch('/me', {reminderLeadMin: 1440}).reply(200, buildUser({reminderLeadMin: 1440}));
  stubBookingList([buildBooking({reminderAt})]);

  await fireEvent.press(screen.getByText('Remind me'));
  await fireEvent.press(await screen.findByText('24 hours before'));

  await waitFor(() =>
    expect(fakeNotifications.scheduled).toMatchObject([{sendAt: Date.parse(reminderAt)}]),
  );
});

test('a pushed cancellation replaces the reminder', async () => {
  await renderWithTrigger();
  stubBookingList([]);
  const notification = {kind: 'session_cancelled', bookingId: 'booking-1', sendAt: CURRENT_TIME};

  await receiveLiveMessage({type: 'notification', notification});

  await waitFor(() =>
    expect(fakeNotifications).toMatchObject({scheduled: [], displayed: [notification]}),
  );
});

test('a sign-out clears the triggers', async () => {
  await renderWithTrigger();

  await act(() => useAuthStore.setState({token: null}));

  await waitFor(() => expect(fakeNotifications.scheduled).toEqual([]));
});

test('a press that launches the app opens the ticket', async () => {
  fakeNotifications.launchPath = '/tickets/booking-1';
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking());

  await renderApp('Tabs');

  expect(await screen.findByText(/K7M4/)).toBeOnTheScreen();
});
