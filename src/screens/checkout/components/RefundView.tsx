import {useTranslation} from 'react-i18next';

import {Receipt} from '../../../components/payments/Receipt';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {formatMoney} from '../../../i18n/formatters';
import type {RefundResponse} from '../../../services/generated/models';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';

/** Reports a capture that is being returned. */
export function RefundView({payment, order, refund}: PaymentAttempt & {refund: RefundResponse}) {
  const {t} = useTranslation();
  const stage = refund.status === 'succeeded' ? 'complete' : 'pending';
  const cause =
    refund.reason === 'late_capture' || refund.reason === 'duplicate_capture'
      ? refund.reason
      : 'cancelled';
  const sentences = [
    t(`checkout.refund.reasons.${order.kind}.${cause}`),
    t(`checkout.refund.${stage}.message`, {amount: formatMoney(payment.amountFils)}),
  ];

  return (
    <ResultLayout
      tone="info"
      icon="info"
      title={t(`checkout.refund.${stage}.title`)}
      message={sentences.join(' ')}
      details={<Receipt payment={payment} />}
      actions={<NextStepButton order={order} />}
    />
  );
}
