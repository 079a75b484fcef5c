import { createContext, use, type ComponentProps, type ReactNode } from 'react';

import { COLORS, SCENE_COLORS, Text, type ColorScheme } from '../../ui/index.ts';

export interface CardTheme {
  label: string;
  colorScheme: ColorScheme;
  skyTop: string;
  skyBottom: string;
  highlight: string;
  scene: (typeof SCENE_COLORS)[ColorScheme];
}

export const CARD_THEME_NAMES = ['forest', 'sunset', 'morning'] as const;

/** A card keeps its own colors in both app themes, because the picture leaves the app. */
export const CARD_THEMES: Record<(typeof CARD_THEME_NAMES)[number], CardTheme> = {
  forest: {
    label: 'Forest',
    colorScheme: 'dark',
    skyTop: '#08261A',
    skyBottom: '#17503A',
    highlight: COLORS.dark.accent,
    scene: {
      ...SCENE_COLORS.dark,
      farHill: '#24603D',
      fairway: '#357B47',
      green: '#5DAE5B',
      sun: COLORS.dark.accent,
    },
  },
  sunset: {
    label: 'Sunset',
    colorScheme: 'dark',
    skyTop: '#1E1B45',
    skyBottom: '#B4483F',
    highlight: '#FFD684',
    scene: {
      ...SCENE_COLORS.dark,
      farHill: '#5A2F4A',
      fairway: '#2F3446',
      green: '#44585A',
      rough: '#1B1D33',
      tree: '#1B1D33',
      sun: '#FFC46B',
    },
  },
  morning: {
    label: 'Morning',
    colorScheme: 'light',
    skyTop: COLORS.light.background,
    skyBottom: '#DCEFD2',
    highlight: COLORS.light.primary,
    scene: { ...SCENE_COLORS.light, rough: COLORS.light.primary },
  },
};

export const CardThemeContext = createContext(CARD_THEMES.forest);

/** Text on a share card. The card is a picture of fixed size, so it ignores the system text size. */
export function CardText({
  isHighlighted = false,
  style,
  ...textProps
}: ComponentProps<typeof Text> & { isHighlighted?: boolean }): ReactNode {
  const { highlight } = use(CardThemeContext);
  return (
    <Text
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      style={[isHighlighted && { color: highlight }, style]}
      {...textProps}
    />
  );
}
