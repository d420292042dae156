import type { LatLng } from '@event-photo-sales/contract';

export const MAX_COURSE_POINTS = 100_000;

export const isPoint = (value: unknown): value is LatLng =>
  Array.isArray(value) &&
  value.length === 2 &&
  value.every(Number.isFinite) &&
  Math.abs(value[0] as number) <= 90 &&
  Math.abs(value[1] as number) <= 180;

/** Undefined where the receiver had no figure to write. */
export const readDegrees = (text = ''): number | undefined =>
  /^\s*(nan|null)?\s*$/i.test(text)
    ? undefined
    : Number(text.replace(',', '.'));

/** Without a fix, a receiver writes no figure, zeros or, by way of a FIT file, 180 twice. */
export const hasFix = ([lat, lng]: (number | undefined)[]): boolean =>
  lat !== undefined &&
  lng !== undefined &&
  !(lat === 0 && lng === 0) &&
  !(Math.round(lat) === 180 && Math.round(lng) === 180);
