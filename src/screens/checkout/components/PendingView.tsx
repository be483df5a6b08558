import {useState} from 'react';

import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {getServerTime} from '../../../services/serverClock';
import {getBookingState} from '../../../utils/bookingState';
import {ConfirmingView} from './ConfirmingView';
import {GatewayView} from './GatewayView';
import {LeavePaymentGuard} from './LeavePaymentGuard';

/** An attempt without a result: the gateway's page, then the wait for the server. */
export function PendingView({onReturn, ...attempt}: PaymentAttempt & {onReturn: () => void}) {
  const {pageUrl} = attempt.payment;
  // An open page outlives its hold, but an attempt resumed after the hold does not open one.
  const [isPageOpen, setIsPageOpen] = useState(
    () => getBookingState(attempt.booking, getServerTime()) === 'pending_payment',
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
      <LeavePaymentGuard />
    </>
  );
}
