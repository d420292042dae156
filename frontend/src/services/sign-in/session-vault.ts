import * as SecureStore from 'expo-secure-store';
import { typedStorage } from '@/services/storage';
import { SECRETS } from '@/services/storage-keys';

// Background tasks read it while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const sessionVault = typedStorage(SECRETS, {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
});
