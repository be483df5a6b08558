import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Divider} from '../../../../components/layout/Card';
import {GradientCard} from '../../../../components/layout/GradientCard';
import {AppText} from '../../../../components/primitives/AppText';
import {formatMoney} from '../../../../i18n/formatters';
import type {SalesTotals} from '../../../../services/generated/models';
import type {TextVariant} from '../../../../theme/typography';

interface AmountProps {
  label: string;
  fils: number;
  variant: TextVariant;
}

function Amount({label, fils, variant}: AmountProps) {
  const {t} = useTranslation();
  const value = formatMoney(fils);

  return (
    <View accessible role="group" aria-label={t('format.labelledValue', {label, value})}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={variant}
        color={fils < 0 ? 'danger' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}

/** `children` follow the amounts. */
export function SalesTotalsCard({totals, children}: {totals: SalesTotals; children: ReactNode}) {
  const {t} = useTranslation();

  return (
    <GradientCard startTone="accent" endTone="brand" className="gap-3 p-4">
      <Amount label={t('reports.net')} fils={totals.netFils} variant="display" />
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        <View className="grow">
          <Amount label={t('reports.gross')} fils={totals.grossFils} variant="subheading" />
          <AppText variant="caption" color="textSecondary">
            {t('reports.paymentCount', {count: totals.paymentCount})}
          </AppText>
        </View>
        <View className="grow">
          <Amount label={t('reports.refunds')} fils={totals.refundFils} variant="subheading" />
          <AppText variant="caption" color="textSecondary">
            {t('reports.refundCount', {count: totals.refundCount})}
          </AppText>
        </View>
      </View>
      {children}
    </GradientCard>
  );
}
