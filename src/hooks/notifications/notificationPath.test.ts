import {getNotificationPath} from './notificationPath';

it.each([
  ['waitlist_offer', '/activities/activity-1/offers/session-1'],
  ['waitlist_offer_expired', '/activities/activity-1?sessionId=session-1'],
  ['waitlist_cancelled', '/activities/activity-1?sessionId=session-1'],
] as const)('maps a notification of kind %s to %s', (kind, expected) => {
  const waitlist = {activityId: 'activity-1', sessionId: 'session-1', qty: 2, offerExpiresAt: null};

  expect(getNotificationPath({kind, waitlist})).toBe(expected);
});
