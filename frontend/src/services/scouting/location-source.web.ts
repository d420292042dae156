import { toInstant } from '@event-photo-sales/contract';
import { reported } from '@/services/error-reporter';
import type { LocationSource } from './location-source';

const EVERY_MS = 30_000;

const locate = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: EVERY_MS,
    }),
  );

let timer: ReturnType<typeof setInterval> | undefined;

/** A page has no background location. */
export const locationSource: LocationSource = {
  async reach({ ask }) {
    if (ask)
      return locate().then(
        () => 'whileOpen',
        (error: GeolocationPositionError) =>
          error.code === error.PERMISSION_DENIED ? null : 'whileOpen',
      );
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'denied' ? null : 'whileOpen';
  },

  // Polled, since a browser's watch is silent while its user stands still.
  async start(_reach, onFix) {
    const report = () =>
      locate().then(
        ({ coords, timestamp }) =>
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            at: toInstant(timestamp),
          }),
        reported('Finding the position', { expected: true }),
      );
    clearInterval(timer);
    timer = setInterval(() => void report(), EVERY_MS);
    void report();
  },

  stop: async () => clearInterval(timer),

  async here() {
    const { coords } = await locate();
    return [coords.latitude, coords.longitude];
  },
};
