import { getCenter } from '@golf/domain/swings';

import type { SwingPositions } from './swing-positions.ts';

/** Returns the position of the hips at impact along the address stance: 0 at the trail ankle, 100 at the lead. */
export function measureWeightShift({
  address,
  impact,
  cameraMotion,
  forwardDirection,
}: SwingPositions): number {
  const stanceWidth = Math.abs(address.joints.leftAnkle.x - address.joints.rightAnkle.x);
  const hipsX = getCenter(impact.joints, 'Hip').x - cameraMotion.impact.shiftX;
  return 50 + (100 * forwardDirection * (hipsX - getCenter(address.joints, 'Ankle').x)) / stanceWidth;
}
