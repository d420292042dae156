import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.4;

/** True when the system's text is so large that a label and its figure need a line each. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_SCALE;
