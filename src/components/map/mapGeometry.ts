/** Selects the bundled tiles and the labels of a map view. Points are in tile units. */
import mapData from '../../assets/kuwait-map-tiles.json';

export type MapLayer = 'land' | 'urban' | 'minor' | 'major';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  center: Point;
  /** Screen points per tile unit. */
  scale: number;
  width: number;
  height: number;
}

interface Tile {
  key: string;
  origin: Point;
  paths: Partial<Record<MapLayer, string>>;
}

const TILE_SIZE = mapData.extent;
const WORLD_SIZE = TILE_SIZE * 2 ** mapData.zoom;
const PATHS_BY_TILE_KEY: Record<string, Tile['paths']> = mapData.tiles;

// The tiles have no streets, so the map never zooms in further than CITY_SCALE.
const CITY_SCALE = 0.5;
const SUBURB_SCALE = 0.3;
const DESERT_SCALE = 0.125;
const NEARBY_DISTANCE = 200;

const LABEL_WIDTH = 96;
const LABEL_HEIGHT = 34;
// Keeps labels clear of the badge at the top and the credit at the bottom.
const VERTICAL_MARGIN = 44;
const MAX_LABEL_COUNT = 4;

/** Applies the Web Mercator projection. */
export function projectCoordinates({lat, lng}: Coordinates): Point {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {x: ((lng + 180) / 360) * WORLD_SIZE, y: ((1 - mercatorY / Math.PI) / 2) * WORLD_SIZE};
}

/** Zooms out where `areas` are sparse, so that the view has a landmark. */
export function chooseScale(center: Point, areas: Coordinates[]): number {
  const nearbyCount = areas
    .map(projectCoordinates)
    .filter(({x, y}) => Math.hypot(x - center.x, y - center.y) < NEARBY_DISTANCE).length;
  if (nearbyCount >= 5) {
    return CITY_SCALE;
  }
  return nearbyCount >= 2 ? SUBURB_SCALE : DESERT_SCALE;
}

function getViewBox({
  center,
  scale,
  width,
  height,
}: Viewport): Point & {width: number; height: number} {
  return {
    x: center.x - width / scale / 2,
    y: center.y - height / scale / 2,
    width: width / scale,
    height: height / scale,
  };
}

/** Returns the tiles that overlap `viewport`, with origins relative to its top left corner. */
export function listVisibleTiles(viewport: Viewport): Tile[] {
  const box = getViewBox(viewport);
  const tiles: Tile[] = [];
  for (
    let column = Math.floor(box.x / TILE_SIZE);
    column * TILE_SIZE < box.x + box.width;
    column++
  ) {
    for (let row = Math.floor(box.y / TILE_SIZE); row * TILE_SIZE < box.y + box.height; row++) {
      const key = `${column}/${row}`;
      const origin = {x: column * TILE_SIZE - box.x, y: row * TILE_SIZE - box.y};
      tiles.push({key, origin, paths: PATHS_BY_TILE_KEY[key] ?? {}});
    }
  }
  return tiles;
}

function doLabelsOverlap(first: Point, second: Point) {
  return Math.abs(first.x - second.x) < LABEL_WIDTH && Math.abs(first.y - second.y) < LABEL_HEIGHT;
}

/** Returns the areas whose labels fit beside the pin, with screen offsets from the centre. */
export function selectLabels<Area extends Coordinates>(
  {center, scale, width, height}: Viewport,
  areas: Area[],
): {area: Area; offset: Point}[] {
  const occupiedOffsets = [
    {x: 0, y: -16},
    {x: 0, y: 8},
  ];
  const labels = [];
  for (const area of areas) {
    const {x, y} = projectCoordinates(area);
    const offset = {x: (x - center.x) * scale, y: (y - center.y) * scale};
    const isInside =
      Math.abs(offset.x) < (width - LABEL_WIDTH) / 2 &&
      Math.abs(offset.y) < height / 2 - VERTICAL_MARGIN;
    if (isInside && !occupiedOffsets.some(other => doLabelsOverlap(offset, other))) {
      occupiedOffsets.push(offset);
      labels.push({area, offset});
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}
