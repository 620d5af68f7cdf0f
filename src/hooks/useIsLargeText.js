import { useWindowDimensions } from 'react-native';

/** From this system text scale, two columns of text no longer fit a phone. */
const LARGE_TEXT_FONT_SCALE = 1.35;

/** True when side-by-side layouts should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
