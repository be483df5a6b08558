import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';
import {useMeasuredWidth} from '../../../hooks/layout/useMeasuredWidth';
import {isRtl} from '../../../i18n';
import {formatMonth, getCalendarNames} from '../../../i18n/formatters';
import type {MonthProgress} from '../../../services/generated/models';
import {useTheme} from '../../../theme/ThemeProvider';
import {getKuwaitParts} from '../../../utils/kuwaitTime';
import {getBarHeight, renderBarChart} from '../barChart';

function MonthBars({months}: {months: MonthProgress[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, onLayout} = useMeasuredWidth();
  const maxValue = Math.max(1, ...months.map(month => month.sessionCount));
  const svg = useMemo(() => {
    const bars = months.map(({sessionCount}, index) => {
      const color = index === months.length - 1 ? colors.brandFill : colors.accentFill;
      return {value: sessionCount, color: sessionCount > 0 ? color : colors.surfaceMuted};
    });
    return width > 0 ? renderBarChart({bars, maxValue, width, isMirrored: isRtl()}) : null;
  }, [colors, maxValue, months, width]);

  return (
    <View onLayout={onLayout} className="min-h-32 flex-row items-end">
      <View aria-hidden className="absolute bottom-0 start-0">
        <SvgXml xml={svg} />
      </View>
      {months.map(({month, sessionCount}) => (
        <View
          key={month}
          accessible
          role="img"
          aria-label={t('progress.labelledValue', {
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
    </View>
  );
}

export function MonthsCard({months}: {months: MonthProgress[]}) {
  const {t} = useTranslation();

  return (
    <Card className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <AppText role="heading" variant="subheading">
          {t('progress.byMonth')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('progress.period')}
        </AppText>
      </View>
      <MonthBars months={months} />
      <View aria-hidden className="flex-row">
        {months.map(({month}) => (
          <AppText
            key={month}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1">
            {getCalendarNames('shortMonths')[getKuwaitParts(month).monthIndex]}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
