import { typedStorage } from '@/services/storage';
import { SECRETS } from '@/services/storage-keys';

/** A browser has no keychain: the origin's own storage is the nearest thing. It can refuse at the first touch. */
export const sessionVault = typedStorage(SECRETS, {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, text) => localStorage.setItem(key, text),
  removeItem: (key) => localStorage.removeItem(key),
});
