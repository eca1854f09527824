import { useWindowDimensions } from 'react-native';

/** The largest scale of text that stays on screen while the content scrolls. */
export const MAX_PINNED_FONT_SCALE = 1.3;

const LARGE_FONT_SCALE = 1.3;
const MIN_REGULAR_HEIGHT_POINTS = 600;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** True if few lines of text fit the window: on a small phone, in landscape or with large text. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_POINTS;
}
