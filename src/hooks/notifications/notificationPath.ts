import type {NotificationResponse, WaitlistTarget} from '../../services/generated/models';
import {getServerTime} from '../../services/serverClock';

type NotificationTarget = Pick<
  NotificationResponse,
  'bookingId' | 'packageOwnershipId' | 'waitlist'
>;

function getWaitlistPath({activityId, sessionId, qty, offerExpiresAt}: WaitlistTarget) {
  const isOfferOpen = offerExpiresAt !== null && Date.parse(offerExpiresAt) > getServerTime();
  return isOfferOpen
    ? `/checkout/${sessionId}?qty=${qty}`
    : `/activities/${activityId}?sessionId=${sessionId}`;
}

/** Returns the path, in the link table, of the screen that a press on a notification opens. */
export function getNotificationPath({
  bookingId,
  packageOwnershipId,
  waitlist,
}: Partial<NotificationTarget>): string {
  if (waitlist) {
    return getWaitlistPath(waitlist);
  }
  if (bookingId) {
    return `/tickets/${bookingId}`;
  }
  return packageOwnershipId ? `/credits/${packageOwnershipId}` : '/inbox';
}
