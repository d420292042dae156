import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { reported } from '@/services/error-reporter';

let locks = 0;

/** A locked phone suspends the app, and the queue with it. A browser may refuse. */
export function useAwakeWhile(busy: boolean): void {
  useEffect(() => {
    if (!busy) return;
    // A tag of its own: the release below may come after the next lock is taken.
    const tag = `upload-${++locks}`;
    const lock = activateKeepAwakeAsync(tag);
    lock.catch(reported('Keeping awake', { expected: true }));
    return () =>
      void lock
        .then(() => deactivateKeepAwake(tag))
        .catch(reported('Keeping awake', { expected: true }));
  }, [busy]);
}
