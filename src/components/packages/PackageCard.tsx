import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatMoney, getLocalizedText, joinDetails} from '../../i18n/formatters';
import type {PackageResponse} from '../../services/generated/models';
import {GradientCard} from '../layout/GradientCard';
import {AppText} from '../primitives/AppText';
import {Badge} from '../primitives/Badge';
import {APPEARANCE_BY_PACKAGE_TYPE, PackageIcon} from './PackageIcon';

interface PackageCardProps {
  item: PackageResponse;
  /** Shown beside the price. */
  action?: ReactNode;
}

/** A package of the catalogue, with its terms and its price. */
export function PackageCard({item, action}: PackageCardProps) {
  const {t} = useTranslation();
  const {tone} = APPEARANCE_BY_PACKAGE_TYPE[item.type];
  const benefit =
    item.credits === null
      ? t('packages.discount', {percent: item.discountPct})
      : t('units.credits', {count: item.credits});

  return (
    <GradientCard startTone={tone} endTone={tone} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <PackageIcon type={item.type} />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={3}>
            {getLocalizedText(item, 'name')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              benefit,
              t('packages.validity', {duration: t('units.days', {count: item.validDays})}),
            ])}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {item.categories.map(category => (
          <Badge key={category} tone={tone} label={t(`categories.${category}`)} />
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading">{formatMoney(item.priceFils)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {item.pricePerCreditFils === null
              ? t('packages.types.membership')
              : t('packages.pricePerCredit', {amount: formatMoney(item.pricePerCreditFils)})}
          </AppText>
        </View>
        {action}
      </View>
    </GradientCard>
  );
}
