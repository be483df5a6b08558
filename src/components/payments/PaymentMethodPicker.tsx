import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PaymentMethod} from '../../services/generated/models';
import {RadioCard} from '../controls/RadioCard';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';

const ICON_BY_METHOD: Record<PaymentMethod, IconName> = {knet: 'card', card: 'cards'};

interface PaymentMethodPickerProps {
  methods: PaymentMethod[];
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodPicker({methods, value, onChange}: PaymentMethodPickerProps) {
  const {t} = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('checkout.payWith')} className="flex-row flex-wrap gap-2">
      {methods.map(method => (
        <RadioCard
          key={method}
          isSelected={method === value}
          onPress={() => onChange(method)}
          className="min-h-control min-w-[48%] grow px-3 py-2">
          <View className="grow flex-row items-center gap-2">
            <Icon
              name={ICON_BY_METHOD[method]}
              color={method === value ? 'text' : 'outline'}
              isFilled
            />
            <AppText variant="label">{t(`paymentMethods.${method}`)}</AppText>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}
