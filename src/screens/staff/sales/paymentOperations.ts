import type {ButtonProps} from '../../../components/controls/Button';
import type {PaymentAction, StaffPayment} from '../../../services/generated/models';
import {
  recheckPayment,
  refundPayment,
  resolveRefund,
  retryRefund,
  verifyPayment,
  voidPayment,
} from '../../../services/generated/staff';

/** A PaymentAction, with `resolve_refund` split into its two outcomes. */
export type PaymentOperation =
  Exclude<PaymentAction, 'resolve_refund'> | 'mark_refunded' | 'mark_not_refunded';

interface OperationDefinition {
  sendRequest: (paymentId: string) => Promise<StaffPayment>;
  variant: ButtonProps['variant'];
  isDestructive?: boolean;
}

export const DEFINITION_BY_OPERATION: Record<PaymentOperation, OperationDefinition> = {
  refund_payment: {sendRequest: refundPayment, variant: 'outline', isDestructive: true},
  recheck_payment: {sendRequest: recheckPayment, variant: 'muted'},
  verify_payment: {sendRequest: verifyPayment, variant: 'outline'},
  void_payment: {sendRequest: voidPayment, variant: 'outline', isDestructive: true},
  retry_refund: {sendRequest: retryRefund, variant: 'primary'},
  mark_refunded: {sendRequest: id => resolveRefund(id, {wasRefunded: true}), variant: 'outline'},
  mark_not_refunded: {
    sendRequest: id => resolveRefund(id, {wasRefunded: false}),
    variant: 'outline',
  },
};

export function listOperations({actions, refund}: StaffPayment): PaymentOperation[] {
  const resolutions: PaymentOperation[] =
    refund?.status === 'failed' ? ['mark_refunded'] : ['mark_refunded', 'mark_not_refunded'];
  return actions.flatMap(action => (action === 'resolve_refund' ? resolutions : [action]));
}
