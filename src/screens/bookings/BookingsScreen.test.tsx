import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {buildBooking, buildSession, CURRENT_TIME} from '../../testing/builders';
import {fakeApi, stubBookingList} from '../../testing/fakeNetwork';
import {buildHold} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

function renderBookings(items) {
  stubBookingList(items);
  return renderApp('Tabs', {screen: 'Bookings'});
}

it('asks a guest to sign in', async () => {
  await renderApp('Tabs', {screen: 'Bookings'}, {user: null});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it.each([
  ['checked_in', 'Attended'],
  ['no_show', 'Missed'],
])('labels a past %s booking "%s"', async (status, expectedText) => {
  const session = buildSession({startsAt: '2027-01-10T09:00:00Z', endsAt: '2027-01-10T10:30:00Z'});
  await renderBookings([]);
  await screen.findByText('No upcoming bookings');
  stubBookingList([buildBooking({status, session, reminderAt: null})]);

  await userEvent.press(screen.getByRole('tab', {name: 'Past'}));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a listed ticket offline', async () => {
  fakeApi.onGet('/bookings/booking-1').networkError();
  await renderBookings([buildBooking()]);

  await userEvent.press(await screen.findByRole('button', {name: 'Show ticket'}));

  expect(await screen.findByText('K7M4-QX92')).toBeOnTheScreen();
});

it('removes a released hold from the list', async () => {
  fakeApi.onPost('/bookings/booking-1/release').reply(200, buildHold({status: 'cancelled'}));
  await renderBookings([buildHold()]);
  await userEvent.press(await screen.findByRole('button', {name: 'Release'}));
  stubBookingList([]);

  await userEvent.press(screen.getByRole('button', {name: 'Yes, release it'}));

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

it('disables paying for a hold while offline', async () => {
  await renderBookings([buildHold()]);
  const payButton = await screen.findByRole('button', {name: 'Pay KWD 5.000'});

  await act(() => onlineManager.setOnline(false));

  expect(payButton).toBeDisabled();
});

it('shows an overdue hold as expired', async () => {
  await renderBookings([buildHold({holdExpiresAt: CURRENT_TIME})]);

  expect(await screen.findByText('Hold expired')).toBeOnTheScreen();
});
