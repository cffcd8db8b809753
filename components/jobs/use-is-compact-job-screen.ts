import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, where the full header and capture bar would leave a third of the height to the tab. */
export function useIsCompactJobScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
