export const TILE_LAYERS = ['standard', 'aerial', 'relief'] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** How a relief tile's colours hold heights. */
export type ReliefEncoding = 'terrarium' | 'mapbox';

/** A Web Mercator tile of 256 pixels, counted from the north-west. */
export interface TileId {
  layer: TileLayer;
  z: number;
  x: number;
  y: number;
}

export interface EventTiles {
  sourceId: string;
  /** To be shown on the map. */
  credit: string;
  /** Part of a course lies outside the source's countries. */
  partial: boolean;
  /** Over half does, so Google's map serves better while there is a signal. */
  mostlyOutside: boolean;
  /** The deepest zoom of each layer that the source has. */
  maxZooms: Partial<Record<TileLayer, number>>;
  reliefEncoding: ReliefEncoding;
  /** A signed path with `{layer}`, `{z}`, `{x}` and `{y}`. It needs no token, and lasts a day or more. */
  template: string;
}

export interface EventMap {
  /** Null where the API has no tiles for the event's courses. */
  tiles: EventTiles | null;
}

/** Replaces each `{name}` that has a value. */
export const fillTemplate = (template: string, values: object): string =>
  Object.entries(values).reduce(
    (text, [name, value]) => text.replaceAll(`{${name}}`, String(value)),
    template,
  );
