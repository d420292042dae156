import type { Session } from '@event-photo-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { settleAll } from './error-reporter';
import { deviceStorage, typedStorage } from './storage';
import { type AccountValues, STORED } from './storage-keys';

// The device holds one account's data, its owner's. The demo only visits, beside it.
const PREFIX = 'account/';

let inUse: string | undefined;
const writers = new Set<string>();

function listeners<Details extends unknown[] = []>() {
  const all = new Set<(...details: Details) => unknown>();
  return {
    add: (listener: (...details: Details) => unknown) => void all.add(listener),
    tell: (...details: Details) =>
      settleAll(
        [...all].map(async (each) => each(...details)),
        'Changing accounts',
      ),
  };
}
const changes = listeners();
const wipes = listeners();
const erasures = listeners<[userId: string]>();

/** For what is held in memory, which the next account must not see. */
export const onAccountChange = changes.add;
/** For files, when no account's data is to stay. */
export const onAccountWipe = wipes.add;
/** For files, when one account's go and another's stay. */
export const onAccountErase = erasures.add;

const prefixOf = (userId: string) => `${PREFIX}${userId}/`;

/** One user's keys. A late write, made after they are erased, is dropped. */
export function accountStorage(userId: string) {
  const prefix = prefixOf(userId);
  return typedStorage<AccountValues>(STORED.account.values, {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: async (key, text) => {
      if (writers.has(userId)) await AsyncStorage.setItem(prefix + key, text);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  });
}

/** Only this account's data may be shown. */
export const isAccountInUse = (userId: string): boolean => inUse === userId;

export const readOwner = (): Promise<string | null> =>
  deviceStorage.getItem('owner');

async function removeKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  );
}

async function switchTo(userId: string | undefined): Promise<void> {
  inUse = userId;
  await changes.tell();
}

async function wipe(): Promise<void> {
  writers.clear();
  await Promise.all([switchTo(undefined), wipes.tell()]);
  await removeKeys(PREFIX);
}

async function erase(userId: string, role: 'owner' | 'visitor'): Promise<void> {
  writers.delete(userId);
  if (inUse === userId) await switchTo(undefined);
  await erasures.tell(userId);
  await removeKeys(prefixOf(userId));
  await deviceStorage.removeItem(role);
}

/** Erases what another account left behind, except that the demo leaves the owner's data alone. */
export async function claimAccountStorage({
  id,
  isDemo,
}: Session['user']): Promise<void> {
  const owner = await readOwner();
  const visitor = await deviceStorage.getItem('visitor');
  if (owner !== id && (!isDemo || (!owner && visitor !== id))) await wipe();
  else if (visitor && visitor !== id) await erase(visitor, 'visitor');
  if (owner !== id && visitor !== id)
    await deviceStorage.setItem(isDemo ? 'visitor' : 'owner', id);
  writers.add(id);
  if (inUse !== id) await switchTo(id);
}

/** Erases the data of an account that signed out, and nobody else's. */
export async function releaseAccountStorage(userId: string): Promise<void> {
  const owner = await readOwner();
  const visitor = await deviceStorage.getItem('visitor');
  if ([owner, visitor].every((id) => !id || id === userId)) await wipe();
  else if (userId === owner) await erase(userId, 'owner');
  else if (userId === visitor) await erase(userId, 'visitor');
}
