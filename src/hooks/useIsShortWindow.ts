import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** Whether a screen must use its compact layout to show its main content without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
