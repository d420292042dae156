// The system's side of notifications, as on Android 13.
import { fakeNative } from './module';

jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual(
    'expo-notifications/build/setNotificationChannelAsync.android',
  ),
);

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

export const system = {
  ...fresh(),
  tap({ content: { data, ...content }, ...request }) {
    // Android hands the data back as text.
    const dataString = JSON.stringify(data);
    system.lastResponse = {
      notification: {
        request: { ...request, content: { ...content, dataString } },
      },
    };
    emitter.emit('onDidReceiveNotificationResponse', system.lastResponse);
  },
};
beforeEach(() => void Object.assign(system, fresh()));

const emitter = fakeNative('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
});

const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});

fakeNative('ExpoNotificationPermissionsModule', {
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (system.channels.length && system.permission === 'undetermined') {
      system.prompts++;
      system.permission = system.answer;
    }
    return getPermissionsAsync();
  },
});

fakeNative('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id) => void system.channels.push(id),
});

fakeNative('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (system.permission !== 'granted') return;
    system.shown.push({ identifier, content, trigger });
    system.tray.set(identifier, system.shown.at(-1));
  },
});

fakeNative('ExpoNotificationPresenter', {
  dismissAllNotificationsAsync: async () => system.tray.clear(),
});

fakeNative('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});
for (const name of [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
])
  fakeNative(name, {});
