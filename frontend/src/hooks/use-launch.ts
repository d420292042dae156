import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { keepSessionUp } from '@/services/sign-in/session-upkeep';
import { usePreferences } from '@/stores/preferences.store';
import { useSession } from '@/stores/session.store';

void SplashScreen.preventAutoHideAsync();

/** True once the session and the language are known. The splash screen stays until then. */
export function useLaunch(): boolean {
  const sessionKnown = useSession((state) => state.status !== 'unknown');
  const [preferencesRead, setPreferencesRead] = useState(
    usePreferences.persist.hasHydrated,
  );
  const ready = sessionKnown && preferencesRead;

  useEffect(keepSessionUp, []);
  useEffect(() => {
    if (preferencesRead) return;
    // Unlike `onFinishHydration`, this also ends when the storage cannot be read.
    void Promise.resolve(usePreferences.persist.rehydrate()).then(() =>
      setPreferencesRead(true),
    );
  }, [preferencesRead]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
