import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDateTime, formatMoney} from '../../i18n/formatters';
import type {PaymentResponse} from '../../services/generated/models';
import {DetailRow} from '../layout/DetailRow';

/** The rows of one payment attempt, for use inside a card. */
export function Receipt({payment}: {payment: PaymentResponse}) {
  const {t} = useTranslation();

  return (
    <View className="gap-2">
      <DetailRow label={t('checkout.receipt.amount')} value={formatMoney(payment.amountFils)} />
      <DetailRow
        label={t('checkout.receipt.method')}
        value={t(`paymentMethods.${payment.method}`)}
      />
      <DetailRow label={t('checkout.receipt.reference')} value={payment.reference} />
      <DetailRow label={t('checkout.receipt.time')} value={formatDateTime(payment.updatedAt)} />
    </View>
  );
}
