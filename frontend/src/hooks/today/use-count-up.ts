import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_MS = 500;

/** Runs through whole numbers to each new target, and stops exactly on it. */
export function useCountUp(target: number): number {
  const still = useReducedMotion();
  const [shown, setShown] = useState(target);
  const reached = useRef(target);
  useEffect(() => {
    const from = reached.current;
    if (still || from === target) return;
    const start = performance.now();
    let frame = requestAnimationFrame(function step() {
      const left = Math.max(0, 1 - (performance.now() - start) / COUNT_MS);
      reached.current = target - Math.trunc((target - from) * left ** 3);
      setShown(reached.current);
      if (reached.current !== target) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, still]);
  return still ? target : shown;
}
