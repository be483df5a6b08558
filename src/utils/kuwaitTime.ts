/** Calendar arithmetic in Kuwait time, which is UTC+3 all year, whatever the phone's zone. */

/** Epoch milliseconds, an ISO 8601 timestamp, or a `YYYY-MM-DD` day. */
export type Instant = number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const KUWAIT_OFFSET_MS = 3 * HOUR_MS;

interface KuwaitParts {
  year: number;
  monthIndex: number;
  day: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

/** Returns a date whose UTC fields are the Kuwait wall-clock time of `instant`. */
function shiftToKuwait(instant: Instant) {
  return new Date(new Date(instant).getTime() + KUWAIT_OFFSET_MS);
}

export function getKuwaitParts(instant: Instant): KuwaitParts {
  const date = shiftToKuwait(instant);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    day: date.getUTCDate(),
    weekdayIndex: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns the Kuwait day of `instant` as `YYYY-MM-DD`. */
export function getKuwaitDay(instant: Instant): string {
  return shiftToKuwait(instant).toISOString().slice(0, 10);
}

export function shiftDay(day: string, dayCount: number): string {
  return getKuwaitDay(Date.parse(day) + dayCount * DAY_MS);
}
