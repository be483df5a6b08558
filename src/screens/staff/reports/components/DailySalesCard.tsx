import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {BarChart} from '../../../../components/charts/BarChart';
import {ChartAxis} from '../../../../components/charts/ChartAxis';
import {ChartCard} from '../../../../components/charts/ChartCard';
import {IconButton} from '../../../../components/controls/IconButton';
import {DetailRow} from '../../../../components/layout/DetailRow';
import {AppText} from '../../../../components/primitives/AppText';
import {
  formatDate,
  formatDayAndMonth,
  formatMoney,
  getCalendarNames,
} from '../../../../i18n/formatters';
import type {DaySales} from '../../../../services/generated/models';
import {useTheme} from '../../../../theme/ThemeProvider';
import {getKuwaitParts} from '../../../../utils/kuwaitTime';
import {DAYS_PER_WEEK} from '../../../../utils/kuwaitWeek';
import {hasTransactions} from '../salesTotals';

/** Labels each bar of a week with its weekday, and a longer period at its two ends. */
function DayAxis({days}: {days: DaySales[]}) {
  if (days.length <= DAYS_PER_WEEK) {
    const weekdayNames = getCalendarNames('narrowWeekdays');
    return (
      <ChartAxis
        labels={days.map(({day}) => weekdayNames[getKuwaitParts(day).weekdayIndex] ?? '')}
      />
    );
  }
  const endDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  return <ChartAxis isRange labels={endDays.map(({day}) => formatDayAndMonth(day))} />;
}

/** Charts the gross of `days`, above the amounts of the selected day. */
export function DailySalesCard({days}: {days: DaySales[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(() =>
    days.map(hasTransactions).lastIndexOf(true),
  );
  const selectedDay = days[selectedIndex];
  const bars = useMemo(
    () =>
      days.map(({grossFils}, index) => {
        const color = grossFils > 0 ? colors.accentFill : colors.surfaceMuted;
        return {value: grossFils, color: index === selectedIndex ? colors.brandFill : color};
      }),
    [colors, days, selectedIndex],
  );

  return (
    <ChartCard title={t('reports.byDay')} caption={t('reports.gross')}>
      {/* A screen reader selects a day with the two buttons below. */}
      <View aria-hidden className="-mt-3">
        <BarChart bars={bars} maxValue={Math.max(1, ...bars.map(bar => bar.value))}>
          {days.map(({day}, index) => (
            <Pressable
              key={day}
              tabIndex={-1}
              onPress={() => setSelectedIndex(index)}
              className="flex-1 self-stretch"
            />
          ))}
        </BarChart>
      </View>
      <DayAxis days={days} />
      {selectedDay && (
        <View className="gap-1.5 rounded-input bg-background p-3">
          <View className="flex-row items-center gap-2">
            <IconButton
              icon="back"
              label={t('reports.previousDay')}
              isDisabled={selectedIndex === 0}
              onPress={() => setSelectedIndex(selectedIndex - 1)}
            />
            <AppText aria-live="polite" variant="label" align="center" className="flex-1">
              {formatDate(selectedDay.day)}
            </AppText>
            <IconButton
              icon="forward"
              label={t('reports.nextDay')}
              isDisabled={selectedIndex === days.length - 1}
              onPress={() => setSelectedIndex(selectedIndex + 1)}
            />
          </View>
          <DetailRow label={t('reports.gross')} value={formatMoney(selectedDay.grossFils)} />
          <DetailRow label={t('reports.refunds')} value={formatMoney(selectedDay.refundFils)} />
          <DetailRow
            label={t('reports.net')}
            value={formatMoney(selectedDay.netFils)}
            valueColor={selectedDay.netFils < 0 ? 'danger' : 'accent'}
          />
        </View>
      )}
    </ChartCard>
  );
}
