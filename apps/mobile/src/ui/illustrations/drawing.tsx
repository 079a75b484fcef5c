import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../theme.ts';

/** The colors of drawn objects, which are the same in both themes. */
export const OBJECT_COLORS = {
  paper: '#FFFDF6',
  forest: '#14532D',
  lime: '#C9F158',
  gold: '#F2B63C',
  wood: '#8A5A1E',
  shadow: '#00000024',
};

export const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface ShapeProps {
  /** The position of the shape's base. */
  x: number;
  y: number;
  scale?: number;
}

export function PineTree({ x, y, scale = 1 }: ShapeProps): ReactNode {
  return (
    <Path
      d="M0-36l12 22h-6l11 20h-34l11-20h-6z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={useTheme().sceneColors.tree}
    />
  );
}

export function Flagstick({ x, y, scale = 1 }: ShapeProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-4 0a4 1.5 0 1 0 8 0a4 1.5 0 1 0-8 0" fill={sceneColors.ink} />
      <Path d="M0 0v-36" stroke={sceneColors.ball} strokeWidth={1.8} />
      <Path d="M1-36l17 6-17 6" fill={sceneColors.flag} />
    </G>
  );
}
