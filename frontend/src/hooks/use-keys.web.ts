import { useEffect } from 'react';
import type { KeyActions } from './use-keys';

/** A screen's keys, which rest while a sheet or a dialog covers it. */
export function useKeys(actions: KeyActions): void {
  useEffect(() => {
    const onKey = ({ key, target }: KeyboardEvent) => {
      if (document.querySelector('[aria-modal]')) return;
      // In a field, arrows move the caret.
      if (key === 'Escape' || !(target instanceof HTMLInputElement))
        actions[key as keyof KeyActions]?.();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [actions]);
}
