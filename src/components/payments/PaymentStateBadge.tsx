import {useTranslation} from 'react-i18next';

import type {Receipt} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import {getPaymentState, type PaymentState} from '../../utils/paymentState';
import {Badge} from '../primitives/Badge';
import type {IconName} from '../primitives/icons';

export const APPEARANCE_BY_PAYMENT_STATE: Record<PaymentState, {icon: IconName; tone: Tone}> = {
  initiated: {icon: 'clock', tone: 'accent'},
  captured: {icon: 'checkCircle', tone: 'success'},
  failed: {icon: 'closeCircle', tone: 'danger'},
  refund_pending: {icon: 'clock', tone: 'info'},
  refund_delayed: {icon: 'warning', tone: 'warning'},
  refunded: {icon: 'refund', tone: 'info'},
};

export function PaymentStateBadge({payment}: {payment: Receipt}) {
  const {t} = useTranslation();
  const state = getPaymentState(payment);
  return <Badge label={t(`payments.states.${state}`)} {...APPEARANCE_BY_PAYMENT_STATE[state]} />;
}
