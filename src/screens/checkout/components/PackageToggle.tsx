import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/controls/TextButton';
import {ToggleRow} from '../../../components/controls/ToggleRow';
import {Divider} from '../../../components/layout/Card';
import {GradientCard} from '../../../components/layout/GradientCard';
import {PackageIcon} from '../../../components/packages/PackageIcon';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {formatDayAndMonth, formatMoney, getLocalizedText} from '../../../i18n/formatters';
import type {QuoteResponse} from '../../../services/generated/models';

export interface PackageChoice {
  isEnabled: boolean;
  /** Undefined for the server's preselection. */
  ownershipId?: string;
}

interface PackageToggleProps {
  quote: QuoteResponse;
  value: PackageChoice;
  onChange: (choice: PackageChoice) => void;
  isDisabled: boolean;
}

/** Offers the eligible packages of `quote`. Renders nothing if it has none. */
export function PackageToggle({quote, value, onChange, isDisabled}: PackageToggleProps) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const selectedId = value.ownershipId ?? quote.preselectedOwnershipId;
  const ownership = quote.packageOptions.find(
    option => option.ownership.id === selectedId,
  )?.ownership;

  if (!ownership) {
    return null;
  }
  const benefit =
    ownership.creditsLeft === null
      ? t('packages.discount', {percent: ownership.discountPct})
      : t('packages.creditsLeft', {count: ownership.creditsLeft});
  const options = quote.packageOptions.map(option => ({
    value: option.ownership.id,
    label: t('checkout.package.option', {
      name: getLocalizedText(option.ownership, 'name'),
      amount: formatMoney(option.discountFils),
    }),
  }));

  return (
    <GradientCard startTone="info" endTone="accent" className="gap-3 px-4 py-3">
      <ToggleRow
        leading={<PackageIcon type={ownership.type} />}
        label={t('checkout.package.use', {name: getLocalizedText(ownership, 'name')})}
        description={t('checkout.package.balance', {
          benefit,
          date: ownership.expiresAt && formatDayAndMonth(ownership.expiresAt),
        })}
        value={value.isEnabled}
        onChange={isEnabled => onChange({...value, isEnabled})}
        isDisabled={isDisabled}
      />
      {options.length > 1 && (
        <>
          <Divider />
          <TextButton
            label={t('checkout.package.change')}
            className="self-center"
            isDisabled={isDisabled}
            onPress={sheet.open}
          />
          <OptionSheet
            {...sheet.props}
            title={t('checkout.package.choose')}
            options={options}
            value={value.isEnabled ? ownership.id : undefined}
            onChange={ownershipId => onChange({isEnabled: true, ownershipId})}
          />
        </>
      )}
    </GradientCard>
  );
}
