import type { Point } from '@golf/domain/swings';
import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildSyntheticClip,
  measureSyntheticClip,
  type SyntheticClip,
} from '../../test/synthetic-analysis.ts';
import { SYNTHETIC_FRAME_SIZE } from '../../test/synthetic-swing.ts';

function transformClip(clip: SyntheticClip, movePoint: (point: Point) => Point): SyntheticClip {
  return {
    ...clip,
    getPose(timeMs) {
      const { joints, clubHead } = clip.getPose(timeMs);
      return { joints: mapValues(joints, movePoint), clubHead: movePoint(clubHead) };
    },
  };
}

async function listFaultCodes(clip: SyntheticClip): Promise<string[]> {
  return (await measureSyntheticClip(clip)).faults.map(({ code }) => code);
}

describe('faults', () => {
  const faultCases = [
    ['earlyExtension', { hipThrust: 26 }],
    ['lossOfPosture', { postureLossDegrees: 24 }],
    ['sway', { view: 'faceOn', hipSway: 20 }],
    ['reverseSpineAngle', { view: 'faceOn', topLeanDegrees: 10 }],
    ['hangingBack', { view: 'faceOn', weightShift: 40 }],
    ['quickTempo', { backswingMs: 600, downswingMs: 400 }],
  ] as const;

  it.each(faultCases)('finds only %s in a swing that has it', async (code, overrides) => {
    expect(await listFaultCodes(buildSyntheticClip(overrides))).toEqual([code]);
  });

  it.each(faultCases)('finds %s when a front camera mirrored the clip', async (code, overrides) => {
    const clip = transformClip(buildSyntheticClip(overrides), ({ x, y }) => ({
      x: SYNTHETIC_FRAME_SIZE - x,
      y,
    }));

    expect(await listFaultCodes(clip)).toEqual([code]);
  });

  it.each(['faceOn', 'downTheLine'] as const)('finds none in a sound swing seen %s', async (view) => {
    expect(await measureSyntheticClip(buildSyntheticClip({ view }))).toMatchObject({
      faults: [],
      skippedMeasurements: [],
    });
  });
});

describe('events', () => {
  it('finds the frame of each event', async () => {
    const { eventTimesMs } = await measureSyntheticClip(buildSyntheticClip());

    expect(eventTimesMs).toMatchObject({ address: 1000, top: 1900, impact: 2200 });
  });

  it('finds impact at any start time, frame rate and playback speed', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 200, max: 4000 }),
        fc.constantFrom(25, 30, 60, 240),
        fc.constantFrom(1, 2, 4),
        async (addressMs, framesPerSecond, slowdown) => {
          const clip = buildSyntheticClip({
            addressMs,
            backswingMs: 900 * slowdown,
            downswingMs: 300 * slowdown,
          });

          const { eventTimesMs } = await measureSyntheticClip({ ...clip, framesPerSecond });

          expect(Math.abs(eventTimesMs.impact - addressMs - 1200 * slowdown)).toBeLessThanOrEqual(
            40 * slowdown,
          );
        },
      ),
      { numRuns: 12 },
    );
  });

  it('measures the real swing after a practice swing', async () => {
    const practice = buildSyntheticClip({ postureLossDegrees: 24 });
    const real = buildSyntheticClip({ addressMs: 6000, hipThrust: 26 });

    const faultCodes = await listFaultCodes({
      ...real,
      getPose: (timeMs) => (timeMs < 4000 ? practice : real).getPose(timeMs),
    });

    expect(faultCodes).toEqual(['earlyExtension']);
  });

  it.each([
    ['stands still', { ...buildSyntheticClip({ addressMs: 9000 }), durationMs: 3000 }],
    ['stops at the top', { ...buildSyntheticClip(), durationMs: 1950 }],
  ])('finds no swing when the golfer %s', async (_description, clip) => {
    await expect(measureSyntheticClip(clip)).rejects.toMatchObject({ code: 'noSwing' });
  });
});

describe('filming checks', () => {
  const clip = buildSyntheticClip();

  it.each([
    ['sway', 'wrongView', { ...clip, view: 'faceOn' }],
    ['earlyExtension', 'bodyOutOfFrame', transformClip(clip, ({ x, y }) => ({ x, y: y + 80 }))],
    [
      'reverseSpineAngle',
      'cameraAngle',
      transformClip(buildSyntheticClip({ view: 'faceOn' }), ({ x, y }) => ({ x, y: y - 0.2 * x })),
    ],
    ['lossOfPosture', 'addressMissing', buildSyntheticClip({ addressMs: -250 })],
    ['quickTempo', 'slowMotion', buildSyntheticClip({ backswingMs: 3600, downswingMs: 1200 })],
    ['quickTempo', 'lowFrameRate', { ...clip, framesPerSecond: 10 }],
  ] as const)('skips %s for the issue %s', async (code, issue, unsuitableClip) => {
    expect((await measureSyntheticClip(unsuitableClip)).skippedMeasurements).toContainEqual({ code, issue });
  });
});
