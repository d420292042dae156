import { AppState } from 'react-native';

/** The phone's location service. Tests set its permissions and read what runs. */
export const gps = {
  foreground: true,
  background: true,
  position: { latitude: 45.84, longitude: 6.21 },
  /** The background task's name and options, while it runs. It outlives the app. */
  task: undefined,
  watcher: undefined,
};

export const Accuracy = { High: 4 };
export const getForegroundPermissionsAsync = async () => ({
  granted: gps.foreground,
});
export const getBackgroundPermissionsAsync = async () => ({
  granted: gps.background,
});
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const requestBackgroundPermissionsAsync = getBackgroundPermissionsAsync;

export async function getCurrentPositionAsync() {
  if (!gps.foreground) throw new Error('Not authorized');
  return { coords: gps.position, timestamp: Date.now() };
}

export async function watchPositionAsync(_options, watcher) {
  gps.watcher = watcher;
  return { remove: () => (gps.watcher = undefined) };
}

export async function startLocationUpdatesAsync(name, options) {
  // As on Android.
  if (options.foregroundService && AppState.currentState === 'background')
    throw new Error('A foreground service cannot start in the background');
  gps.task = { name, options };
}

export const hasStartedLocationUpdatesAsync = async (name) =>
  gps.task?.name === name;

export async function stopLocationUpdatesAsync(name) {
  if (gps.task?.name !== name) throw new Error('No such task');
  gps.task = undefined;
}
