import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../../components/controls/Chip';
import {TouchableCard} from '../../../../components/layout/Card';
import {HorizontalRow} from '../../../../components/layout/HorizontalRow';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {CalendarSheet} from '../../../../components/sheets/CalendarSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {formatDateWithYear} from '../../../../i18n/formatters';
import type {ReportPeriod} from '../../../../services/generated/models';
import {PERIOD_PRESETS, type PeriodPreset, setPeriodBoundary} from '../periods';

export type PeriodSelection = PeriodPreset | ReportPeriod;

interface PeriodProps {
  period: ReportPeriod;
  onChange: (selection: PeriodSelection) => void;
}

function BoundaryPicker({
  boundary,
  period,
  onChange,
}: PeriodProps & {boundary: keyof ReportPeriod}) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const label = t(`reports.period.${boundary}`);
  const value = formatDateWithYear(period[boundary]);

  return (
    <>
      <TouchableCard
        aria-label={t('format.labelledValue', {label, value})}
        onPress={sheet.open}
        className="flex-1 flex-row items-center gap-1 py-2 pe-3 ps-4">
        <View className="flex-1">
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
        <Icon name="expand" size={16} color="textSecondary" />
      </TouchableCard>
      <CalendarSheet
        {...sheet.props}
        title={label}
        value={period[boundary]}
        allowsPastDays
        onChange={day => onChange(setPeriodBoundary(period, boundary, day))}
      />
    </>
  );
}

/** The presets, and the first and last day of `period`. Changing a day selects a custom period. */
export function PeriodPicker({
  selection,
  period,
  onChange,
}: PeriodProps & {selection: PeriodSelection}) {
  const {t} = useTranslation();

  return (
    <View className="gap-3">
      <HorizontalRow role="radiogroup" aria-label={t('reports.period.label')}>
        {PERIOD_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`reports.period.${preset}`)}
            isSelected={preset === selection}
            onPress={() => onChange(preset)}
          />
        ))}
      </HorizontalRow>
      <View className="flex-row gap-2">
        <BoundaryPicker boundary="firstDay" period={period} onChange={onChange} />
        <BoundaryPicker boundary="lastDay" period={period} onChange={onChange} />
      </View>
    </View>
  );
}
