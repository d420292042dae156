// The system's side of notifications, as on Android 13.
const fresh = () => ({
  permission: 'undetermined',
  /** What the user answers when asked. */
  answer: 'granted',
  prompts: 0,
  channels: [],
  /** Every notification ever shown, and those still in the tray. */
  shown: [],
  tray: new Map(),
  lastResponse: null,
});
const tapListeners = new Set<(response) => void>();

export const system = {
  ...fresh(),
  tap(request) {
    system.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(system.lastResponse));
  },
};
beforeEach(() => void Object.assign(system, fresh()));

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) =>
  void system.channels.push(id);

export const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});

export async function requestPermissionsAsync() {
  if (system.channels.length && system.permission === 'undetermined') {
    system.prompts++;
    system.permission = system.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  if (system.permission !== 'granted') return;
  system.shown.push(request);
  system.tray.set(request.identifier, request);
}

export const dismissAllNotificationsAsync = async () => system.tray.clear();
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () =>
  void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
