import {useMutation} from '@tanstack/react-query';

import {openExternalUrl} from '../../components/feedback/externalUrl';
import {showToast} from '../../components/feedback/toast';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {DownloadLink} from '../../services/generated/models';

interface Download {
  startDownload: () => void;
  isPending: boolean;
}

/** Opens a file in the phone's browser. Links expire, so each download calls `createLink`. */
export function useDownload(createLink: () => Promise<DownloadLink>): Download {
  const {mutate, isPending} = useMutation({
    mutationFn: createLink,
    onSuccess: ({url}) => openExternalUrl(url),
    onError: error => showToast('danger', getErrorMessage(error)),
  });

  return {startDownload: () => mutate(), isPending};
}
