/** Intervals for the states that the server can change at any time. False stops the polling. */
import type {
  BookingResponse,
  OwnershipResponse,
  Receipt,
  RefundResponse,
} from '../../services/generated/models';
import {getRefundState} from '../../utils/paymentState';

const RESULT_POLL_INTERVAL_MS = 2000;
const UNPAID_POLL_INTERVAL_MS = 3000;
const REFUND_POLL_INTERVAL_MS = 4000;

export function getUnpaidPollInterval({
  status,
}: BookingResponse | OwnershipResponse): number | false {
  return status === 'pending_payment' && UNPAID_POLL_INTERVAL_MS;
}

export function getRefundPollInterval(refund: RefundResponse | null): number | false {
  return refund !== null && getRefundState(refund) === 'refund_pending' && REFUND_POLL_INTERVAL_MS;
}

export function getPaymentPollInterval({status, refund}: Receipt): number | false {
  return status === 'initiated' ? RESULT_POLL_INTERVAL_MS : getRefundPollInterval(refund);
}
