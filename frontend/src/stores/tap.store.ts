import { create } from 'zustand';

/** The longest double-click that systems allow by default. */
const DOUBLE_TAP_MS = 500;
/** How far from the first tap, each way, a thumb's second one lands. */
export const TAP_REACH = 28;

interface Point {
  pageX: number;
  pageY: number;
}

/**
 * A double-tap counts once. Its second half was aimed at what the first one
 * hit, so it must not press whatever has taken that place since.
 */
export const useTaps = create<{
  /** The last tap, for as long as another one there would be its second half. */
  last: Point | null;
}>(() => ({ last: null }));

/** The latest touch is such a second half. */
let stray = false;
/** Set by a control that is made to be tapped again and again. */
let repeats = false;

export const isStrayTap = (): boolean => stray;

/** For a control that cannot tell a finger from a screen reader or a key: it is deaf only briefly. */
export const isStrayChange = (): boolean => stray && !!useTaps.getState().last;

export function beginTap({ pageX, pageY }: Point): void {
  const { last } = useTaps.getState();
  repeats = false;
  stray =
    !!last &&
    Math.abs(pageX - last.pageX) < TAP_REACH &&
    Math.abs(pageY - last.pageY) < TAP_REACH;
}

export function endTap({ pageX, pageY }: Point): void {
  if (stray || repeats) return;
  const last = { pageX, pageY };
  useTaps.setState({ last });
  // Counted from the frame that answers the tap, however late a busy phone draws it.
  requestAnimationFrame(() =>
    setTimeout(() => {
      if (useTaps.getState().last === last) forgetTap();
    }, DOUBLE_TAP_MS),
  );
}

export const forgetTap = (): void => useTaps.setState({ last: null });

/** Called by a press whose control stays in place and counts every tap. */
export function allowRepeat(): void {
  repeats = true;
  forgetTap();
}
