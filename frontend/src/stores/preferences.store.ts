import type { Locale } from '@event-photo-sales/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { reportError } from '@/services/error-reporter';
import { deviceStorage } from '@/services/storage';
import { STORED } from '@/services/storage-keys';

export interface NotificationPrefs {
  sale: boolean;
  request: boolean;
  bravo: boolean;
  online: boolean;
}

interface Preferences {
  /** Null follows the device. */
  language: Locale | null;
  notifications: NotificationPrefs;
}

/** The device's own choices. They outlast a sign-out, and work in the demo. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      notifications: { sale: true, request: true, bravo: true, online: true },
    }),
    {
      name: STORED.device.values.preferences.key,
      version: STORED.device.values.preferences.version,
      storage: createJSONStorage(() => deviceStorage.slot('preferences')),
      onRehydrateStorage: () => (_state, error) => {
        if (error) reportError(error, 'Reading preferences');
      },
    },
  ),
);
