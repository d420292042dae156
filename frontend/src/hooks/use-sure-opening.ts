import {
  ANIMATION_STATUS,
  useBottomSheet,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useEffect } from 'react';

const CHECK_MS = 250;

/**
 * Opens a sheet that has not moved by itself. On a busy phone the library's reactions can miss
 * the first layout, and leave it off screen (gorhom/react-native-bottom-sheet 2690 and 2721).
 */
export function useSureOpening(): void {
  const { snapToIndex } = useBottomSheet();
  const { animatedAnimationState, animatedLayoutState } =
    useBottomSheetInternal();

  useEffect(() => {
    const timer = setInterval(() => {
      if (animatedAnimationState.get().status !== ANIMATION_STATUS.UNDETERMINED)
        return clearInterval(timer);
      animatedLayoutState.modify((layout) => {
        'worklet';
        layout.containerHeight = layout.rawContainerHeight;
        return layout;
      });
      snapToIndex(0);
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, [animatedAnimationState, animatedLayoutState, snapToIndex]);
}
