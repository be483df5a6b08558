import {View} from 'react-native';

import {formatDateTimeWithYear, formatMoney} from '../../i18n/formatters';
import type {Receipt} from '../../services/generated/models';
import {PackageIcon} from '../packages/PackageIcon';
import {AppText} from '../primitives/AppText';
import {IconTile} from '../primitives/IconTile';
import {PaymentStateBadge} from './PaymentStateBadge';
import {getPaymentTitle} from './paymentTitle';

/** The summary of one attempt, for use inside a card. */
export function PaymentRow({payment}: {payment: Receipt}) {
  return (
    <View className="flex-row items-center gap-3">
      {payment.packageOwnership ? (
        <PackageIcon type={payment.packageOwnership.type} />
      ) : (
        <IconTile icon="ticket" tone="brand" size={44} />
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={2}>
          {getPaymentTitle(payment)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTimeWithYear(payment.updatedAt)}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-1">
          <PaymentStateBadge payment={payment} />
          <AppText variant="label" color={payment.status === 'captured' ? 'text' : 'textSecondary'}>
            {formatMoney(payment.amountFils)}
          </AppText>
        </View>
      </View>
    </View>
  );
}
