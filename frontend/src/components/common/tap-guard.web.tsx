import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  beginTap,
  endTap,
  forgetTap,
  isStrayTap,
  TAP_REACH,
  useTaps,
} from '@/stores/tap.store';
import { holdToast, releaseToast } from '@/stores/toast.store';

/** Where a double-click has a meaning of its own: it selects a word, or zooms. */
const TAKES_DOUBLE_CLICKS =
  '[dir=auto], input:not([type=checkbox]), canvas, [role=img]';
const CONTROLS = 'button, [tabindex="0"]:not(input, canvas), [role=tab]';

/** A browser presses on `click`, so that is what is stopped. */
function screenClick(event: MouseEvent): void {
  // The keyboard's clicks, and a script's, have no count.
  if (!event.detail) return;
  if (isStrayTap()) {
    event.stopPropagation();
    event.preventDefault();
  }
  endTap(event);
  releaseToast();
}

/** Lies under a mouse while a click there would be dropped, so that no control looks ready for one. */
function MouseCover() {
  const last = useTaps((taps) => taps.last);
  const [wanted, setWanted] = useState(false);
  useEffect(() => {
    const decide = ({ pointerType, target }: PointerEvent) => {
      if (isStrayTap() || !(target instanceof Element)) return;
      setWanted(
        pointerType === 'mouse' &&
          (!!target.closest(CONTROLS) || !target.closest(TAKES_DOUBLE_CLICKS)),
      );
    };
    window.addEventListener('pointerup', decide, true);
    return () => window.removeEventListener('pointerup', decide, true);
  }, []);
  if (!last || !wanted) return null;
  return (
    <View
      style={[
        styles.cover,
        { left: last.pageX - TAP_REACH, top: last.pageY - TAP_REACH },
      ]}
    />
  );
}

/** Keeps a double-tap's second half from every control. Scrolling, gestures and the keyboard are not its concern. */
export function TapGuard({ children }: { children: ReactNode }) {
  useEffect(() => {
    const listening = new AbortController();
    const first = { capture: true, signal: listening.signal };
    const passive = { ...first, passive: true };
    window.addEventListener('pointerdown', beginTap, passive);
    window.addEventListener('click', screenClick, first);
    window.addEventListener('wheel', forgetTap, passive);
    window.addEventListener('wheel', holdToast, passive);
    window.addEventListener('touchmove', holdToast, passive);
    return () => listening.abort();
  }, []);
  return (
    <>
      {children}
      <MouseCover />
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * TAP_REACH,
    height: 2 * TAP_REACH,
  },
});
