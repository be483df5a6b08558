import type {RosterSession} from '../services/generated/models';

/** Returns whether check-in for `session` is open at `currentTime` or opens later. */
export function isScannable(session: RosterSession, currentTime: number): boolean {
  return session.status !== 'cancelled' && currentTime <= Date.parse(session.endsAt);
}

export function isCheckInOpen(session: RosterSession, currentTime: number): boolean {
  return isScannable(session, currentTime) && currentTime >= Date.parse(session.checkInOpensAt);
}

/** Returns the open session whose start is nearest to `currentTime`, or else the next to open. */
export function findCurrentSession(
  sessions: RosterSession[],
  currentTime: number,
): RosterSession | undefined {
  const getDistanceMs = ({startsAt}: RosterSession) => Math.abs(Date.parse(startsAt) - currentTime);
  const candidates = sessions
    .filter(session => isScannable(session, currentTime))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return candidates.find(session => isCheckInOpen(session, currentTime)) ?? candidates[0];
}
