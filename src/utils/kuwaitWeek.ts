import {getKuwaitParts, shiftDay} from './kuwaitTime';

/** The `weekdayIndex` of the first day of the week in Kuwait. */
export const SATURDAY_INDEX = 6;

/** Returns the Friday and Saturday of the weekend that contains or follows `day`. */
export function getWeekendDays(day: string): string[] {
  const saturday = shiftDay(day, SATURDAY_INDEX - getKuwaitParts(day).weekdayIndex);
  return [shiftDay(saturday, -1), saturday];
}
