import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LeaveGuard} from '../../../components/sheets/LeaveGuard';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {getServerTime} from '../../../services/serverClock';
import {clearPendingPayment} from '../../../store/pendingPaymentStore';
import {isOrderPayable} from '../../../utils/order';
import {ConfirmingView} from './ConfirmingView';
import {GatewayView} from './GatewayView';

/** An attempt without a result: the gateway's page, then the wait for the server. */
export function PendingView({onReturn, ...attempt}: PaymentAttempt & {onReturn: () => void}) {
  const {t} = useTranslation();
  const {pageUrl} = attempt.payment;
  // An open page outlives its hold, but an attempt resumed after the hold does not open one.
  const [isPageOpen, setIsPageOpen] = useState(() =>
    isOrderPayable(attempt.order, getServerTime()),
  );

  function closePage() {
    setIsPageOpen(false);
    onReturn();
  }

  return (
    <>
      {isPageOpen && pageUrl ? (
        <GatewayView {...attempt} pageUrl={pageUrl} onReturn={closePage} />
      ) : (
        <ConfirmingView {...attempt} onReopenPage={() => setIsPageOpen(true)} />
      )}
      <LeaveGuard
        isActive
        title={t('checkout.leave.title')}
        message={t('checkout.leave.message', {context: attempt.order.kind})}
        confirmLabel={t('checkout.leave.confirm')}
        dismissLabel={t('checkout.leave.dismiss')}
        onLeave={clearPendingPayment}
      />
    </>
  );
}
