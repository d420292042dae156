import {
  type LatLng,
  type LocationFix,
  toInstant,
} from '@event-photo-sales/contract';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { say } from '@/i18n/say';
import { reportError } from '@/services/error-reporter';
import type { SharingReach } from '@/services/storage-keys';

export const LOCATION_TASK = 'share-location';
const EVERY_MS = 30_000;

/** Android leaves the app to ask for the background, with no word of why. */
const asksInSettings = () => Platform.OS === 'android';

async function askInSettings() {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  return canAskAgain
    ? Location.requestBackgroundPermissionsAsync()
    : Linking.openSettings();
}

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
  /** Set where the user must be told before the background is asked for. */
  readonly askForBackground?: () => Promise<unknown>;
  /** With `always`, fixes go to the background task instead of `onFix`. */
  start(reach: SharingReach, onFix: (fix: LocationFix) => void): Promise<void>;
  stop(): Promise<void>;
  /** Throws without permission or a signal. */
  here(): Promise<LatLng>;
}

const unwatch = () => {
  watch?.remove();
  watch = undefined;
};

export const locationSource: LocationSource = {
  async reach({ ask }) {
    const foreground = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    // With location switched off, Android starts a service that reports nothing.
    if (!foreground.granted || !(await Location.hasServicesEnabledAsync()))
      return null;
    const background = await (ask && !asksInSettings()
      ? Location.requestBackgroundPermissionsAsync()
      : Location.getBackgroundPermissionsAsync());
    return background.granted ? 'always' : 'whileOpen';
  },

  get askForBackground() {
    return asksInSettings() ? askInSettings : undefined;
  },

  async start(reach, onFix) {
    // No least distance: a photographer who stands still must not look lost.
    const options = {
      accuracy: Location.Accuracy.High,
      timeInterval: EVERY_MS,
      distanceInterval: 0,
    };
    if (reach === 'whileOpen') {
      await this.stop();
      watch = await Location.watchPositionAsync(
        { ...options, mayShowUserSettingsDialog: false },
        (location) => onFix(toFix(location)),
      );
      return;
    }
    unwatch();
    // Starting again revives a task. On Android, a stop just before it can end the new service.
    await Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...options,
      // Shorter, or a fix that comes a moment early is held until the next.
      deferredUpdatesInterval: EVERY_MS - 5_000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: say('scouting.sharing.noticeTitle'),
        notificationBody: say('scouting.sharing.noticeBody'),
      },
    }).catch((error?: { code?: string }) => {
      // The user has just left. Coming back starts it.
      if (error?.code !== 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED')
        throw error as Error;
      reportError(error, 'Sharing a location', { expected: true });
    });
  },

  async stop() {
    unwatch();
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
