import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import type { MapViewName } from '@/components/maps/map-scene';

/** A web view reports no failure to load. */
export const MAP_START_MS = 15_000;

interface Attempt {
  /** Each has a new view: Android cannot reuse one whose process has died. */
  number: number;
  status: 'starting' | 'ready' | 'failed';
  /** It took the place of a map that died, without a word. */
  spare?: boolean;
}

const after = ({ number }: Attempt): Attempt => ({
  number: number + 1,
  status: 'starting',
});

/** Whether MapLibre is drawing, and when to try it again. */
export function useMapAttempt(view: MapViewName) {
  const [attempt, setAttempt] = useState<Attempt>({
    number: 0,
    status: 'starting',
  });
  const [hasStarted, setHasStarted] = useState(false);
  const [lastView, setLastView] = useState(view);
  const { number, status } = attempt;

  if (view !== lastView) {
    setLastView(view);
    if (status === 'failed' && (hasStarted || view === '3d'))
      setAttempt(after(attempt));
  }

  const change = (next: (current: Attempt) => Attempt) =>
    setAttempt((current) =>
      current.number === number && current.status !== 'failed'
        ? next(current)
        : current,
    );
  const onFailure = () =>
    change((current) =>
      current.status === 'ready' && !current.spare && view !== '3d'
        ? { ...after(current), spare: true }
        : { number, status: 'failed' },
    );
  function onReady() {
    setHasStarted(true);
    change((current) => ({ ...current, status: 'ready' }));
  }

  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (status !== 'starting') return;
    const timer = setTimeout(() => giveUp(), MAP_START_MS);
    return () => clearTimeout(timer);
  }, [number, status]);

  // Systems take web views and graphics from an app that is away.
  useEffect(() => {
    const back = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        setAttempt((current) =>
          current.status === 'failed'
            ? after(current)
            : { ...current, spare: false },
        );
    });
    return () => back.remove();
  }, []);

  return { number, failed: status === 'failed', onReady, onFailure };
}
