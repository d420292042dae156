import type { LatLng, Leg } from '@event-photo-sales/contract';

/** Each link opens its app where that is installed, and its website elsewhere. */
export function directionLinks([lat, lng]: LatLng, mode: Leg['mode']) {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const walk = mode === 'walk';
  return {
    apple: `https://maps.apple.com/?daddr=${place}&dirflg=${walk ? 'w' : 'd'}`,
    waze: `https://waze.com/ul?ll=${place}&navigate=yes`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=${walk ? 'walking' : 'driving'}`,
  };
}
