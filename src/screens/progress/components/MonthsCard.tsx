import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BarChart} from '../../../components/charts/BarChart';
import {getBarHeight} from '../../../components/charts/barChartSvg';
import {ChartAxis} from '../../../components/charts/ChartAxis';
import {ChartCard} from '../../../components/charts/ChartCard';
import {AppText} from '../../../components/primitives/AppText';
import {formatMonth, getCalendarNames} from '../../../i18n/formatters';
import type {MonthProgress} from '../../../services/generated/models';
import {useTheme} from '../../../theme/ThemeProvider';
import {getKuwaitParts} from '../../../utils/kuwaitTime';

function formatShortMonth(month: string) {
  return getCalendarNames('shortMonths')[getKuwaitParts(month).monthIndex] ?? '';
}

function MonthBars({months}: {months: MonthProgress[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const maxValue = Math.max(1, ...months.map(month => month.sessionCount));
  const bars = useMemo(
    () =>
      months.map(({sessionCount}, index) => {
        const color = index === months.length - 1 ? colors.brandFill : colors.accentFill;
        return {value: sessionCount, color: sessionCount > 0 ? color : colors.surfaceMuted};
      }),
    [colors, months],
  );

  return (
    <BarChart bars={bars} maxValue={maxValue}>
      {months.map(({month, sessionCount}) => (
        <View
          key={month}
          accessible
          role="img"
          aria-label={t('format.labelledValue', {
            label: formatMonth(month),
            value: t('progress.sessionCount', {count: sessionCount}),
          })}
          className="flex-1"
          style={{paddingBottom: getBarHeight(sessionCount, maxValue)}}>
          <AppText variant="caption" color="textSecondary" align="center" className="pb-1">
            {sessionCount}
          </AppText>
        </View>
      ))}
    </BarChart>
  );
}

export function MonthsCard({months}: {months: MonthProgress[]}) {
  const {t} = useTranslation();

  return (
    <ChartCard title={t('progress.byMonth')} caption={t('progress.period')}>
      <MonthBars months={months} />
      <ChartAxis labels={months.map(({month}) => formatShortMonth(month))} />
    </ChartCard>
  );
}
