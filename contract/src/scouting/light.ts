import { getPosition } from 'suncalc';

export type Light = 'golden' | 'harsh' | 'low';

/** In degrees: above the horizon, and clockwise from north. */
export const sunAt = (
  at: number,
  lat: number,
  lng: number,
): { altitude: number; azimuth: number } => getPosition(new Date(at), lat, lng);

export function lightOf(altitude: number): Light {
  if (altitude < -4) return 'low';
  return altitude <= 15 ? 'golden' : 'harsh';
}
