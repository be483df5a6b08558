import {buildRosterSession} from '../testing/staffBuilders';
import {findCurrentSession} from './checkInWindow';
import {MINUTE_MS} from './kuwaitTime';

function buildSessionAt(startMinute: number) {
  const getTime = (offsetMin: number) =>
    new Date((startMinute + offsetMin) * MINUTE_MS).toISOString();
  return buildRosterSession({
    id: String(startMinute),
    checkInOpensAt: getTime(-60),
    startsAt: getTime(0),
    endsAt: getTime(90),
  });
}

it.each([
  ['the nearest of two open sessions', [-80, 20], '20'],
  ['a running session before one that is not open', [-80, 70], '-80'],
  ['the next session if none is open', [-91, 300, 200], '200'],
  ['nothing after the last end', [-91], undefined],
])('selects %s', (_name, startMinutes, expectedId) => {
  expect(findCurrentSession(startMinutes.map(buildSessionAt), 0)?.id).toBe(expectedId);
});

it('skips a cancelled session', () => {
  expect(findCurrentSession([{...buildSessionAt(0), status: 'cancelled'}], 0)).toBeUndefined();
});
