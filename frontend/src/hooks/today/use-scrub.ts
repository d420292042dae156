import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const HOLD_MS = 250;
const SLOP = 6;

/** Follows a finger that drags sideways or holds. An upright drag is left to the scroll. */
export function useScrub(onTap: () => void) {
  const [finger, setFinger] = useState<number>();
  const gesture = useMemo(() => {
    const follow = () =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => setFinger(x))
        .onUpdate(({ x }) => setFinger(x))
        .onEnd(() => setFinger(undefined));
    return Gesture.Race(
      follow().activeOffsetX([-SLOP, SLOP]).failOffsetY([-10, 10]),
      follow().activateAfterLongPress(HOLD_MS),
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(HOLD_MS)
        .maxDistance(SLOP)
        .onStart(onTap),
    );
  }, [onTap]);
  return { gesture, finger };
}
