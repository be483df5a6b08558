import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {LocalNotification, NotificationService} from '../../src/device/types';
import {getServerTime} from '../../src/services/serverClock';
import {type Switches, useSwitches} from '../switches';

const BANNER_DURATION_MS = 6000;
const HIDDEN_STYLE = {display: 'none'};

interface NotificationCenter {
  scheduled: (LocalNotification & {dueAt: number})[];
  displayed: (LocalNotification & {hidesAt: number})[];
}

const useNotificationCenter = create(
  persist<NotificationCenter>(() => ({scheduled: [], displayed: []}), {name: 'dev.notifications'}),
);

let pressListener: ((path: string) => void) | null = null;

/** Changes `switches` as a visit to the phone's settings does: the app loses and regains focus. */
export async function changePhoneSettings(switches: Partial<Switches>) {
  focusManager.setFocused(false);
  useSwitches.setState(switches);
  focusManager.setFocused(true);
}

export const notifications: NotificationService = {
  async getPermissions() {
    const {allowsNotifications, allowsExactAlarms} = useSwitches.getState();
    return {isAllowed: allowsNotifications, allowsExactAlarms};
  },
  requestPermission: async () => undefined,
  openSettings: () => changePhoneSettings({allowsNotifications: true}),
  openAlarmSettings: () => changePhoneSettings({allowsExactAlarms: true}),

  // A phone replaces a notification with the same id. This shows both, so a repeat is noticed.
  async displayNotification(notification) {
    if (useSwitches.getState().allowsNotifications) {
      useNotificationCenter.setState(({displayed}) => ({
        displayed: [...displayed, {...notification, hidesAt: Date.now() + BANNER_DURATION_MS}],
      }));
    }
  },
  async scheduleNotification(notification, delayMs) {
    useNotificationCenter.setState(({scheduled}) => ({
      scheduled: [
        ...scheduled.filter(({id}) => id !== notification.id),
        {...notification, dueAt: getServerTime() + delayMs},
      ],
    }));
  },
  getScheduledIds: async () => useNotificationCenter.getState().scheduled.map(({id}) => id),
  async cancelScheduledNotification(id) {
    useNotificationCenter.setState(({scheduled}) => ({
      scheduled: scheduled.filter(item => item.id !== id),
    }));
  },
  async cancelAllNotifications() {
    useNotificationCenter.setState({scheduled: [], displayed: []});
  },

  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};

/** Uses the server's time, so that the dev panel's clock triggers a scheduled notification. */
function displayDueNotifications() {
  const {scheduled} = useNotificationCenter.getState();
  const due = scheduled.filter(({dueAt}) => dueAt <= getServerTime());
  if (due.length > 0) {
    useNotificationCenter.setState({scheduled: scheduled.filter(item => !due.includes(item))});
    due.forEach(notifications.displayNotification);
  }
}

function dismissNotification(notification: LocalNotification) {
  useNotificationCenter.setState(({displayed}) => ({
    displayed: displayed.filter(item => item !== notification),
  }));
}

/** The system's notification banners. An expired banner is hidden, and tests can still count it. */
export function NotificationShade() {
  const displayed = useNotificationCenter(state => state.displayed);
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      displayDueNotifications();
      setCurrentTime(Date.now());
    }, 500);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="notification-shade">
      {displayed.map((notification, index) => (
        <div
          key={index}
          data-testid="notification"
          style={notification.hidesAt <= currentTime ? HIDDEN_STYLE : undefined}
          onClick={() => dismissNotification(notification)}>
          <button onClick={() => pressListener?.(notification.path)}>
            <strong>{notification.title}</strong>
            <p>{notification.body}</p>
          </button>
          <button aria-label="Dismiss notification">×</button>
        </div>
      ))}
    </div>
  );
}
