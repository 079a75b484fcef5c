import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 760;

/** Whether pictures must shrink to keep a screen's main action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
