import { useEffect, useState } from 'react';

/**
 * False for the first frame: leaving out what can wait shows the day's total sooner.
 * Not `useDeferredValue`: React may discard that render, and FlashList would keep its layouts.
 */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
