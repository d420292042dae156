import AsyncStorage from '@react-native-async-storage/async-storage';
import { type StorageKey, STORED } from './storage-keys';

interface TextStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, text: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

/** Reads and writes a part of `STORED`, by name. */
export function typedStorage<Values>(
  keys: { [Name in keyof Values]: StorageKey<Values[Name]> },
  storage: TextStorage,
) {
  return {
    async getItem<Name extends keyof Values>(name: Name) {
      const text = await storage.getItem(keys[name].key);
      return text ? keys[name].decode(text) : null;
    },
    setItem: async <Name extends keyof Values>(
      name: Name,
      value: Values[Name],
    ) => storage.setItem(keys[name].key, keys[name].encode(value)),
    removeItem: async (name: keyof Values) =>
      storage.removeItem(keys[name].key),
    /** That key alone, for a library that encodes its own text. */
    slot: (name: keyof Values): TextStorage => ({
      getItem: () => storage.getItem(keys[name].key),
      setItem: (_key, text) => storage.setItem(keys[name].key, text),
      removeItem: () => storage.removeItem(keys[name].key),
    }),
  };
}

export const deviceStorage = typedStorage(STORED.device.values, AsyncStorage);
