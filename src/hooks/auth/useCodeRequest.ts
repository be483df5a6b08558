import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';

import {getLanguage} from '../../i18n';
import type {ApiError} from '../../services/apiError';
import {requestCode} from '../../services/generated/auth';
import type {CodeRequest} from '../../services/generated/models';
import {getServerTime} from '../../services/serverClock';

type Contact = Pick<CodeRequest, 'channel' | 'destination'>;

export interface SentCode extends Contact {
  /** The server time, in epoch milliseconds, from which another code can be sent. */
  resendAt: number;
}

/** Sends a one-time code. The same input before `resendAt` gives the code already sent. */
export function useCodeRequest(): UseMutationResult<SentCode, ApiError, Contact> {
  const sentCodeByInput = useRef(new Map<string, SentCode>());

  return useMutation({
    async mutationFn({channel, destination}) {
      const previousCode = sentCodeByInput.current.get(destination);
      if (previousCode && getServerTime() < previousCode.resendAt) {
        return previousCode;
      }
      const response = await requestCode({channel, destination, language: getLanguage()});
      const resendAt = getServerTime() + response.resendAfterSeconds * 1000;
      const sentCode = {channel, destination: response.destination, resendAt};
      sentCodeByInput.current.set(destination, sentCode);
      return sentCode;
    },
  });
}
