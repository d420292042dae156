import { type ReactNode, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import { allowRepeat, beginTap, endTap, isStrayTap } from '@/stores/tap.store';
import { holdToast, releaseToast } from '@/stores/toast.store';

/** A finger that goes further than this is dragging. */
const SLOP = 10;
let start = { pageX: 0, pageY: 0 };

const isDrag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
  Math.hypot(pageX - start.pageX, pageY - start.pageY) > SLOP;

function screenTouch(event: GestureResponderEvent): boolean {
  start = event.nativeEvent;
  beginTap(event.nativeEvent);
  // Nobody becomes the responder. Claiming the touch instead would stop iOS's lists from scrolling.
  if (isStrayTap()) event.stopPropagation();
  return false;
}

function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const change = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setOn,
    );
    return () => change.remove();
  }, []);
  return on;
}

function finishTouch(event: GestureResponderEvent, spoken: boolean): void {
  if (isDrag(event)) return;
  // VoiceOver presses a control by touching its middle, and means each press.
  if (spoken) allowRepeat();
  endTap(event.nativeEvent);
  releaseToast();
}

/** Keeps a double-tap's second half from every control. Scrolling, gestures and screen readers are not its concern. */
export function TapGuard({ children }: { children: ReactNode }) {
  const spoken = useScreenReader();
  return (
    <View
      testID="tap-guard"
      style={styles.fill}
      onStartShouldSetResponderCapture={screenTouch}
      onTouchEnd={(event) => finishTouch(event, spoken)}
      onTouchMove={(event) => isDrag(event) && holdToast()}
      onTouchCancel={holdToast}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
