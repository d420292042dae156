import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const AWAKE_TAG = 'upload';

/** A locked phone suspends the app, and the queue with it. A browser may refuse. */
export function useAwakeWhile(busy: boolean): void {
  useEffect(() => {
    if (!busy) return;
    const lock = activateKeepAwakeAsync(AWAKE_TAG);
    lock.catch(() => undefined);
    return () =>
      void lock
        .then(() => deactivateKeepAwake(AWAKE_TAG))
        .catch(() => undefined);
  }, [busy]);
}
