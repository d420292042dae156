const core = require('expo-modules-core');

const fakes = new Map();
const { requireNativeModule } = core;
core.requireNativeModule = (name) =>
  fakes.has(name) ? fakes.get(name) : requireNativeModule(name);
// A build of the app, not Expo Go.
fakes.set('ExpoGo', null);

/** Stands in for a library's Kotlin and Swift, under its real JavaScript. */
export function fakeNative(name, members) {
  const module = Object.assign(new core.NativeModule(), members, {
    __expo_module_name__: name,
  });
  fakes.set(name, module);
  return module;
}

export const permission = (granted, canAskAgain = true) => ({
  status: granted ? 'granted' : 'denied',
  granted,
  canAskAgain,
  expires: 'never',
});
