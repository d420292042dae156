import { pointToTileFraction } from '@mapbox/tilebelt';
import { type EventTiles, TILE_LAYERS, type TileId } from './event-map';

type Line = readonly (readonly [lat: number, lng: number])[];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const MERCATOR_LIMIT = 85.05;
const NEAR_TILES = 4;
/** The zoom whose `NEAR_TILES` is the least that counts as near: 7 km in the Alps. */
const NEAR_ZOOM = 14;
const FIRST_SAVED_ZOOM = 6;
const LAST_SAVED_ZOOM = { standard: 16, aerial: 16, relief: 13 };
const MAX_SAVED_PER_LAYER = 4000;
const TYPICAL_BYTES = { standard: 45_000, aerial: 20_000, relief: 70_000 };

export const tilePlace = (lat: number, lng: number, z: number) =>
  pointToTileFraction(
    lng,
    Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)),
    z,
  );

/** The margin grows as the zoom falls, so that a tilted view has a horizon. */
export function isTileNear({ z, x, y }: TileId, bounds: Bounds): boolean {
  const margin = NEAR_TILES * 2 ** Math.max(0, z - NEAR_ZOOM);
  const [left, top] = tilePlace(bounds.north, bounds.west, z);
  const [right, bottom] = tilePlace(bounds.south, bounds.east, z);
  return (
    x + 1 >= left - margin &&
    x <= right + margin &&
    y + 1 >= top - margin &&
    y <= bottom + margin
  );
}

/** The tiles that the lines cross and their neighbours, or nothing if they are too many. */
function corridor(lines: readonly Line[], z: number): number[] | undefined {
  const side = 2 ** z;
  const cells = new Set<number>();
  for (const line of lines) {
    const places = line.map(([lat, lng]) => tilePlace(lat, lng, z));
    for (const [index, [toX, toY]] of places.entries()) {
      const [fromX, fromY] = places[index - 1] ?? [toX, toY];
      const steps = Math.ceil(2 * Math.hypot(toX - fromX, toY - fromY)) || 1;
      for (let step = 1; step <= steps; step++) {
        const column = Math.floor(fromX + ((toX - fromX) * step) / steps);
        const row = Math.floor(fromY + ((toY - fromY) * step) / steps);
        for (const x of [column - 1, column, column + 1])
          for (const y of [row - 1, row, row + 1])
            if (Math.min(x, y) >= 0 && Math.max(x, y) < side)
              cells.add(y * side + x);
        if (cells.size > MAX_SAVED_PER_LAYER) return undefined;
      }
    }
  }
  return [...cells];
}

/**
 * What to save of the courses, widest tiles first, so that half a download
 * already covers the whole race. A very long race gives up its deepest zooms.
 */
export function tilesAlong(
  lines: readonly Line[],
  maxZooms: EventTiles['maxZooms'],
): TileId[] {
  const tiles: TileId[] = [];
  let perLayer = 0;
  for (let z = FIRST_SAVED_ZOOM; ; z++) {
    const layers = TILE_LAYERS.filter(
      (layer) => z <= Math.min(maxZooms[layer] ?? 0, LAST_SAVED_ZOOM[layer]),
    );
    const cells = layers.length > 0 && corridor(lines, z);
    if (!cells || (perLayer += cells.length) > MAX_SAVED_PER_LAYER)
      return tiles;
    for (const layer of layers)
      for (const cell of cells)
        tiles.push({
          layer,
          z,
          x: cell % 2 ** z,
          y: Math.floor(cell / 2 ** z),
        });
  }
}

export const estimateBytes = (tiles: readonly TileId[]): number =>
  tiles.reduce((sum, { layer }) => sum + TYPICAL_BYTES[layer], 0);
