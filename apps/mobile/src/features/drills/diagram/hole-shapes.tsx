import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { Ball, Box, Oval, parsePoints, type PointListProps } from './shapes.tsx';

export function Trees({ points }: PointListProps): ReactNode {
  return parsePoints(points).map(({ x, y }) => (
    <G key={`${x} ${y}`}>
      <Oval x={x} y={y} radius={14} color="tree" />
      <Oval x={x - 3} y={y - 4} radius={7} color="fairway" opacity={0.35} />
    </G>
  ));
}

export const TEE_BOX = (
  <>
    <Box x={16} y={98} width={26} height={24} radius={6} color="green" />
    <Ball x={30} y={110} radius={4.5} />
  </>
);
