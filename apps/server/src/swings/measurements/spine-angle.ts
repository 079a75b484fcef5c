import { getCenter } from '@golf/domain/swings';

import type { SwingPositions } from './swing-positions.ts';

/** Returns the forward lean of the line from hips to shoulders at `event`, in degrees from vertical. */
export function measureSpineAngle(positions: SwingPositions, event: 'address' | 'top' | 'impact'): number {
  const hips = getCenter(positions[event].joints, 'Hip');
  const shoulders = getCenter(positions[event].joints, 'Shoulder');
  return (
    (Math.atan2(positions.forwardDirection * (shoulders.x - hips.x), hips.y - shoulders.y) * 180) / Math.PI
  );
}
