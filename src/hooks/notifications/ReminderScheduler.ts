import type {NotificationService} from '../../device/types';
import type {BookingResponse} from '../../services/generated/models';
import {getServerTime} from '../../services/serverClock';
import {
  type IssuedReminder,
  loadNotificationsStore,
  useNotificationsStore,
} from '../../store/notificationsStore';
import {DAY_MS, HOUR_MS} from '../../utils/kuwaitTime';
import {listReminders, type Reminder} from './reminders';

// Longer than the longest lead time, so a record outlasts the start of its session.
const RETENTION_MS = 2 * DAY_MS;
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** These cannot have been displayed, even if a restored backup has lost their triggers. */
function getFutureReminderIds() {
  const {issuedReminders} = useNotificationsStore.getState();
  return issuedReminders
    .filter(({sendAt}) => sendAt > getServerTime() + MAX_CLOCK_SKEW_MS)
    .map(({id}) => id);
}

function isIssued({id}: Reminder) {
  return useNotificationsStore.getState().issuedReminders.some(reminder => reminder.id === id);
}

function recordIssued({id, sendAt}: IssuedReminder) {
  useNotificationsStore.setState(({issuedReminders}) => ({
    issuedReminders: [...issuedReminders, {id, sendAt}],
  }));
}

/**
 * Displays each reminder once, whether its local trigger or the server's push arrives first.
 * An issued reminder without a pending trigger was displayed, possibly while the app was closed.
 */
export class ReminderScheduler {
  private lastOperation: Promise<void> = loadNotificationsStore();

  constructor(private readonly notifications: NotificationService) {}

  /** Replaces all triggers with those of `bookings`, and displays the overdue reminders. */
  rebuildTriggers(bookings: BookingResponse[]): Promise<void> {
    return this.enqueueOperation(async () => {
      const scheduledIds = await this.notifications.getScheduledIds();
      await this.cancelTriggers([...new Set([...scheduledIds, ...getFutureReminderIds()])]);
      for (const reminder of listReminders(bookings, getServerTime())) {
        await this.issueReminder(reminder, reminder.sendAt - getServerTime());
      }
    });
  }

  displayPushedReminder(reminder: Reminder): Promise<void> {
    return this.enqueueOperation(async () => {
      const scheduledIds = await this.notifications.getScheduledIds();
      await this.cancelTriggers(scheduledIds.filter(id => id === reminder.id));
      await this.issueReminder(reminder, 0);
    });
  }

  /** Removes every scheduled and displayed notification. */
  clearNotifications(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.cancelTriggers(await this.notifications.getScheduledIds());
      await this.notifications.cancelAllNotifications();
    });
  }

  /** Runs `operation` after the previous one settles, because each reads and then writes. */
  private enqueueOperation(operation: () => Promise<void>) {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }

  private async cancelTriggers(ids: string[]) {
    // The records go first: if the process ends in between, no reminder counts as displayed.
    useNotificationsStore.setState(({issuedReminders}) => ({
      issuedReminders: issuedReminders.filter(
        ({id, sendAt}) => !ids.includes(id) && sendAt > getServerTime() - RETENTION_MS,
      ),
    }));
    await Promise.all(ids.map(id => this.notifications.cancelScheduledNotification(id)));
  }

  private async issueReminder(reminder: Reminder, delayMs: number) {
    if (isIssued(reminder) || !(await this.notifications.getPermissions()).isAllowed) {
      return;
    }
    if (delayMs > 0) {
      await this.notifications.scheduleNotification(reminder, delayMs);
    } else {
      await this.notifications.displayNotification(reminder);
    }
    recordIssued(reminder);
  }
}
