import type {StaffSession} from '../../../services/generated/models';
import {getServerTime} from '../../../services/serverClock';
import {getKuwaitDay, getKuwaitParts, shiftDay} from '../../../utils/kuwaitTime';
import {formatDinars} from '../../../utils/money';
import {buildTimeOfDay} from '../../../utils/timeOfDay';
import type {SessionTemplate} from './hooks/useSessionTemplate';
import {NO_REPEAT, type SessionFormValues} from './sessionSchema';
import {buildTournamentValues, NEW_TOURNAMENT_VALUES} from './tournamentSchema';
const FIRST_SESSION_VALUES = {time: '18:00', durationMin: '60', capacity: '', repeat: NO_REPEAT};

export function getSessionValues(session: StaffSession): SessionFormValues {
  return {
    day: getKuwaitDay(session.startsAt),
    time: buildTimeOfDay(getKuwaitParts(session.startsAt)),
    durationMin: String(session.durationMin),
    capacity: String(session.capacity),
    priceFils: formatDinars(session.priceFils),
    tournament: session.tournament ? buildTournamentValues(session.tournament) : undefined,
    repeat: NO_REPEAT,
  };
}

/** Returns `requestedDay`, or tomorrow if it is missing or past. */
function getInitialDay(requestedDay: string | undefined) {
  const today = getKuwaitDay(getServerTime());
  return requestedDay && Date.parse(requestedDay) >= Date.parse(today)
    ? requestedDay
    : shiftDay(today, 1);
}

export function getNewSessionValues(
  {activity, nearestSession}: SessionTemplate,
  requestedDay: string | undefined,
): SessionFormValues {
  const day = getInitialDay(requestedDay);
  if (nearestSession) {
    return {...getSessionValues(nearestSession), day};
  }
  if (activity.category === 'tournament') {
    // A tournament's fees replace the price.
    return {...FIRST_SESSION_VALUES, day, priceFils: '0', tournament: NEW_TOURNAMENT_VALUES};
  }
  return {...FIRST_SESSION_VALUES, day, priceFils: ''};
}
