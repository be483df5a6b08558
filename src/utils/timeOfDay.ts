/** A time of day is `HH:MM` on the 24-hour clock, in Kuwait. */

export interface TimeOfDayParts {
  hour: number;
  minute: number;
}

export function buildTimeOfDay({hour, minute}: TimeOfDayParts): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns a timestamp at `timeOfDay` on an arbitrary day, for functions that take an instant. */
export function convertToInstant(timeOfDay: string): string {
  return `2000-01-01T${timeOfDay}:00+03:00`;
}
