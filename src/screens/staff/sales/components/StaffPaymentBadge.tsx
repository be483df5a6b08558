import {useTranslation} from 'react-i18next';

import {PaymentStateBadge} from '../../../../components/payments/PaymentStateBadge';
import {Badge} from '../../../../components/primitives/Badge';
import type {StaffPayment} from '../../../../services/generated/models';

export function StaffPaymentBadge({payment}: {payment: StaffPayment}) {
  const {t} = useTranslation();

  if (payment.attentionReason) {
    return (
      <Badge
        tone="warning"
        icon="warning"
        label={t(`staffSales.attention.reasons.${payment.attentionReason}.label`)}
      />
    );
  }
  return <PaymentStateBadge payment={payment} />;
}
