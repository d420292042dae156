import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;
/** A swipe turns the page once it would coast this share of the width. */
const TURN_AT = 0.3;
const COAST_SECONDS = 0.2;

interface Stage {
  index: number;
  count: number;
  width: number;
  height: number;
  onTurn: (index: number) => void;
}

/** Swiping between photos, and pinching, double-tapping and dragging within one. */
export function useStageGestures({
  index,
  count,
  width,
  height,
  onTurn,
}: Stage) {
  /** In photos: between two whole numbers during a swipe. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [zoomed, setZoomed] = useState(false);

  const within = (offset: number, side: number, zoom: number) => {
    'worklet';
    const slack = (side * (zoom - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  const toggleZoom = (atX = width / 2, atY = height / 2) => {
    const zoom = zoomed ? 1 : TAP_ZOOM;
    setZoomed(!zoomed);
    scale.set(withTiming(zoom));
    x.set(withTiming((width / 2 - atX) * (zoom - 1)));
    y.set(withTiming((height / 2 - atY) * (zoom - 1)));
  };

  useEffect(() => {
    position.set(withTiming(index));
    setZoomed(false);
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [index, position, scale, x, y]);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) {
        x.set(within(x.get() + changeX, width, scale.get()));
        y.set(within(y.get() + changeY, height, scale.get()));
      } else {
        position.set(
          clamp(position.get() - changeX / width, -0.1, count - 0.9),
        );
      }
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      const coast = (translationX + velocityX * COAST_SECONDS) / width;
      const turns = finished && scale.get() === 1 && Math.abs(coast) > TURN_AT;
      const next = clamp(index - (turns ? Math.sign(coast) : 0), 0, count - 1);
      position.set(withTiming(next));
      if (next !== index) scheduleOnRN(onTurn, next);
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      const growth = zoom / scale.get();
      // The point between the fingers stays under them.
      const fromX = focalX - width / 2;
      const fromY = focalY - height / 2;
      x.set(within(fromX + (x.get() - fromX) * growth, width, zoom));
      y.set(within(fromY + (y.get() - fromY) * growth, height, zoom));
      scale.set(zoom);
    })
    .onEnd(() => scheduleOnRN(setZoomed, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .runOnJS(true)
    .onStart((tap) => toggleZoom(tap.x, tap.y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
    ],
  }));
  const gesture = Gesture.Simultaneous(pan, pinch, doubleTap);
  return { gesture, position, zoomStyle, zoomed, toggleZoom };
}
