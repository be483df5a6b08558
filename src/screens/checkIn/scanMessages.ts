import i18next from 'i18next';

import {showToast} from '../../components/feedback/toast';
import {getAttendeeName} from '../../components/roster/attendance';
import type {TicketCheck} from '../../hooks/checkIn/ticketCheck';
import {getErrorMessage} from '../../i18n/errorMessages';
import {formatRelativeDateTime, getLocalizedText, joinDetails} from '../../i18n/formatters';
import {ApiError} from '../../services/apiError';
import type {ScannedBooking, ScanOutcome} from '../../services/generated/models';
import {getServerTime} from '../../services/serverClock';
import {getKuwaitParts} from '../../utils/kuwaitTime';
import {isolateDirection} from '../../utils/text';
import {buildTimeOfDay} from '../../utils/timeOfDay';

const {t} = i18next;

interface CheckDescription {
  heading: string;
  reason?: string;
  party?: string;
}

/** "Noura · 2 people" */
export function formatParty(booking: ScannedBooking): string {
  return joinDetails([
    isolateDirection(getAttendeeName(booking)),
    t('units.people', {count: booking.personCount}),
  ]);
}

/** Returns why a ticket is invalid, or undefined for the outcome of a valid one. */
export function formatReason(
  outcome: ScanOutcome,
  booking: ScannedBooking | null,
): string | undefined {
  if (outcome === 'checked_in' || outcome === 'already_checked_in') {
    return undefined;
  }
  if (!booking) {
    return t('checkIn.reasons.unknown');
  }
  return t(`checkIn.reasons.${outcome}`, {
    title: getLocalizedText(booking.session.activity, 'title'),
    time: formatRelativeDateTime(booking.session.startsAt, getServerTime()),
  });
}

function formatHeading({outcome, checkedInAt}: TicketCheck) {
  if (outcome === 'already_checked_in' && checkedInAt) {
    return t('checkIn.result.repeated', {time: buildTimeOfDay(getKuwaitParts(checkedInAt))});
  }
  return t(outcome === 'checked_in' ? 'checkIn.result.admitted' : 'checkIn.result.invalid');
}

export function describeCheck(check: TicketCheck): CheckDescription {
  const {outcome, booking, isOffline} = check;
  const heading = formatHeading(check);
  if (!booking) {
    return {
      heading,
      reason: t(isOffline ? 'checkIn.result.notInRoster' : 'checkIn.reasons.unknown'),
    };
  }
  return {heading, reason: formatReason(outcome, booking), party: formatParty(booking)};
}

/** Reports a failed request, or a failed write of the scan queue. */
export function showCheckInFailure(error: unknown): void {
  showToast(
    'danger',
    error instanceof ApiError ? getErrorMessage(error) : t('checkIn.sync.notSaved'),
  );
}
