import {useTranslation} from 'react-i18next';

import {Receipt} from '../../../components/payments/Receipt';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import {formatMoney} from '../../../i18n/formatters';
import type {RefundResponse} from '../../../services/generated/models';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';

/** Reports a capture that bought nothing and is being returned. */
export function RefundView({payment, booking, refund}: PaymentAttempt & {refund: RefundResponse}) {
  const {t} = useTranslation();
  const stage = refund.status === 'succeeded' ? 'complete' : 'pending';
  const sentences = [
    t(`checkout.refund.reasons.${refund.reason}`),
    t(`checkout.refund.${stage}.message`, {amount: formatMoney(payment.amountFils)}),
  ];

  return (
    <ResultLayout
      tone="info"
      icon="info"
      title={t(`checkout.refund.${stage}.title`)}
      message={sentences.join(' ')}
      details={<Receipt payment={payment} />}
      actions={<NextStepButton booking={booking} />}
    />
  );
}
