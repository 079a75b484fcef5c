import { useWindowDimensions } from 'react-native';

export const SCORING_CONTROL_SIZE = 56;

/** Five labels share a row, so they follow the system text size only this far. */
export const MAX_CONTROL_TEXT_SCALE = 1.2;

const COMPACT_WINDOW_HEIGHT = 760;

/** Whether the phone is too short for the full-size scoring controls. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
