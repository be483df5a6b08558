import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  formatDateTime,
  formatDateTimeWithYear,
  formatMoney,
  joinDetails,
} from '../../i18n/formatters';
import type {Receipt as ReceiptResponse, RefundResponse} from '../../services/generated/models';
import {getPaymentState} from '../../utils/paymentState';
import {formatBookingLabel} from '../activity/bookingLabel';
import {Divider} from '../layout/Card';
import {DetailRow} from '../layout/DetailRow';
import {AppText} from '../primitives/AppText';
import {APPEARANCE_BY_PAYMENT_STATE} from './PaymentStateBadge';
import {getPaymentTitle} from './paymentTitle';
import {Receipt} from './Receipt';
import {ResultCard} from './ResultCard';

function RefundRows({refund}: {refund: RefundResponse}) {
  const {t} = useTranslation();

  return (
    <>
      <Divider />
      <View className="gap-2">
        <DetailRow
          label={t('payments.refund.reason')}
          value={t(`payments.refund.reasons.${refund.reason}`)}
        />
        <DetailRow
          label={t('payments.refund.startedAt')}
          value={formatDateTimeWithYear(refund.createdAt)}
        />
        {refund.status === 'succeeded' && (
          <DetailRow
            label={t('payments.refund.sentAt')}
            value={formatDateTimeWithYear(refund.updatedAt)}
          />
        )}
      </View>
    </>
  );
}

/** The full record of one attempt: its result, what it was for, its references and its refund. */
export function ReceiptCard({payment}: {payment: ReceiptResponse}) {
  const {t} = useTranslation();
  const {booking, refund} = payment;
  const state = getPaymentState(payment);
  const message =
    state === 'failed'
      ? t(`checkout.failure.reasons.${payment.failureReason ?? 'declined'}`)
      : t(`payments.explanations.${state}`, {amount: formatMoney(payment.amountFils)});

  return (
    <ResultCard
      {...APPEARANCE_BY_PAYMENT_STATE[state]}
      title={t(`payments.states.${state}`)}
      message={message}
      details={
        <>
          <View>
            <AppText variant="subheading">{getPaymentTitle(payment)}</AppText>
            {booking && (
              <AppText variant="caption" color="textSecondary">
                {joinDetails([
                  formatDateTime(booking.session.startsAt),
                  formatBookingLabel(booking),
                ])}
              </AppText>
            )}
          </View>
          <Receipt payment={payment} hasGatewayIds />
          {refund && <RefundRows refund={refund} />}
        </>
      }
    />
  );
}
