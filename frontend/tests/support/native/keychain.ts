import { device } from '../device';
import { fakeNative } from './module';

/** `locked` is an iPhone before its first unlock, or a key store that fails. */
export const keychain = { locked: false };
beforeEach(() => void (keychain.locked = false));

function opened() {
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return device.keychain;
}

fakeNative('ExpoSecureStore', {
  getValueWithKeyAsync: async (key) => opened().get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void opened().set(key, value),
  deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
});
