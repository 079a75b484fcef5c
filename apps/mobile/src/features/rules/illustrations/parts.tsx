import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../ui/index.ts';

/** The colors of objects, which are the same in both themes. */
export const PAINT = {
  white: '#FFFFFF',
  paper: '#FFFDF6',
  dimple: '#D5DDD6',
  steel: '#93A3A6',
  graphite: '#4B5E6E',
  wood: '#94623A',
  soil: '#6B4528',
  skin: '#E3A97E',
  gold: '#F2B63C',
  orange: '#D9822B',
  red: '#DB5540',
  blue: '#3C8BE0',
  lime: '#C9F158',
  forest: '#14532D',
  shadow: '#00000026',
};

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface Position {
  x: number;
  y: number;
  scale?: number;
}

function getTransform({ x, y, scale = 1 }: Position): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** A ball of radius 10, positioned by its center. */
export function Ball({ hasShadow = true, ...position }: Position & { hasShadow?: boolean }): ReactNode {
  return (
    <G transform={getTransform(position)}>
      {hasShadow && <Ellipse cx={-2} cy={9.5} rx={11} ry={3} fill={PAINT.shadow} />}
      <Circle r={10} fill={PAINT.white} />
      <Path d="M5-2h.1M1 1h.1M5.5 3h.1M1.5 6h.1M-3 4h.1" stroke={PAINT.dimple} strokeWidth={2} {...LINE} />
    </G>
  );
}

// The parts below are positioned by the point where they meet the ground.

export function Stake({ color, ...position }: Position & { color: string }): ReactNode {
  return (
    <G transform={getTransform(position)}>
      <Ellipse rx={9} ry={2.5} fill={PAINT.shadow} />
      <Path d="M-5 0v-44l5-5 5 5V0z" fill={color} />
      <Path d="M-5 0v-44l3-3V0z" fill={PAINT.shadow} />
    </G>
  );
}

export function Flagstick({ color = PAINT.red, ...position }: Position & { color?: string }): ReactNode {
  return (
    <G transform={getTransform(position)}>
      <Path d="M1-96l42 14-42 15z" fill={color} />
      <Path d="M0 0v-96" stroke={PAINT.gold} strokeWidth={3.5} {...LINE} />
    </G>
  );
}

export function GrassTuft(position: Position): ReactNode {
  return (
    <Path
      transform={getTransform(position)}
      d="M-10 0q0-10-7-18 9 3 12 11 0-12-3-21 8 7 9 19 3-11 10-16-4 10-4 18 4-6 11-7-7 6-8 14z"
      fill={useTheme().sceneColors.tree}
    />
  );
}

/** A golfer 100 units tall. `armsPath` is in the same units, and the shoulders are at (±10, -68). */
export function Golfer({
  color,
  armsPath,
  ...position
}: Position & { color: string; armsPath: string }): ReactNode {
  return (
    <G transform={getTransform(position)}>
      <Ellipse rx={22} ry={4} fill={PAINT.shadow} />
      <Path d="M-6-42l-2 36M6-42l2 36" stroke={PAINT.graphite} strokeWidth={11} {...LINE} />
      <Path d="M-14-2h8M6-2h8" stroke={PAINT.white} strokeWidth={6} {...LINE} />
      <Path d={armsPath} stroke={PAINT.skin} strokeWidth={6.5} {...LINE} />
      <Rect x={-13} y={-75} width={26} height={37} rx={8} fill={color} />
      <Circle cy={-87} r={10} fill={PAINT.skin} />
      <Path d="M-10.5-89a10.5 10.5 0 0 1 21-2h7v3z" fill={color} />
    </G>
  );
}

/** The dotted path of a ball. */
export function Trail({ path }: { path: string }): ReactNode {
  return (
    <Path
      d={path}
      stroke={useTheme().colors.primary}
      strokeWidth={2.5}
      strokeDasharray={[0.1, 7]}
      {...LINE}
    />
  );
}

export function ReliefArea(position: Position): ReactNode {
  return (
    <Ellipse
      transform={getTransform(position)}
      rx={38}
      ry={12}
      fill={PAINT.lime}
      fillOpacity={0.5}
      stroke={PAINT.white}
      strokeWidth={2}
      strokeDasharray={[6, 5]}
    />
  );
}
