import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {useMeasuredWidth} from '../../hooks/layout/useMeasuredWidth';
import {isRtl} from '../../i18n';
import {type Bar, renderBarChart} from './barChartSvg';

interface BarChartProps {
  /** Memoize it: the chart is drawn again for each new array. */
  bars: Bar[];
  maxValue: number;
  /** One `flex-1` column over each bar, for its label or its touch target. */
  children: ReactNode;
}

export function BarChart({bars, maxValue, children}: BarChartProps) {
  const {width, onLayout} = useMeasuredWidth();
  const svg = useMemo(
    () => (width > 0 ? renderBarChart({bars, maxValue, width, isMirrored: isRtl()}) : null),
    [bars, maxValue, width],
  );

  return (
    <View onLayout={onLayout} className="min-h-32 flex-row items-end">
      <View aria-hidden className="absolute bottom-0 start-0">
        <SvgXml xml={svg} />
      </View>
      {children}
    </View>
  );
}
