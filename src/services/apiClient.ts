import {onlineManager} from '@tanstack/react-query';
import axios, {type AxiosRequestConfig, isAxiosError, isCancel} from 'axios';

import {ApiError} from './apiError';
import {recordServerTime} from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** The error type of every generated hook. */
export type ErrorType<_Body> = ApiError;

/** AuthProvider sets the address and the bearer token. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
  // FastAPI reads an array as `name=1&name=2`.
  paramsSerializer: {indexes: null},
});

/** Sends every request of the generated client. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  try {
    const response = await apiClient.request<Body>({...config, ...options});
    recordServerTime(response.headers['server-time']);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = new ApiError(error);
    if (apiError.kind === 'unreachable' || apiError.kind === 'timeout') {
      onlineManager.setOnline(false);
    }
    throw apiError;
  }
}

/** Returns the absolute URL of `path` on the API server. */
export function getApiUrl(path: string): string {
  return apiClient.getUri({url: path});
}
