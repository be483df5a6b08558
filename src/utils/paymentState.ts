import type {
  PaymentStatus,
  Receipt,
  RefundResponse,
  RefundStatus,
} from '../services/generated/models';

export type RefundState = 'refund_pending' | 'refund_delayed' | 'refunded';
export type PaymentState = PaymentStatus | RefundState;

const STATE_BY_REFUND_STATUS: Record<RefundStatus, RefundState> = {
  queued: 'refund_pending',
  // Every refund is `unknown` while its request to the gateway is in flight.
  unknown: 'refund_pending',
  submitted: 'refund_pending',
  failed: 'refund_delayed',
  succeeded: 'refunded',
};

export function getRefundState(refund: RefundResponse): RefundState {
  return STATE_BY_REFUND_STATUS[refund.status];
}

/** Returns the state of the refund of `payment` if it has one, or else its status. */
export function getPaymentState(payment: Receipt): PaymentState {
  return payment.refund ? getRefundState(payment.refund) : payment.status;
}
