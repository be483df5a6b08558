import {ApiError} from '../services/apiError';
import type {Refusal} from '../services/generated/models';
import {i18next} from '.';
import {formatDuration} from './formatters';

const {t} = i18next;

function formatWaitTime(seconds: number) {
  return seconds < 60
    ? t('units.seconds', {count: seconds})
    : formatDuration(Math.ceil(seconds / 60));
}

export function getRefusalMessage({code, params}: Refusal): string {
  const waitTime = formatWaitTime(Number(params.retryAfterSeconds ?? 0));
  // A newer server can send a code that this release has no translation for.
  return t([`refusals.${code}`, 'failures.server'], {...params, waitTime});
}

/** Returns the cause of a failed request in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('failures.server');
  }
  if (error.kind === 'unavailable') {
    return t('refusals.service_unavailable');
  }
  return error.refusal ? getRefusalMessage(error.refusal) : t(`failures.${error.kind}`);
}
