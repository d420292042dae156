import { tileToBBOX } from '@mapbox/tilebelt';
import { tilePlace } from './tile-area';

type Place = [lat: number, lng: number];

export interface Frame {
  width: number;
  height: number;
  /** The room kept around the places. */
  padding: { top: number; bottom: number; left: number; right: number };
}

const TILE_POINTS = 256;
const CLOSEST_ZOOM = 16;

/** A fixed view from above that holds every place. There must be at least one. */
export function flatView(places: Place[], { width, height, padding }: Frame) {
  const world = places.map(([lat, lng]) => tilePlace(lat, lng, 0));
  const axis = (index: 0 | 1, size: number, before: number, after: number) => {
    const least = world.reduce((low, at) => Math.min(low, at[index]), 1);
    const most = world.reduce((high, at) => Math.max(high, at[index]), 0);
    return {
      fit: Math.max(1, size - before - after) / (most - least),
      start: (side: number) =>
        ((least + most) * side - (size + before - after)) / 2,
    };
  };
  const across = axis(0, width, padding.left, padding.right);
  const down = axis(1, height, padding.top, padding.bottom);
  /** Of the whole world, in points. */
  const side = Math.min(across.fit, down.fit, TILE_POINTS * 2 ** CLOSEST_ZOOM);
  const [left, top] = [across.start(side), down.start(side)];
  const zoom = Math.log2(side / TILE_POINTS);

  return {
    zoom,

    pointOf([lat, lng]: Place): [x: number, y: number] {
      const [x, y] = tilePlace(lat, lng, 0);
      return [x * side - left, y * side - top];
    },

    placeAt(x: number, y: number): Place {
      const corner = tileToBBOX([(x + left) / side, (y + top) / side, 0]);
      return [corner[3], corner[0]];
    },

    /** The tiles that fill the frame, each with its square on it. */
    tiles(maxZoom: number) {
      const z = Math.max(0, Math.min(Math.round(zoom), maxZoom));
      const size = side / 2 ** z;
      const spanning = (start: number, length: number) => {
        const first = Math.max(0, Math.floor(start / size));
        const end = Math.min(2 ** z, Math.ceil((start + length) / size));
        return Array.from({ length: end - first }, (_, step) => first + step);
      };
      return spanning(top, height).flatMap((y) =>
        spanning(left, width).map((x) => ({
          z,
          x,
          y,
          size,
          left: x * size - left,
          top: y * size - top,
        })),
      );
    },
  };
}
