import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.35;

/** Whether the user's text size is so large that a text needs its row's whole width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
