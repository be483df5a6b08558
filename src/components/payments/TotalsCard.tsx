import clsx from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatMoney} from '../../i18n/formatters';
import {Card, Divider} from '../layout/Card';
import {AppText} from '../primitives/AppText';

interface TotalsCardProps {
  /** The line items, as DetailRows. */
  children: ReactNode;
  totalFils: number;
  /** Dims the amounts while their replacements load. */
  isStale?: boolean;
}

export function TotalsCard({children, totalFils, isStale = false}: TotalsCardProps) {
  const {t} = useTranslation();

  return (
    <Card aria-busy={isStale} className={clsx('gap-3 p-4', isStale ? 'opacity-50' : 'opacity-100')}>
      {children}
      <Divider />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
        <AppText variant="subheading">{t('checkout.total')}</AppText>
        <AppText variant="heading">{formatMoney(totalFils)}</AppText>
      </View>
    </Card>
  );
}
