import { fakeNative } from './module';

/** Each registered task's options, by its name. They outlive the app. */
export const tasks = new Map();
beforeEach(() => tasks.clear());

const running = new Map();
let events = 0;

const manager = fakeNative('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  unregisterTaskAsync: async (name) => void tasks.delete(name),
  notifyTaskFinishedAsync: async (_, { eventId }) => running.get(eventId)(),
});

fakeNative('ExpoBackgroundTask', {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void tasks.set(name, options),
  unregisterTaskAsync: manager.unregisterTaskAsync,
});

/** As when the system wakes the app for it. Resolves once the app says it is done. */
export const runTask = (taskName, data = {}) =>
  new Promise((resolve) => {
    const eventId = String(++events);
    running.set(eventId, resolve);
    manager.emit(manager.EVENT_NAME, {
      data,
      error: null,
      executionInfo: { eventId, taskName },
    });
  });
