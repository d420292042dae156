import type { Locale } from '@event-photo-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
