import { useEffect } from 'react';
import type { KeyActions } from './use-keys';

export function useKeys(actions: KeyActions): void {
  useEffect(() => {
    const onKey = ({ key, target }: KeyboardEvent) => {
      // In a field, arrows move the caret.
      if (key === 'Escape' || !(target instanceof HTMLInputElement))
        actions[key as keyof KeyActions]?.();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [actions]);
}
