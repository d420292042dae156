import type { EventTiles, LatLng } from '@event-photo-sales/contract';
import type { Sky } from '@/styles/map-colors';

export const MAP_VIEWS = ['standard', 'aerial', '3d'] as const;
export type MapViewName = (typeof MAP_VIEWS)[number];

/** Room around the course for the controls, in points. */
export const FIT_PADDING = { top: 70, bottom: 40, left: 40, right: 40 };
export const COURSE_WIDTH = 4;
export const RUNNER_RADIUS = 4;

export interface MapMarker {
  id: string;
  /** A spot is a white disc with a ring and a number; `point` marks a tapped place. */
  kind: 'spot' | 'teammate' | 'point';
  position: LatLng;
  label: string;
  color: string;
  accessibilityLabel: string;
}

/** What each map draws. */
export interface MapScene {
  view: MapViewName;
  lines: LatLng[][];
  markers: MapMarker[];
  runners: LatLng[];
  sky: Sky;
  /** Each rise brings the whole course back into view. */
  recentres: number;
  onPress: (position: LatLng, metresPerPoint: number) => void;
  onPressMarker: (id: string) => void;
}

/** The API's layer that serves as the ground of a view, if it has one. */
export function groundOf(view: MapViewName, maxZooms: EventTiles['maxZooms']) {
  const choices = view === '3d' ? (['aerial', 'standard'] as const) : [view];
  return choices.find((layer) => maxZooms[layer] !== undefined);
}

/** What the camera should hold: the courses, or else the markers. */
export const placesOf = (lines: LatLng[][], markers: MapMarker[]): LatLng[] =>
  lines.length ? lines.flat() : markers.map(({ position }) => position);

/** At a zoom where the world is 256 points wide at 0. */
export const metresPerPointAt = (lat: number, zoom: number): number =>
  (156_543.034 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
