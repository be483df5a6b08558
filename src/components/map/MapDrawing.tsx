import Svg, {Circle, G, Path, type PathProps} from 'react-native-svg';

import {useTheme} from '../../theme/ThemeProvider';
import {listVisibleTiles, type MapLayer, type Viewport} from './mapGeometry';

// The tip of the pin is at the origin.
const PIN_PATH = 'M0 0C-5 -7 -14 -13 -14 -23a14 14 0 0 1 28 0C14 -13 5 -7 0 0Z';

/** Draws the tiles of `viewport`, with a pin or an approximate circle at its centre. */
export function MapDrawing({viewport, hasPin}: {viewport: Viewport; hasPin: boolean}) {
  const {colors} = useTheme();
  const {width, height, scale} = viewport;
  const tiles = listVisibleTiles(viewport);

  function renderLayer(layer: MapLayer, pathProps: PathProps) {
    return tiles.map(
      ({key, origin, paths}) =>
        paths[layer] && (
          <Path
            key={key}
            d={paths[layer]}
            transform={`translate(${origin.x} ${origin.y})`}
            {...pathProps}
          />
        ),
    );
  }

  return (
    <Svg width={width} height={height}>
      <G transform={`scale(${scale})`} fill="none" strokeLinejoin="round">
        {renderLayer('land', {fill: colors.mapLand})}
        {renderLayer('urban', {fill: colors.mapUrban})}
        {renderLayer('minor', {stroke: colors.mapRoadCasing, strokeWidth: 3.5 / scale})}
        {renderLayer('major', {stroke: colors.mapRoadCasing, strokeWidth: 5 / scale})}
        {renderLayer('minor', {stroke: colors.mapRoad, strokeWidth: 2 / scale})}
        {renderLayer('major', {stroke: colors.mapRoad, strokeWidth: 3.5 / scale})}
      </G>
      <G transform={`translate(${width / 2} ${height / 2})`} fill={colors.accentFill}>
        <Circle r={hasPin ? 24 : 44} fillOpacity={0.2} />
        {hasPin ? (
          <>
            <Path d={PIN_PATH} stroke={colors.white} strokeWidth={2} />
            <Circle cy={-23} r={5.5} fill={colors.brandFill} />
          </>
        ) : (
          <Circle r={6} stroke={colors.white} strokeWidth={2} />
        )}
      </G>
    </Svg>
  );
}
