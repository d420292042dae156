import type { Session } from '@event-photo-sales/contract';
import * as SecureStore from 'expo-secure-store';

interface Secrets {
  session: Session;
  /** Outlasts a sign-out. It opens nothing and names nobody. */
  deviceKey: string;
  /** Tokens whose sign-out the API has yet to hear. */
  unrevoked: string[];
}

export interface Vault {
  read<Name extends keyof Secrets>(name: Name): Promise<Secrets[Name] | null>;
  write<Name extends keyof Secrets>(
    name: Name,
    value: Secrets[Name],
  ): Promise<void>;
  clear(name: keyof Secrets): Promise<void>;
}

// Background tasks read it while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const sessionVault: Vault = {
  read: async (name) =>
    JSON.parse((await SecureStore.getItemAsync(name, OPTIONS)) ?? 'null'),
  write: (name, value) =>
    SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS),
  clear: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
