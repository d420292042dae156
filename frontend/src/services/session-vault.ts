import type { Session } from '@event-photo-sales/contract';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Background tasks read it while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const sessionVault = {
  read: async (): Promise<Session | null> =>
    JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (session: Session) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
