import {hashKey, useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';

import {type ApiError} from '../../services/apiError';
import type {Refusal, StartPaymentHeaders} from '../../services/generated/models';

export type IdempotencyHeaders = StartPaymentHeaders;

interface IdempotentMutationOptions<Input, Output> {
  mutationFn: (input: Input, headers: IdempotencyHeaders) => Promise<Output>;
  /** Handles a refusal, for example with a refetch. The mutation is pending meanwhile. */
  onRefusal: (refusal: Refusal) => unknown;
}

export interface IdempotentMutation<Input, Output> {
  /** Ignored while a call is pending. `onSuccess` runs only if the component is still mounted. */
  mutate: (input: Input, onSuccess: (output: Output) => void) => void;
  isPending: boolean;
  error: ApiError | null;
}

/**
 * A mutation with an Idempotency-Key. A request without a definite response may have taken effect,
 * so repeating its input repeats its key. A success, a refusal or other input gets a new key.
 */
export function useIdempotentMutation<Input, Output>({
  mutationFn,
  onRefusal,
}: IdempotentMutationOptions<Input, Output>): IdempotentMutation<Input, Output> {
  const unresolvedRequest = useRef<{inputHash: string; key: string}>(null);
  // `isPending` changes only with the next render, and a second press can arrive before it.
  const isInFlight = useRef(false);

  const mutation = useMutation({
    mutationFn(input: Input) {
      const inputHash = hashKey([input]);
      if (unresolvedRequest.current?.inputHash !== inputHash) {
        unresolvedRequest.current = {inputHash, key: generateUuid()};
      }
      return mutationFn(input, {'Idempotency-Key': unresolvedRequest.current.key});
    },
    async onSettled(_output, error) {
      if (!error || error.refusal) {
        unresolvedRequest.current = null;
      }
      if (error?.refusal) {
        await onRefusal(error.refusal);
      }
      isInFlight.current = false;
    },
  });

  function mutate(input: Input, onSuccess: (output: Output) => void) {
    if (!isInFlight.current) {
      isInFlight.current = true;
      mutation.mutate(input, {onSuccess});
    }
  }

  return {mutate, isPending: mutation.isPending, error: mutation.error};
}
