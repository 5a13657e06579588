import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns whether the system text size is so large that layouts should give it the full width. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
