import {getKuwaitDay, getKuwaitParts, type Instant, shiftDay} from './kuwaitTime';

export type RelativeWeek = 'earlier' | 'thisWeek' | 'nextWeek' | 'later';

/** Returns the week of `instant` relative to `currentTime`. A Kuwaiti week starts on Saturday. */
export function getRelativeWeek(instant: Instant, currentTime: Instant): RelativeWeek {
  const daysSinceSaturday = (getKuwaitParts(currentTime).weekdayIndex + 1) % 7;
  const weekStart = shiftDay(getKuwaitDay(currentTime), -daysSinceSaturday);
  const day = getKuwaitDay(instant);

  if (day < weekStart) {
    return 'earlier';
  }
  if (day < shiftDay(weekStart, 7)) {
    return 'thisWeek';
  }
  return day < shiftDay(weekStart, 14) ? 'nextWeek' : 'later';
}
