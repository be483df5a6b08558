import type {ReactNode} from 'react';
import {View} from 'react-native';

import {TouchableCard} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Avatar} from '../../../../components/primitives/Avatar';
import {formatMoney} from '../../../../i18n/formatters';
import type {Customer} from '../../../../services/generated/models';

interface SaleCardProps {
  customer: Customer;
  title: string;
  details: string;
  badge: ReactNode;
  amountFils: number;
  onPress: () => void;
}

/** A booking or a payment in a list, headed by its customer. */
export function SaleCard({customer, title, details, badge, amountFils, onPress}: SaleCardProps) {
  return (
    <TouchableCard onPress={onPress} className="gap-3 p-4">
      <View className="flex-row items-start gap-3">
        <Avatar name={customer.name} size={44} tone="info" />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={1}>
            {customer.name}
          </AppText>
          <AppText numberOfLines={2}>{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {badge}
        {amountFils > 0 && (
          <AppText variant="label" color="accent" align="end" className="grow">
            {formatMoney(amountFils)}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}
