import {i18next} from '../../i18n';
import {formatDateWithYear, formatTime} from '../../i18n/formatters';
import type {Instant} from '../../utils/kuwaitTime';

/** "15 Jan 2027, 7:30 PM" */
export function formatReceiptTime(instant: Instant): string {
  return i18next.t('format.dateTime', {
    date: formatDateWithYear(instant),
    time: formatTime(instant),
  });
}
