import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildSyntheticClip, toEstimatedPose } from '../../test/synthetic-analysis.ts';
import { findSwing } from './find-swing.ts';

const frames = range(0, 10_000, 67).map((timeMs) => ({
  timeMs,
  width: 400,
  height: 200,
  rgb: new Uint8Array(),
}));
const golferRegion = { center: { x: 100, y: 100 }, size: 120, rotation: 0 };
const bystanderRegion = { center: { x: 200, y: 110 }, size: 200, rotation: 0 };
const { getPose } = buildSyntheticClip({ addressMs: 7000 });

it('selects the person who swings over a larger, central bystander', async () => {
  const { region } = await findSwing(frames, {
    detectPeople: async () => [bystanderRegion, golferRegion],
    estimatePose: async ({ timeMs }, region) => ({
      ...toEstimatedPose(getPose(region === golferRegion ? timeMs : 0)),
      region,
    }),
  });

  expect(region.center.x).toBe(0.25);
});

it('finds a golfer who enters the picture late', async () => {
  const { pattern } = await findSwing(frames, {
    detectPeople: async () => [],
    estimatePose: async ({ timeMs }) => (timeMs < 6000 ? null : toEstimatedPose(getPose(timeMs))),
  });

  expect(pattern.fallMs).toBeCloseTo(8100, -2);
});
