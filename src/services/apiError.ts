import {AxiosError} from 'axios';

import type {Refusal} from './generated/models';

type FailureKind = 'unreachable' | 'timeout' | 'tooLarge' | 'server';

// A reverse proxy sends these statuses when no API process responds.
const PROXY_ERROR_STATUSES = [502, 503, 504];

/** A failed request. Unlike an AxiosError, it does not hold the request's bearer token. */
export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The server's reason, if it gave one. Without it, the request may have taken effect. */
  readonly refusal?: Refusal;

  constructor(axiosError: AxiosError<Refusal | undefined>) {
    super(axiosError.message);
    const body = axiosError.response?.data;
    this.refusal = body?.code ? body : undefined;
    this.kind = this.refusal ? 'server' : getFailureKind(axiosError);
  }
}

function getFailureKind({code, response}: AxiosError): FailureKind {
  if (code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (!response || PROXY_ERROR_STATUSES.includes(response.status)) {
    return 'unreachable';
  }
  return response.status === 413 ? 'tooLarge' : 'server';
}
