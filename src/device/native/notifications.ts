import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {AppState, Linking, Platform} from 'react-native';

import {i18next} from '../../i18n';
import {COLORS_BY_SCHEME} from '../../theme/colors';
import type {LocalNotification, NotificationPermissions, NotificationService} from '../types';

let pressListener: ((path: string) => void) | null = null;
// A press can start the app, and then arrives before any listener.
let undeliveredPath: string | null = null;
// One press can arrive as an event, and any number of times as the initial notification.
const pressedIds = new Set<string | undefined>();

function reportPress(notification: Notification | undefined) {
  const path = notification?.data?.path;
  if (typeof path === 'string' && !pressedIds.has(notification?.id)) {
    pressedIds.add(notification?.id);
    undeliveredPath = pressListener ? null : path;
    pressListener?.(path);
  }
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

async function reportInitialPress() {
  reportPress((await notifee.getInitialNotification())?.notification);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function buildNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'bookings',
    name: i18next.t('tabs.bookings'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {path},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: COLORS_BY_SCHEME.light.brand,
      // Without this style, Android cuts the body to one line.
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function getPermissions(): Promise<NotificationPermissions> {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  return {
    isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export const notifications: NotificationService = {
  getPermissions,
  async requestPermission() {
    await notifee.requestPermission();
  },
  // Notifee's function does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async displayNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  async scheduleNotification(notification, delayMs) {
    const timestamp = Date.now() + delayMs;
    // Without the permission, Notifee silently drops an exact alarm. An inexact one can be late.
    const {allowsExactAlarms} = await getPermissions();
    const type = allowsExactAlarms
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const content = await buildNotification(notification);
    // Notifee throws for a timestamp in the past.
    if (timestamp <= Date.now()) {
      await notifee.displayNotification(content);
    } else {
      await notifee.createTriggerNotification(content, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type},
      });
    }
  },
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduledNotification: id => notifee.cancelTriggerNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  subscribeToPresses(listener) {
    pressListener = listener;
    if (undeliveredPath) {
      listener(undeliveredPath);
      undeliveredPath = null;
    }
    void reportInitialPress();
    // On Android, Notifee sends its events through ReactNativeHost, which this React Native lacks.
    // Every press also resumes the app and becomes the initial notification.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void reportInitialPress();
      }
    });
    return () => {
      appStateSubscription.remove();
      pressListener = null;
    };
  },
};
