import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, SCENE_COLORS, type Colors, type ColorScheme } from './tokens.ts';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  sceneColors: (typeof SCENE_COLORS)[ColorScheme];
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light, sceneColors: SCENE_COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark, sceneColors: SCENE_COLORS.dark },
};

/** The root layout provides the golfer's scheme. Provide it again to fix the scheme of a subtree. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Builds styles once per scheme, and returns a hook that selects the current set. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
