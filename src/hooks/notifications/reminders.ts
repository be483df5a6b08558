import type {LocalNotification} from '../../device/types';
import {i18next} from '../../i18n';
import {formatDateTime, getLocalizedText} from '../../i18n/formatters';
import type {BookingResponse, PushNotification} from '../../services/generated/models';
import type {IssuedReminder} from '../../store/notificationsStore';
import {getNotificationPath} from './notificationPath';

// Android allows an app 50 triggers, and iOS 64.
const MAX_REMINDER_COUNT = 40;

export type Reminder = LocalNotification & IssuedReminder;

/** The pushed and the local copy of a reminder get the same id. A moved session gets a new one. */
export function buildReminder(
  content: Pick<PushNotification, 'bookingId' | 'sendAt' | 'title' | 'body'>,
): Reminder {
  const {bookingId, title, body} = content;
  const sendAt = Date.parse(content.sendAt);
  return {
    id: `${bookingId}:${sendAt}`,
    sendAt,
    title,
    body,
    path: getNotificationPath({bookingId}),
  };
}

/** Returns the earliest reminders of the `bookings` that are confirmed and have not started. */
export function listReminders(bookings: BookingResponse[], currentTime: number): Reminder[] {
  return bookings
    .flatMap(({id, activity, session, reminderAt}) => {
      if (reminderAt === null || Date.parse(session.startsAt) <= currentTime) {
        return [];
      }
      return buildReminder({
        bookingId: id,
        sendAt: reminderAt,
        title: i18next.t('notifications.reminder.title'),
        body: i18next.t('notifications.reminder.body', {
          name: getLocalizedText(activity, 'title'),
          start: formatDateTime(session.startsAt),
          venue: getLocalizedText(activity, 'venueName'),
        }),
      });
    })
    .sort((a, b) => a.sendAt - b.sendAt)
    .slice(0, MAX_REMINDER_COUNT);
}
