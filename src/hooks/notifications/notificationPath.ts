import type {NotificationResponse} from '../../services/generated/models';

type NotificationTarget = Pick<
  NotificationResponse,
  'kind' | 'bookingId' | 'packageOwnershipId' | 'waitlist'
>;

/** Returns the path, in the link table, of the screen that a press on a notification opens. */
export function getNotificationPath({
  kind,
  bookingId,
  packageOwnershipId,
  waitlist,
}: Partial<NotificationTarget>): string {
  if (waitlist) {
    const {activityId, sessionId} = waitlist;
    return kind === 'waitlist_offer'
      ? `/activities/${activityId}/offers/${sessionId}`
      : `/activities/${activityId}?sessionId=${sessionId}`;
  }
  if (bookingId) {
    return `/tickets/${bookingId}`;
  }
  return packageOwnershipId ? `/credits/${packageOwnershipId}` : '/inbox';
}
