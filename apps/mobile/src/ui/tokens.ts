import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F6F4EC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9DD',
  surfaceRaised: '#FFFFFF',
  /** The ground of a selected or positive element. */
  tint: '#E3F0DC',
  text: '#10231A',
  textMuted: '#55655B',
  border: '#E0DDD0',
  borderStrong: '#85907F',
  primary: '#14532D',
  onPrimary: '#FFFFFF',
  hero: '#0D3323',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3D3C8',
  heroControl: '#FFFFFF24',
  accent: '#C9F158',
  onAccent: '#10231A',
  underPar: '#C2362B',
  positive: '#14713F',
  danger: '#B02E24',
  dangerSurface: '#FBE3DE',
  warning: '#FBEBC8',
  onWarning: '#6B4700',
  scrim: '#08130E8C',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  background: '#08130E',
  surface: '#122219',
  surfaceMuted: '#1B3025',
  surfaceRaised: '#36523F',
  tint: '#1D3A27',
  text: '#F1F5EC',
  textMuted: '#9DB0A3',
  border: '#22382C',
  borderStrong: '#62796A',
  primary: '#C9F158',
  onPrimary: '#10231A',
  hero: '#14402C',
  underPar: '#FF8A7A',
  positive: '#6FDB9F',
  danger: '#FF8A7A',
  dangerSurface: '#3D1B16',
  warning: '#3A2E10',
  onWarning: '#F5D48A',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For drawn scenes: day in the light theme, dusk in the dark one. */
export const SCENE_COLORS = {
  light: {
    sky: '#E6F1DA',
    sun: '#FBE3A0',
    farHill: '#B7DEA0',
    fairway: '#7CC46C',
    rough: '#4E9F52',
    green: '#A9E08D',
    tree: '#27603B',
    sand: '#F6EBC5',
    water: '#5DAEDD',
    flag: '#DB5540',
    ink: '#10231A',
    ball: '#FFFFFF',
  },
  dark: {
    sky: '#14302A',
    sun: '#EDEBCB',
    farHill: '#1D4733',
    fairway: '#2A6440',
    rough: '#1F5234',
    green: '#3F8652',
    tree: '#0E2A1C',
    sand: '#C9BD94',
    water: '#2F6F96',
    flag: '#FF7A63',
    ink: '#08130E',
    ball: '#FFFFFF',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const RADIUS = { small: 12, control: 16, card: 22, hero: 26, pill: 999 };

export const FONT_FAMILIES = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

function createDisplayStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONT_FAMILIES.display, fontSize, lineHeight, letterSpacing: -0.02 * fontSize };
}

export const TEXT_STYLES = {
  numeral: createDisplayStyle(72, 78),
  largeTitle: createDisplayStyle(32, 37),
  title: createDisplayStyle(26, 31),
  heading: createDisplayStyle(22, 27),
  subheading: createDisplayStyle(18, 23),
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
