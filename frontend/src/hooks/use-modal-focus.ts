import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useKeys } from './use-keys';

/** A phone keeps its screen reader inside a modal view by itself. */
export function useModalFocus(
  _view: RefObject<View | null>,
  onEscape: (() => void) | undefined,
): void {
  useKeys({ Escape: onEscape });
}
