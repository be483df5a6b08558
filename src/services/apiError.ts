import {AxiosError} from 'axios';

import type {Refusal} from './generated/models';

type FailureKind = 'unreachable' | 'timeout' | 'tooLarge' | 'unavailable' | 'server';

// A reverse proxy sends these statuses when no API process responds.
const PROXY_ERROR_STATUSES = [502, 503, 504];

/** A failed request. Unlike an AxiosError, it does not hold the request's bearer token. */
export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The server's definite reason, if any. Without it, the request may have taken effect. */
  readonly refusal?: Refusal;

  constructor(axiosError: AxiosError<Refusal | undefined>) {
    super(axiosError.message);
    const body = axiosError.response?.data;
    this.kind = getFailureKind(axiosError);
    this.refusal = this.kind === 'server' && body?.code ? body : undefined;
  }
}

function getFailureKind({code, response}: AxiosError<Refusal | undefined>): FailureKind {
  // The server can lose its database during a commit, so `service_unavailable` is not a refusal.
  if (response?.data?.code) {
    return response.data.code === 'service_unavailable' ? 'unavailable' : 'server';
  }
  if (code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (!response || PROXY_ERROR_STATUSES.includes(response.status)) {
    return 'unreachable';
  }
  return response.status === 413 ? 'tooLarge' : 'server';
}
