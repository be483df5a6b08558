import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {clearPendingPayment} from '../../../store/pendingPaymentStore';

/** While mounted, asks before any navigation action removes the screen. */
export function LeavePaymentGuard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  function leavePayment() {
    if (blockedAction) {
      clearPendingPayment();
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('checkout.leave.title')}
      message={t('checkout.leave.message')}
      confirmLabel={t('checkout.leave.confirm')}
      dismissLabel={t('checkout.leave.dismiss')}
      onConfirm={leavePayment}
    />
  );
}
