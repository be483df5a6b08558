import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDateTimeWithYear, formatMoney} from '../../i18n/formatters';
import type {Receipt as ReceiptResponse} from '../../services/generated/models';
import {DetailRow} from '../layout/DetailRow';

const GATEWAY_ID_FIELDS = [
  'gatewayRef',
  'transactionId',
  'bankReference',
  'authorizationCode',
] as const;

interface ReceiptProps {
  payment: ReceiptResponse;
  /** Adds the ids that the gateway and the bank have given to `payment`. */
  hasGatewayIds?: boolean;
}

/** The rows of one payment attempt, for use inside a card. */
export function Receipt({payment, hasGatewayIds = false}: ReceiptProps) {
  const {t} = useTranslation();

  return (
    <View className="gap-2">
      <DetailRow label={t('checkout.receipt.amount')} value={formatMoney(payment.amountFils)} />
      <DetailRow
        label={t('checkout.receipt.method')}
        value={t(`paymentMethods.${payment.method}`)}
      />
      <DetailRow label={t('checkout.receipt.reference')} value={payment.reference} />
      <DetailRow
        label={t('checkout.receipt.time')}
        value={formatDateTimeWithYear(payment.updatedAt)}
      />
      {hasGatewayIds &&
        GATEWAY_ID_FIELDS.map(field => {
          const value = payment[field];
          return (
            value !== null && (
              <DetailRow key={field} label={t(`payments.gatewayIds.${field}`)} value={value} />
            )
          );
        })}
    </View>
  );
}
