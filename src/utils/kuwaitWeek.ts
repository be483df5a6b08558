import {getKuwaitDay, getKuwaitParts, type Instant, shiftDay} from './kuwaitTime';

/** The `weekdayIndex` of the first day of the week in Kuwait. */
export const SATURDAY_INDEX = 6;

/** Returns the Friday and Saturday of the weekend that contains or follows `day`. */
export function getWeekendDays(day: string): string[] {
  const saturday = shiftDay(day, SATURDAY_INDEX - getKuwaitParts(day).weekdayIndex);
  return [shiftDay(saturday, -1), saturday];
}

export const DAYS_PER_WEEK = 7;

/** Returns the days of the week that contains `day`, from Saturday to Friday. */
export function listWeekDays(day: string): string[] {
  const weekStart = getWeekStart(day);
  return Array.from({length: DAYS_PER_WEEK}, (_, index) => shiftDay(weekStart, index));
}

/** Returns the Saturday on or before `day`. */
function getWeekStart(day: string): string {
  const daysSinceSaturday = (getKuwaitParts(day).weekdayIndex + 1) % DAYS_PER_WEEK;
  return shiftDay(day, -daysSinceSaturday);
}

export type RelativeWeek = 'earlier' | 'thisWeek' | 'nextWeek' | 'later';

/** Returns the week of `instant` relative to `currentTime`. A Kuwaiti week starts on Saturday. */
export function getRelativeWeek(instant: Instant, currentTime: Instant): RelativeWeek {
  const weekStart = getWeekStart(getKuwaitDay(currentTime));
  const day = getKuwaitDay(instant);

  if (day < weekStart) {
    return 'earlier';
  }
  if (day < shiftDay(weekStart, DAYS_PER_WEEK)) {
    return 'thisWeek';
  }
  return day < shiftDay(weekStart, 2 * DAYS_PER_WEEK) ? 'nextWeek' : 'later';
}
