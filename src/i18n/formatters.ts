/** Text for values, in the app's language, with Latin digits and in Kuwait time. */
import {getKuwaitDay, getKuwaitParts, type Instant, shiftDay} from '../utils/kuwaitTime';
import {formatDinars} from '../utils/money';
import {isolateDirection} from '../utils/text';
import {getLanguage, i18next} from '.';

const {t} = i18next;

export function formatMoney(fils: number): string {
  const amount = formatDinars(fils);
  // In right-to-left text, a minus sign that is not isolated is displayed after the digits.
  return t('format.money', {amount: fils < 0 ? isolateDirection(amount) : amount});
}

/** Like formatMoney, but zero reads "Free". */
export function formatPrice(fils: number): string {
  return fils === 0 ? t('common.free') : formatMoney(fils);
}

/** Returns the names of the months from January, or of the weekdays from Sunday. */
export function getCalendarNames(
  kind: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays' | 'narrowWeekdays',
): string[] {
  return t(`calendar.${kind}`, {returnObjects: true});
}

function getDateValues(instant: Instant) {
  const {year, monthIndex, day, weekdayIndex} = getKuwaitParts(instant);
  return {
    year,
    day,
    month: getCalendarNames('shortMonths')[monthIndex] ?? '',
    weekday: getCalendarNames('shortWeekdays')[weekdayIndex] ?? '',
  };
}

/** "Fri" */
export function formatWeekday(instant: Instant): string {
  return getDateValues(instant).weekday;
}

/** "January" */
export function formatMonth(instant: Instant): string {
  return getCalendarNames('months')[getKuwaitParts(instant).monthIndex] ?? '';
}

/** "15 Jan" */
export function formatDayAndMonth(instant: Instant): string {
  return t('format.dayAndMonth', getDateValues(instant));
}

/** "Fri 15 Jan" */
export function formatDate(instant: Instant): string {
  return t('format.date', getDateValues(instant));
}

/** "15 Jan 2027" */
export function formatDateWithYear(instant: Instant): string {
  return t('format.dateWithYear', getDateValues(instant));
}

function getTimeValues(instant: Instant) {
  const {hour, minute} = getKuwaitParts(instant);
  return {
    time: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
    period: t(hour < 12 ? 'calendar.am' : 'calendar.pm'),
  };
}

/** "7:30 PM" */
export function formatTime(instant: Instant): string {
  return t('format.time', getTimeValues(instant));
}

/** "7:30 – 9:00 PM", or "11:00 AM – 1:00 PM" */
export function formatTimeRange(start: Instant, end: Instant): string {
  const {time, period} = getTimeValues(start);
  const isSamePeriod =
    period === getTimeValues(end).period && getKuwaitDay(start) === getKuwaitDay(end);
  return t('format.range', {start: isSamePeriod ? time : formatTime(start), end: formatTime(end)});
}

/** "Fri 15 Jan, 7:30 PM" */
export function formatDateTime(instant: Instant): string {
  return t('format.dateTime', {date: formatDate(instant), time: formatTime(instant)});
}

/** "15 Jan 2027, 7:30 PM" */
export function formatDateTimeWithYear(instant: Instant): string {
  return t('format.dateTime', {date: formatDateWithYear(instant), time: formatTime(instant)});
}

/** "Today", "Tomorrow" or "Fri 15 Jan" */
export function formatRelativeDate(instant: Instant, currentTime: Instant): string {
  const today = getKuwaitDay(currentTime);
  switch (getKuwaitDay(instant)) {
    case today:
      return t('calendar.today');
    case shiftDay(today, 1):
      return t('calendar.tomorrow');
    default:
      return formatDate(instant);
  }
}

/** "Today, 7:30 PM" */
export function formatRelativeDateTime(instant: Instant, currentTime: Instant): string {
  const date = formatRelativeDate(instant, currentTime);
  return t('format.dateTime', {date, time: formatTime(instant)});
}

/** "90 min", "3 hours" or "2 hours 30 min" */
export function formatDuration(durationMin: number): string {
  const hours = t('units.hours', {count: Math.floor(durationMin / 60)});
  if (durationMin > 0 && durationMin % 60 === 0) {
    return hours;
  }
  if (durationMin < 120) {
    return t('units.minutes', {count: durationMin});
  }
  return t('format.duration', {hours, minutes: t('units.minutes', {count: durationMin % 60})});
}

/** "Padel, Tennis" */
export function formatList(items: string[]): string {
  return items.join(t('format.listSeparator'));
}

/** "Salmiya · 2 places". Empty items are left out. */
export function joinDetails(items: (string | null | undefined | false)[]): string {
  return items.filter(Boolean).join(t('format.detailSeparator'));
}

/** Returns `<field>En` or `<field>Ar` of `record`, or the other one if that is empty. */
export function getLocalizedText<Field extends string>(
  record: Record<`${NoInfer<Field>}${'En' | 'Ar'}`, string>,
  field: Field,
): string {
  const english = record[`${field}En`];
  const arabic = record[`${field}Ar`];
  return getLanguage() === 'ar' ? arabic || english : english || arabic;
}
