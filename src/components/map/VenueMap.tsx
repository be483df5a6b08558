import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAreas} from '../../hooks/catalog/useAreas';
import {useMeasuredWidth} from '../../hooks/layout/useMeasuredWidth';
import {getLocalizedText} from '../../i18n/formatters';
import type {AreaResponse} from '../../services/generated/models';
import {AppText, type AppTextProps} from '../primitives/AppText';
import {Badge} from '../primitives/Badge';
import {MapDrawing} from './MapDrawing';
import {
  chooseScale,
  type Coordinates,
  type Point,
  projectCoordinates,
  selectLabels,
} from './mapGeometry';

const MAP_HEIGHT = 172;
const OWN_LABEL_OFFSET = {x: 0, y: 18};

/** A translation is not mirrored in a right-to-left layout, so the label stays on its area. */
function MapLabel({offset, ...textProps}: AppTextProps & {offset: Point}) {
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{transform: [{translateX: offset.x}, {translateY: offset.y}]}}>
      <AppText variant="caption" allowFontScaling={false} {...textProps} />
    </View>
  );
}

/** A view-only map of `pin`, or of the centre of `area` if there is no pin. */
export function VenueMap({area, pin}: {area: AreaResponse; pin: Coordinates | null}) {
  const {t} = useTranslation();
  const {data: areas = []} = useAreas();
  const {width, onLayout} = useMeasuredWidth();
  const center = projectCoordinates(pin ?? area);
  const viewport = {center, scale: chooseScale(center, areas), width, height: MAP_HEIGHT};
  const otherAreas = areas.filter(({id}) => id !== area.id);
  const areaName = getLocalizedText(area, 'name');

  return (
    <View
      accessible
      role="img"
      aria-label={t(pin ? 'maps.pinLabel' : 'maps.approximateLabel', {area: areaName})}
      onLayout={onLayout}
      className="overflow-hidden rounded-input bg-map-sea"
      style={{height: MAP_HEIGHT}}>
      <MapDrawing viewport={viewport} hasPin={pin !== null} />
      {selectLabels(viewport, otherAreas).map(label => (
        <MapLabel key={label.area.id} offset={label.offset} weight="Regular" color="textSecondary">
          {getLocalizedText(label.area, 'name')}
        </MapLabel>
      ))}
      <MapLabel offset={OWN_LABEL_OFFSET} weight="SemiBold">
        {areaName}
      </MapLabel>
      {!pin && (
        <View className="absolute start-2 top-2">
          <Badge label={t('maps.approximate')} tone="accent" />
        </View>
      )}
      <AppText
        variant="footnote"
        language="en"
        color="textSecondary"
        className="absolute bottom-1 end-2.5">
        {t('maps.credit')}
      </AppText>
    </View>
  );
}
