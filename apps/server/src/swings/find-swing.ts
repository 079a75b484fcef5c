import { getItemAt } from '@golf/domain/primitives';
import { at, range, sortBy } from 'es-toolkit';

import { ClipError } from './clip-error.ts';
import { getSetupSample } from './events/detect-events.ts';
import { findSwingPatterns, listRiseTimes, type SwingPattern } from './events/swing-pattern.ts';
import { findNearest, selectBetween } from './events/time-series.ts';
import type { PoseModels } from './pose/models.ts';
import { isSamePerson } from './pose/person-detector.ts';
import { createPoseTrack, type PoseTrack } from './pose/pose-track.ts';
import { type Region, scaleRegion } from './pose/region.ts';
import type { VideoFrame } from './video/decode-frames.ts';

interface SwingLocation {
  pattern: SwingPattern;
  /** Where the golfer stands, in frame widths. */
  region: Region;
}

/** The hands are low for about 120 ms around impact, so frames this far apart cannot miss it. */
export const SEARCH_INTERVAL_MS = 60;
/** A scan of every sixth search frame sees the hands high at the top or at the finish. */
const SCAN_STRIDE = 6;
/** A swing that takes longer from the rise to impact is in slow motion, and the scan sees its impact. */
const MAX_REFINEMENT_MS = 1800;
/** Where in the clip to look for people. A golfer who films alone is missing at its start and end. */
const DETECTION_POSITIONS = [0.5, 0.75, 0.25, 0.9, 0.1];
const MAX_TRACK_COUNT = 4;

/** Orders the people in `frame` by how likely each is its subject: large and central. */
async function listCandidates(frame: VideoFrame, models: PoseModels): Promise<Region[]> {
  const { width, height } = frame;
  const people = await models.detectPeople(frame);
  // The detector can miss a golfer whose face is hidden, so the middle of the frame is a candidate too.
  const frameCenter: Region = { center: { x: width / 2, y: height * 0.55 }, size: height, rotation: 0 };
  return [
    ...sortBy(people, [({ center, size }) => -size * (1 - 1.5 * Math.abs(center.x / width - 0.5))]),
    frameCenter,
  ];
}

/** The scan can step over the top or impact, so this estimates each frame around `riseMs` until a swing is complete. */
async function findSwingAtRise(track: PoseTrack, riseMs: number): Promise<SwingPattern | undefined> {
  const startMs = riseMs - 2.5 * SCAN_STRIDE * SEARCH_INTERVAL_MS;
  let swing: SwingPattern | undefined;
  for (const frame of selectBetween(track.frames, startMs, riseMs + MAX_REFINEMENT_MS)) {
    await track.estimateFrames([frame]);
    swing = findSwingPatterns(track.getSamples()).find((pattern) => pattern.riseMs > startMs);
    if (swing && swing.followThroughMs <= frame.timeMs) break;
  }
  return swing;
}

/** Returns the last swing in `track`, because a practice swing comes before the real one. */
async function findLastSwing(track: PoseTrack, seedIndex: number): Promise<SwingPattern | undefined> {
  const lastIndex = track.frames.length - 1;
  const scanIndexes = [
    ...range(seedIndex, lastIndex, SCAN_STRIDE),
    lastIndex,
    ...range(seedIndex, 0, -SCAN_STRIDE),
    0,
  ];
  await track.estimateFrames(at(track.frames, scanIndexes));

  for (const riseMs of listRiseTimes(track.getSamples()).reverse()) {
    const swing = await findSwingAtRise(track, riseMs);
    if (swing) return swing;
  }
  return undefined;
}

/** The coarse pass: selects the golfer among the people in `frames` and locates the swing. */
export async function findSwing(frames: VideoFrame[], models: PoseModels): Promise<SwingLocation> {
  const searchedTracks: PoseTrack[] = [];

  for (const position of DETECTION_POSITIONS) {
    const seedIndex = Math.floor(position * frames.length);
    const seedFrame = getItemAt(frames, seedIndex);
    for (const candidate of await listCandidates(seedFrame, models)) {
      if (searchedTracks.length === MAX_TRACK_COUNT) break;
      const track = createPoseTrack(frames, models.estimatePose, candidate);
      await track.estimateFrames([seedFrame]);
      const [seed] = track.getSamples();
      if (!seed) continue;
      const searchedRegions = searchedTracks.map(
        (other) => findNearest(other.getSamples(), seed.timeMs).region,
      );
      if (searchedRegions.some((region) => isSamePerson(region, seed.region))) continue;

      const pattern = await findLastSwing(track, seedIndex);
      if (pattern)
        return {
          pattern,
          region: scaleRegion(
            getSetupSample({ samples: track.getSamples(), pattern }).region,
            1 / seedFrame.width,
          ),
        };
      searchedTracks.push(track);
    }
  }
  throw new ClipError(
    searchedTracks.length === 0 ? 'noGolfer' : 'noSwing',
    `found no swing among ${searchedTracks.length} people in ${frames.length} frames`,
  );
}
