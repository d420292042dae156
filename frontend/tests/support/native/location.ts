// Follows expo-location's LocationModule.kt and LocationTaskConsumer.kt.
import { AppState } from 'react-native';
import { fakeNative, permission } from './module';
import { tasks } from './tasks';

const fresh = () => ({
  /** The phone's own location switch. */
  enabled: true,
  foreground: true,
  background: true,
  /** What the user answers when asked for the background, and how often that was. */
  allowsBackground: false,
  backgroundPrompts: 0,
  canAskAgain: true,
  /** Android's foreground service, and how often the app stopped it. */
  service: false,
  stops: 0,
  /** The user leaves just as the service starts. */
  leaving: false,
  watches: new Set(),
});

export const gps = {
  ...fresh(),
  tellWatchers: (location) =>
    gps.watches.forEach((watchId) =>
      native.emit('Expo.locationChanged', { watchId, location }),
    ),
};
beforeEach(() => void Object.assign(gps, fresh()));

const foreground = async () => permission(gps.foreground);
const background = async () => permission(gps.background, gps.canAskAgain);

const native = fakeNative('ExpoLocation', {
  hasServicesEnabledAsync: async () => gps.enabled,
  getForegroundPermissionsAsync: foreground,
  requestForegroundPermissionsAsync: foreground,
  getBackgroundPermissionsAsync: background,
  async requestBackgroundPermissionsAsync() {
    if (!gps.background && gps.canAskAgain) {
      gps.backgroundPrompts++;
      gps.background = gps.allowsBackground;
    }
    return background();
  },

  async getCurrentPositionAsync() {
    if (!gps.foreground) throw new Error('Not authorized');
    return {
      coords: { latitude: 45.84, longitude: 6.21 },
      timestamp: Date.now(),
    };
  },
  watchPositionImplAsync: async (id) => void gps.watches.add(id),
  removeWatchAsync: async (id) => void gps.watches.delete(id),

  // With the phone's switch off, Android's side only logs a warning.
  async startLocationUpdatesAsync(name, options) {
    if (gps.leaving || AppState.currentState === 'background')
      throw Object.assign(new Error("Couldn't start the foreground service"), {
        code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED',
      });
    tasks.set(name, options);
    gps.service = true;
  },
  hasStartedLocationUpdatesAsync: async (name) => tasks.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!tasks.delete(name)) throw new Error('No such task');
    gps.service = false;
    gps.stops++;
  },
});
