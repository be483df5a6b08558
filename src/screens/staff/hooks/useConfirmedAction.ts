import {useMutation, useQueryClient} from '@tanstack/react-query';

import {showToast} from '../../../components/feedback/toast';
import type {SheetControlProps} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {ApiError} from '../../../services/apiError';

interface ConfirmedAction {
  openConfirmation: () => void;
  /** Spread these into a ConfirmSheet. */
  sheetProps: SheetControlProps & {onConfirm: () => void; isBusy: boolean; error: ApiError | null};
}

/** Calls `sendRequest` when the user confirms a sheet, then shows `successMessage`. */
export function useConfirmedAction(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
): ConfirmedAction {
  const queryClient = useQueryClient();
  const sheet = useSheet();
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      sheet.close();
      showToast('success', successMessage);
    },
    // A refusal implies stale data, and a request that timed out may have taken effect.
    onSettled() {
      void queryClient.invalidateQueries();
    },
  });

  function openConfirmation() {
    reset();
    sheet.open();
  }

  return {
    openConfirmation,
    sheetProps: {...sheet.props, onConfirm: () => mutate(), isBusy: isPending, error},
  };
}
