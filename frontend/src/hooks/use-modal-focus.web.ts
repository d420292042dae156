import { createFocusTrap } from 'focus-trap';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard in the topmost modal view, and gives it back to whatever opened it. */
export function useModalFocus(
  view: RefObject<View | null>,
  onEscape: (() => void) | undefined,
): void {
  const escape = useEffectEvent(() => onEscape?.());
  useEffect(() => {
    const node = view.current as unknown as HTMLElement;
    const trap = createFocusTrap(node, {
      initialFocus: node,
      fallbackFocus: node,
      // A sheet is still below the screen when it takes the focus.
      preventScroll: true,
      allowOutsideClick: true,
      escapeDeactivates(event) {
        event.stopPropagation();
        escape();
        return false;
      },
    }).activate();
    return () => void trap.deactivate();
  }, [view]);
}
