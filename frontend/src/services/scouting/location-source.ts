import {
  type LatLng,
  type LocationFix,
  toInstant,
} from '@event-photo-sales/contract';
import * as Location from 'expo-location';
import { say } from '../../i18n/say';
import type { SharingReach } from '../../stores/scouting.store';

export const LOCATION_TASK = 'share-location';
const EVERY_MS = 30_000;

export const toFix = ({
  coords,
  timestamp,
}: Location.LocationObject): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: toInstant(timestamp),
});

let watch: Location.LocationSubscription | undefined;

export interface LocationSource {
  /** What the user allows. Null is nothing at all. */
  reach(options: { ask: boolean }): Promise<SharingReach | null>;
  /** With `always`, fixes go to the background task instead of `onFix`. */
  start(reach: SharingReach, onFix: (fix: LocationFix) => void): Promise<void>;
  stop(): Promise<void>;
  /** Throws without permission or a signal. */
  here(): Promise<LatLng>;
}

export const locationSource: LocationSource = {
  async reach({ ask }) {
    const foreground = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!foreground.granted) return null;
    const background = await (ask
      ? Location.requestBackgroundPermissionsAsync()
      : Location.getBackgroundPermissionsAsync());
    return background.granted ? 'always' : 'whileOpen';
  },

  async start(reach, onFix) {
    await this.stop();
    // No least distance: a photographer who stands still must not look lost.
    const options = {
      accuracy: Location.Accuracy.High,
      timeInterval: EVERY_MS,
      distanceInterval: 0,
    };
    if (reach === 'whileOpen') {
      watch = await Location.watchPositionAsync(options, (location) =>
        onFix(toFix(location)),
      );
      return;
    }
    await Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...options,
      deferredUpdatesInterval: EVERY_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: say('scouting.sharing.noticeTitle'),
        notificationBody: say('scouting.sharing.noticeBody'),
      },
    });
  },

  async stop() {
    watch?.remove();
    watch = undefined;
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },

  async here() {
    await Location.requestForegroundPermissionsAsync();
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return [coords.latitude, coords.longitude];
  },
};
