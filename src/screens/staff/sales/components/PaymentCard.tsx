import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../../components/feedback/Banner';
import {Card, Divider} from '../../../../components/layout/Card';
import {DetailRow} from '../../../../components/layout/DetailRow';
import {getPaymentTitle} from '../../../../components/payments/paymentTitle';
import {Receipt} from '../../../../components/payments/Receipt';
import {AppText} from '../../../../components/primitives/AppText';
import {formatDateTime} from '../../../../i18n/formatters';
import type {RefundResponse, StaffPayment} from '../../../../services/generated/models';
import {PaymentActions} from './PaymentActions';
import {SaleHeading} from './SaleHeading';
import {StaffPaymentBadge} from './StaffPaymentBadge';

function RefundRows({refund}: {refund: RefundResponse}) {
  const {t} = useTranslation();

  return (
    <View className="gap-2">
      <DetailRow
        label={t('staffSales.payment.refund')}
        value={t(`staffSales.refundStatuses.${refund.status}`)}
      />
      <DetailRow
        label={t('payments.refund.reason')}
        value={t(`payments.refund.reasons.${refund.reason}`)}
      />
      <DetailRow label={t('payments.refund.startedAt')} value={formatDateTime(refund.createdAt)} />
    </View>
  );
}

/** One attempt: its result, its receipt, its refund and the actions that staff can take. */
export function PaymentCard({payment}: {payment: StaffPayment}) {
  const {t} = useTranslation();
  const {attentionReason, failureReason, refund} = payment;

  return (
    <Card role="group" aria-label={payment.reference} className="gap-3 p-4">
      <SaleHeading
        icon="card"
        tone="accent"
        title={getPaymentTitle(payment)}
        badge={<StaffPaymentBadge payment={payment} />}
      />
      {attentionReason && (
        <Banner
          tone="warning"
          icon="warning"
          message={t(`staffSales.attention.reasons.${attentionReason}.advice`)}
        />
      )}
      {payment.status === 'initiated' && (
        <Banner tone="accent" icon="clock" message={t('staffSales.payment.unanswered')} />
      )}
      {failureReason && (
        <AppText color="textSecondary">{t(`staffSales.failureReasons.${failureReason}`)}</AppText>
      )}
      <Receipt payment={payment} hasGatewayIds />
      {refund && (
        <>
          <Divider />
          <RefundRows refund={refund} />
        </>
      )}
      {payment.packageOwnership && payment.status === 'captured' && !refund && (
        <AppText variant="caption" color="textSecondary">
          {t('staffSales.payment.packageRule')}
        </AppText>
      )}
      <PaymentActions payment={payment} />
    </Card>
  );
}
