import type {NotificationResponse} from '../../services/generated/models';

type NotificationTarget = Pick<NotificationResponse, 'bookingId' | 'packageOwnershipId'>;

/** Returns the path, in the link table, of the screen that a press on a notification opens. */
export function getNotificationPath({
  bookingId,
  packageOwnershipId,
}: Partial<NotificationTarget>): string {
  if (bookingId) {
    return `/tickets/${bookingId}`;
  }
  return packageOwnershipId ? `/credits/${packageOwnershipId}` : '/inbox';
}
