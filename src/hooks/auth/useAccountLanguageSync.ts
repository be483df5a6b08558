import {useEffect} from 'react';

import {getLanguage} from '../../i18n';
import {useUpdateAccount} from '../../services/generated/auth';
import {useIsOffline} from '../connectivity/useIsOffline';
import {useAccount} from './useAccount';

/** Saves the app's language to the account, for the server's messages and the payment page. */
export function useAccountLanguageSync(): void {
  const {data: account, refetch} = useAccount();
  const {mutate: updateAccount} = useUpdateAccount({mutation: {onSuccess: () => refetch()}});
  const isOffline = useIsOffline();
  const isOutdated = account !== undefined && account.language !== getLanguage();

  useEffect(() => {
    if (isOutdated && !isOffline) {
      updateAccount({data: {language: getLanguage()}});
    }
  }, [isOutdated, isOffline, updateAccount]);
}
