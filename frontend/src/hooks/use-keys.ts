import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export type KeyActions = Partial<
  Record<'Escape' | 'ArrowLeft' | 'ArrowRight', () => void>
>;

/** A phone has one key: Android's back button, which acts as Escape. */
export function useKeys({ Escape: escape }: KeyActions): void {
  const listening = !!escape;
  const onBack = useEffectEvent(() => escape?.());
  // The last to subscribe is asked first, so a render must not subscribe again.
  useEffect(() => {
    if (!listening) return;
    const back = BackHandler.addEventListener(
      'hardwareBackPress',
      () => (onBack(), true),
    );
    return () => back.remove();
  }, [listening]);
}
