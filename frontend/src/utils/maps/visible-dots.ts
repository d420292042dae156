import type { LatLng } from '@event-photo-sales/contract';

export const MAX_DOTS = 250;
const METRES_PER_DEGREE = 111_320;

export interface Viewport {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
  /** A dot's radius on the ground. */
  dotMetres: number;
}

/** The dots in and around the view, with those that would overlap drawn as one. */
export function visibleDots(dots: LatLng[], view: Viewport): LatLng[] {
  let kept = dots.filter(
    ([lat, lng]) =>
      Math.abs(lat - view.latitude) <= view.latitudeDelta &&
      Math.abs(lng - view.longitude) <= view.longitudeDelta,
  );
  const squeeze = Math.cos((view.latitude * Math.PI) / 180);
  for (let metres = view.dotMetres; kept.length > MAX_DOTS; metres *= 1.5) {
    const cell = (degrees: number) =>
      Math.round((degrees * METRES_PER_DEGREE) / metres);
    const cells = new Map(
      kept.map((dot) => [`${cell(dot[0])} ${cell(dot[1] * squeeze)}`, dot]),
    );
    kept = [...cells.values()];
  }
  return kept;
}
