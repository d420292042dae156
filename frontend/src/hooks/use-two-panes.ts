import { useWindowDimensions } from 'react-native';

const TWO_PANE_WIDTH = 700;

/** True on an open foldable, a tablet or a wide window. */
export const useTwoPanes = (): boolean =>
  useWindowDimensions().width >= TWO_PANE_WIDTH;
