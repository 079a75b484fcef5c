import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildSyntheticClip, toEstimatedPose } from '../../../test/synthetic-analysis.ts';
import { estimateCameraMotion } from './camera-motion.ts';

const SIZE = 160;
const golfer = toEstimatedPose(buildSyntheticClip().getPose(0)).joints;

function drawTexture(shiftX: number, shiftY: number) {
  const rgb = Uint8Array.from(range(SIZE * SIZE * 3), (index) => {
    const x = (Math.floor(index / 3) % SIZE) - shiftX;
    const y = Math.floor(index / 3 / SIZE) - shiftY;
    return 128 + 60 * Math.sin(x / 4 + Math.sin(y / 9)) + 60 * Math.sin(y / 5 + Math.sin(x / 7));
  });
  return { timeMs: 0, width: SIZE, height: SIZE, rgb };
}

it.each([
  [0, 0],
  [4, 0],
  [-2.5, 3],
])('measures a background shift of %d, %d pixels', (shiftX, shiftY) => {
  expect(estimateCameraMotion(drawTexture(0, 0), drawTexture(shiftX, shiftY), golfer)).toEqual({
    shiftX: expect.closeTo(shiftX, 0),
    shiftY: expect.closeTo(shiftY, 0),
    scale: 1,
  });
});
