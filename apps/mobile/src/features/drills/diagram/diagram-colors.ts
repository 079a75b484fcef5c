import { COLORS, SCENE_COLORS, useTheme } from '../../../ui/index.ts';

const lightColors = {
  ...SCENE_COLORS.light,
  /** Ball flights, arrows and guides. */
  line: '#14532D',
  /** Whatever the golfer sets out: tees, sticks and boxes. */
  aid: '#F08A1D',
  highlight: COLORS.light.accent,
  steel: '#55655B',
  chrome: '#C8D1CB',
  grip: '#10231A',
  shirt: '#14532D',
  trousers: '#55655B',
  skin: '#D9A273',
  paper: '#FFFFFF',
  rule: '#E0DDD0',
  carpet: '#DDD3BC',
};

export type DiagramColor = keyof typeof lightColors;

const darkColors: Record<DiagramColor, string> = {
  ...lightColors,
  ...SCENE_COLORS.dark,
  line: '#DDF3B0',
  aid: '#FFB04D',
  steel: '#B4C2B9',
  chrome: '#6F8377',
  grip: '#E6ECE4',
  shirt: COLORS.dark.accent,
  trousers: '#9DB0A3',
  paper: '#0C1B14',
  rule: '#2C4636',
  carpet: '#37382F',
};

export function useDiagramColors(): Record<DiagramColor, string> {
  return useTheme().colorScheme === 'light' ? lightColors : darkColors;
}
