import {recordServerTime} from '../../services/serverClock';
import {getNotificationPath} from './notificationPath';

it.each([
  ['2027-01-11T09:01:00Z', '/checkout/session-1?qty=2'],
  ['2027-01-11T08:59:00Z', '/activities/activity-1?sessionId=session-1'],
  [null, '/activities/activity-1?sessionId=session-1'],
])('maps a waitlist notification with offerExpiresAt %s to %s', (offerExpiresAt, expected) => {
  recordServerTime('2027-01-11T09:00:00Z');
  const waitlist = {activityId: 'activity-1', sessionId: 'session-1', qty: 2, offerExpiresAt};

  expect(getNotificationPath({waitlist})).toBe(expected);
});
