import 'echarts/lib/chart/bar';
import 'echarts/lib/component/grid';

import {init, use as registerExtensions} from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';

registerExtensions([SVGRenderer]);

const CHART_HEIGHT = 108;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  value: number;
  color: string;
}

interface BarChartOptions {
  bars: Bar[];
  /** The value of a bar of CHART_HEIGHT. */
  maxValue: number;
  width: number;
  isMirrored: boolean;
}

export function getBarHeight(value: number, maxValue: number): number {
  return Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT);
}

/** Returns an SVG document without labels, because SVG text does not join Arabic letters. */
export function renderBarChart({bars, maxValue, width, isMirrored}: BarChartOptions): string {
  const chart = init(null, null, {renderer: 'svg', ssr: true, width, height: CHART_HEIGHT});
  chart.setOption({
    animation: false,
    grid: {top: 0, right: 0, bottom: 0, left: 0, outerBoundsMode: 'none'},
    xAxis: {type: 'category', show: false, inverse: isMirrored},
    yAxis: {type: 'value', show: false, max: maxValue},
    series: {
      type: 'bar',
      silent: true,
      emphasis: {disabled: true},
      barWidth: '68%',
      barMinHeight: MIN_BAR_HEIGHT,
      data: bars.map(({value, color}) => ({value, itemStyle: {color, borderRadius: 12}})),
    },
  });
  const svg = chart.renderToSVGString();
  chart.dispose();
  return svg;
}
