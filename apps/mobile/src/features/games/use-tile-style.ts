import { useWindowDimensions, type ViewStyle } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

/** Sizes the tiles of a wrapping row: two columns, or one with large text. */
export function useTileStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%' };
}
