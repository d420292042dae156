import { useEffect, useRef, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import type {
  PanGestureEvent,
  ResumableZoomRefType,
  Vector,
} from 'react-native-zoom-toolkit';

const TAP_ZOOM = 2.5;
/** A swipe turns the page once it would coast this share of the width. */
const TURN_AT = 0.3;
const COAST_SECONDS = 0.2;

interface Stage {
  index: number;
  count: number;
  width: number;
  onTurn: (index: number) => void;
}

/** Drives a `ResumableZoom`. A drag that has no zoomed photo to move swipes between photos. */
export function useStageGestures({ index, count, width, onTurn }: Stage) {
  /** In photos: between two whole numbers during a swipe. */
  const position = useSharedValue(index);
  const ref = useRef<ResumableZoomRefType>(null);
  const [zoomed, setZoomed] = useState(false);

  useEffect(() => {
    position.set(withTiming(index));
    setZoomed(false);
    ref.current?.reset(false);
  }, [index, position]);

  const toggleZoom = (at?: Vector<number>) => {
    setZoomed(!zoomed);
    ref.current?.zoom(zoomed ? 1 : TAP_ZOOM, at);
  };
  const onPinchEnd = () => setZoomed(ref.current!.getState().scale > 1);
  const onOverPanning = (x: number) => {
    'worklet';
    if (!zoomed) position.set(clamp(index - x / width, -0.1, count - 0.9));
  };
  const onPanEnd = ({ translationX, velocityX, state }: PanGestureEvent) => {
    const coast = (translationX + velocityX * COAST_SECONDS) / width;
    const turns = state === State.END && !zoomed && Math.abs(coast) > TURN_AT;
    const next = clamp(index - (turns ? Math.sign(coast) : 0), 0, count - 1);
    position.set(withTiming(next));
    if (next !== index) onTurn(next);
  };
  // The library's own double tap goes straight to the greatest zoom.
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .runOnJS(true)
    .onStart(toggleZoom);

  const zoomProps = { ref, onPinchEnd, onOverPanning, onPanEnd };
  return { doubleTap, zoomProps, position, zoomed, toggleZoom };
}
