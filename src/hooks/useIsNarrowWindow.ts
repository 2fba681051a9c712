import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Whether a row must use its compact layout, because of a small phone or of large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
