import type { ReactNode } from 'react';

import { Backdrop, Balls, Fill, Oval, Trajectory, type Point } from './shapes.tsx';

const GREEN_CENTER: Point = [190, 106];

export const GREEN_BACKDROP = (
  <>
    <Backdrop color="green" />
    <Fill
      d="M30 0h44L34 190h-44zM118 0h44l-40 190H78zM206 0h44l-40 190h-44zM294 0h44l-40 190h-44z"
      color="ball"
      opacity={0.08}
    />
    <Fill d="M230 0h123v52C330 20 290 4 230 0zM0 150c20 26 50 38 96 40H0z" color="fairway" />
  </>
);

export function Cup({ x, y, radius = 11 }: { x: number; y: number; radius?: number }): ReactNode {
  return (
    <>
      <Oval x={x} y={y} radius={radius + 1.5} color="ball" opacity={0.85} />
      <Oval x={x} y={y} radius={radius} color="ink" />
    </>
  );
}

/** Balls at `points`, each played to a hole at `GREEN_CENTER`. */
export function ShotsToCenter({ points }: { points: readonly Point[] }): ReactNode {
  return (
    <>
      <Trajectory d={points.map((point) => `M${point.join(' ')}L${GREEN_CENTER.join(' ')}`).join('')} />
      <Cup x={GREEN_CENTER[0]} y={GREEN_CENTER[1]} radius={10} />
      <Balls points={points} />
    </>
  );
}
