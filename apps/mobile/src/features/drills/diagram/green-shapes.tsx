import type { ReactNode } from 'react';

import { Balls, Fill, Marker, Oval, StripedBackdrop, Trajectories, type PointListProps } from './shapes.tsx';

export const GREEN_BACKDROP = (
  <>
    <StripedBackdrop color="green" slant={-40} />
    <Fill d="M230 0h123v52C330 20 290 4 230 0zM0 150c20 26 50 38 96 40H0z" color="fairway" />
  </>
);

export function Cup({ x, y, radius = 11 }: { x: number; y: number; radius?: number }): ReactNode {
  return (
    <Marker x={x} y={y}>
      <Oval x={0} y={0} radius={radius + 1.5} color="ball" opacity={0.85} />
      <Oval x={0} y={0} radius={radius} color="ink" />
    </Marker>
  );
}

/** Balls at `points`, each played to a hole in the center of the green. */
export function ShotsToCenter({ points }: PointListProps): ReactNode {
  return (
    <>
      <Trajectories from="190,106" points={points} />
      <Cup x={190} y={106} radius={10} />
      <Balls points={points} />
    </>
  );
}
