import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { beginTap, endTap, isStrayTap } from '../../stores/tap.store';
import { holdToast, releaseToast } from '../../stores/toast.store';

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

function finishTouch(event: GestureResponderEvent): void {
  if (isDrag(event)) return;
  endTap(event.nativeEvent);
  releaseToast();
}

/** Keeps a double-tap's second half from every control. Scrolling, gestures and screen readers are not its concern. */
export function TapGuard({ children }: { children: ReactNode }) {
  return (
    <View
      testID="tap-guard"
      style={styles.fill}
      onStartShouldSetResponderCapture={screenTouch}
      onTouchEnd={finishTouch}
      onTouchMove={(event) => isDrag(event) && holdToast()}
      onTouchCancel={holdToast}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
