import {recordServerTime} from '../../services/serverClock';
import {useNotificationsStore} from '../../store/notificationsStore';
import {buildBooking, CURRENT_TIME} from '../../testing/builders';
import {
  createFakeDeviceServices,
  fakeNotifications,
  fakePermissions,
} from '../../testing/fakeDeviceServices';
import {buildReminder} from './reminders';
import {ReminderScheduler} from './ReminderScheduler';

const booking = buildBooking();
const push = buildReminder({
  bookingId: booking.id,
  sendAt: booking.reminderAt,
  title: 'Soon',
  body: 'Padel',
});
const scheduler = new ReminderScheduler(createFakeDeviceServices('en', null).notifications);

function fireTriggers() {
  recordServerTime(booking.reminderAt);
  fakeNotifications.displayed.push(...fakeNotifications.scheduled.splice(0));
}

beforeEach(() => {
  useNotificationsStore.setState({issuedReminders: []});
  recordServerTime(CURRENT_TIME);
});

test('schedules the earliest 40 reminders', async () => {
  const bookings = Array.from({length: 41}, (_, index) =>
    buildBooking({id: `b${index}`, reminderAt: `2027-01-15T13:${59 - index}:00Z`}),
  );

  await scheduler.rebuildTriggers(bookings);

  const paths = fakeNotifications.scheduled.map(({path}) => path);
  expect(paths).toHaveLength(40);
  expect(paths).not.toContain('/tickets/b0');
});

test('a push replaces its pending trigger', async () => {
  // The phone's clock is a minute behind the server's.
  recordServerTime('2027-01-15T13:29:00Z');
  await scheduler.rebuildTriggers([booking]);

  await scheduler.displayPushedReminder(push);
  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications).toMatchObject({scheduled: [], displayed: [push]});
});

test('ignores a push whose trigger has fired', async () => {
  await scheduler.rebuildTriggers([booking]);
  fireTriggers();

  await scheduler.displayPushedReminder(push);

  expect(fakeNotifications.displayed).toHaveLength(1);
});

test('displays one reminder for a concurrent push and rebuild', async () => {
  recordServerTime(booking.reminderAt);

  await Promise.all([scheduler.rebuildTriggers([booking]), scheduler.displayPushedReminder(push)]);

  expect(fakeNotifications.displayed).toHaveLength(1);
});

test('displays a reminder whose inexact alarm is overdue', async () => {
  await scheduler.rebuildTriggers([booking]);
  recordServerTime(booking.reminderAt);

  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications).toMatchObject({scheduled: [], displayed: [{id: push.id}]});
});

test.each([
  ['2027-01-15T16:29:00Z', 1],
  ['2027-01-15T16:30:00Z', 0],
])('at %s, a new booking for 16:30 displays %i reminders', async (time, expectedCount) => {
  recordServerTime(time);

  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications.displayed).toHaveLength(expectedCount);
});

test('schedules another reminder for a session that moves after the first', async () => {
  const reminderAt = '2027-01-15T15:30:00Z';
  await scheduler.rebuildTriggers([booking]);
  fireTriggers();

  await scheduler.rebuildTriggers([{...booking, reminderAt}]);

  expect(fakeNotifications.scheduled).toMatchObject([{sendAt: Date.parse(reminderAt)}]);
});

test('displays no reminder without permission', async () => {
  fakePermissions.allowsNotifications = false;

  await scheduler.displayPushedReminder(push);

  expect(fakeNotifications.displayed).toEqual([]);
});

test('displays a blocked reminder once permission is granted', async () => {
  recordServerTime(booking.reminderAt);
  fakePermissions.allowsNotifications = false;
  await scheduler.displayPushedReminder(push);

  fakePermissions.allowsNotifications = true;
  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications.displayed).toHaveLength(1);
});

test('recreates a future trigger that the phone lost', async () => {
  await scheduler.rebuildTriggers([booking]);
  fakeNotifications.scheduled = [];

  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications.scheduled).toHaveLength(1);
});

test('schedules a cleared reminder again at the next sign-in', async () => {
  await scheduler.rebuildTriggers([booking]);
  await scheduler.clearNotifications();

  await scheduler.rebuildTriggers([booking]);

  expect(fakeNotifications.scheduled).toHaveLength(1);
});
