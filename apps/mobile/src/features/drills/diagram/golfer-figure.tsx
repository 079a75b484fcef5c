import type { ReactNode } from 'react';

import type { Pose } from './golfer-poses.ts';
import { Fill, Oval, Stroke } from './shapes.tsx';

export function GolferFigure({ pose }: { pose: Pose }): ReactNode {
  const [headX, headY] = pose.head;
  return (
    <>
      <Oval x={0} y={3} radius={30} radiusY={4} color="ink" opacity={0.14} />
      <Stroke d={pose.legs} color="trousers" width={11} />
      <Stroke d={pose.shoes} color="ball" width={6} />
      <Fill d={pose.torso} color="shirt" />
      <Stroke d={pose.torso} color="shirt" width={11} />
      <Oval x={headX} y={headY} radius={9.5} color="skin" />
      <Fill d={`M${headX - 10} ${headY - 1}a10 10 0 0 1 20 0z`} color="flag" />
      <Stroke d={`M${headX - 9} ${headY - 1}h${pose.view === 'side' ? 25 : 18}`} color="flag" width={3} />
      {pose.club && (
        <>
          <Stroke d={pose.club.shaft} color="grip" width={2.4} />
          <Stroke d={pose.club.head} color="grip" width={5} />
        </>
      )}
      <Stroke d={pose.arms} color="skin" width={6} />
    </>
  );
}
