import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {AppState, Platform} from 'react-native';

import {notifications} from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER = {id: 'reminder-1', title: 'Padel', body: 'At 7:30 PM', path: '/tickets/1'};
const [[sendBackgroundEvent]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;

function buildPress(id: string) {
  return {notification: {id, data: {path: REMINDER.path}}};
}

async function resumeApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await new Promise(setImmediate);
}

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus, android: {alarm}});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  setSettings(AuthorizationStatus.AUTHORIZED);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('reads the authorization status %i as allowed: %p', async (status, expected) => {
  setSettings(status);

  expect((await notifications.getPermissions()).isAllowed).toBe(expected);
});

it.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with the alarm setting %i, schedules the alarm type %i', async (alarm, type) => {
  setSettings(AuthorizationStatus.AUTHORIZED, alarm);

  await notifications.scheduleNotification(REMINDER, 3_600_000);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: REMINDER.id}),
    expect.objectContaining({alarmManager: {type}}),
  );
});

it('displays a notification whose time has come instead of scheduling it', async () => {
  await notifications.scheduleNotification(REMINDER, 0);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('keeps markup in a title as text on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.displayNotification({...REMINDER, title: '<b>Art & tea'});
  platform.restore();

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: '&lt;b>Art &amp; tea'}),
  );
});

it('delivers a press that arrived before the listener', async () => {
  const listener = jest.fn();
  await sendBackgroundEvent({type: EventType.PRESS, detail: buildPress('early')});

  const unsubscribe = notifications.subscribeToPresses(listener);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[REMINDER.path]]);
});

it('delivers the press that launched the app', async () => {
  const listener = jest.fn();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(buildPress('launch'));

  const unsubscribe = notifications.subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(REMINDER.path));
  unsubscribe();
});

it('delivers a press that resumed the app without an event', async () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(buildPress('resume'));

  await resumeApp();
  unsubscribe();

  expect(listener.mock.calls).toEqual([[REMINDER.path]]);
});

it('does not deliver the launching press again on resume', async () => {
  const listener = jest.fn();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(buildPress('repeated'));
  const unsubscribe = notifications.subscribeToPresses(listener);

  await resumeApp();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('lets Android expand a notification to its whole body', async () => {
  await notifications.displayNotification(REMINDER);

  const [{android}] = jest.mocked(notifee.displayNotification).mock.lastCall;
  expect(android.style).toEqual({type: AndroidStyle.BIGTEXT, text: REMINDER.body});
});

it('lists the ids of the scheduled notifications', async () => {
  jest.mocked(notifee.getTriggerNotificationIds).mockResolvedValue([REMINDER.id]);

  expect(await notifications.getScheduledIds()).toEqual([REMINDER.id]);
});

it('cancels a trigger without removing a displayed notification', async () => {
  await notifications.cancelScheduledNotification(REMINDER.id);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
});
