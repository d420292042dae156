import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'account/';
const OWNER_KEY = `${PREFIX}owner`;

let owner: string | undefined;
const wipeListeners = new Set<() => unknown>();

/** One user's keys. A late write, made after they have gone, is dropped. */
export function accountStorage(userId: string) {
  const keyOf = (name: string) => `${PREFIX}${userId}/${name}`;
  return {
    getItem: (name: string) => AsyncStorage.getItem(keyOf(name)),
    setItem: async (name: string, value: string) => {
      if (owner === userId) await AsyncStorage.setItem(keyOf(name), value);
    },
    removeItem: (name: string) => AsyncStorage.removeItem(keyOf(name)),
  };
}

/** For an account's data that is kept elsewhere: files, or a store in memory. */
export function onAccountWipe(listener: () => unknown): void {
  wipeListeners.add(listener);
}

export async function wipeAccountStorage(): Promise<void> {
  owner = undefined;
  await Promise.allSettled(
    [...wipeListeners].map(async (listener) => listener()),
  );
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)),
  );
}

/** Erases what another account left behind. */
export async function claimAccountStorage(userId: string): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_KEY)) !== userId) {
    await wipeAccountStorage();
    await AsyncStorage.setItem(OWNER_KEY, userId);
  }
  owner = userId;
}
