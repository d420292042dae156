import { MINUTE_MS } from '@event-photo-sales/contract';
import { useSyncExternalStore } from 'react';

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function watch(check: () => void): () => void {
  const timer = setInterval(check, 1_000);
  return () => clearInterval(timer);
}

/** The start of the current minute: midnight comes at another time in each race's zone. */
export const useMinute = (): number => useSyncExternalStore(watch, thisMinute);
