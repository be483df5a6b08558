import {parse} from 'react-native-svg';

import {renderBarChart} from './barChartSvg';

const bars = [
  {value: 1, color: '#111111'},
  {value: 2, color: '#222222'},
];

/** Parses the chart as SvgXml does, and returns the x coordinate at which each bar starts. */
function getBarPositions(isMirrored: boolean) {
  const elements = parse(renderBarChart({bars, maxValue: 2, width: 200, isMirrored})).children;
  return bars.map(({color}) =>
    parseFloat(elements.find(element => element.props?.fill === color).props.d.slice(1)),
  );
}

test('draws the bars from left to right', () => {
  const [firstX, secondX] = getBarPositions(false);

  expect(firstX).toBeLessThan(secondX);
});

test('draws mirrored bars from right to left', () => {
  const [firstX, secondX] = getBarPositions(true);

  expect(firstX).toBeGreaterThan(secondX);
});
