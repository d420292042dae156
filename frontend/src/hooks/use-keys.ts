import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export type KeyActions = Partial<
  Record<'Escape' | 'ArrowLeft' | 'ArrowRight', () => void>
>;

/** A phone has one key: Android's back button, which acts as Escape. */
export function useKeys({ Escape: escape }: KeyActions): void {
  useEffect(() => {
    if (!escape) return;
    const back = BackHandler.addEventListener(
      'hardwareBackPress',
      () => (escape(), true),
    );
    return () => back.remove();
  }, [escape]);
}
