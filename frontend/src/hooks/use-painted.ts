import { useDeferredValue } from 'react';

/** False for the first frame: leaving out what can wait shows the day's total sooner. */
export const usePainted = (): boolean => useDeferredValue(true, false);
