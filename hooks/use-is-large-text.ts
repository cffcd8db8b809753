import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.25;

/** True when the system text is so large that rows have to stack their parts or drop their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
