import { randomUUID } from 'node:crypto';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getCenter, getSkeletonAt, getTrackBounds } from '@golf/domain/swings';
import { noop } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { encodeMp4, encodeSyntheticClip, encodeTestPattern } from '../../test/sample-videos.ts';
import { buildSyntheticClip } from '../../test/synthetic-analysis.ts';
import { ANALYSIS_TIMEOUT_MS, analyzeSwingInThread } from './analyze-in-thread.ts';
import { analyzeSwing } from './analyze-swing.ts';
import { decodeFrames } from './video/decode-frames.ts';
import { probeVideo } from './video/probe-video.ts';

const directory = await mkdtempDisposable(join(tmpdir(), 'swing-test-'));
afterAll(() => directory.remove());

async function saveClip(content: Uint8Array | string): Promise<string> {
  const videoPath = join(directory.path, randomUUID());
  await writeFile(videoPath, content);
  return videoPath;
}

async function encodeTruncatedClip(outputArguments: string[]): Promise<Buffer> {
  const content = await encodeTestPattern(2, outputArguments);
  return content.subarray(0, Math.floor(content.length / 2));
}

describe('unusable files', () => {
  const loadEmptySceneModels = async () => ({ detectPeople: async () => [], estimatePose: async () => null });

  it.each([
    ['a text file', 'notVideo', async () => 'My swing notes'],
    ['a playlist', 'notVideo', async () => 'ffconcat version 1.0\nfile other.mp4\n'],
    ['an audio file', 'notVideo', () => encodeMp4(['-f', 'lavfi', '-i', 'sine=duration=1'])],
    ['a clip truncated before its index', 'damagedVideo', () => encodeTruncatedClip([])],
    [
      'a clip truncated after its index',
      'damagedVideo',
      () => encodeTruncatedClip(['-movflags', '+faststart']),
    ],
    ['a clip of 20 seconds', 'clipTooLong', () => encodeTestPattern(20)],
    ['a clip wider than 4K', 'clipTooLarge', () => encodeTestPattern(0.1, ['-s', '4200x64'])],
    ['a clip without a person', 'noGolfer', () => encodeTestPattern(1)],
  ])('fails %s with %s', async (_description, failureCode, createContent) => {
    const request = {
      videoPath: await saveClip(await createContent()),
      view: 'faceOn',
      handedness: 'right',
      onStage: noop,
    } as const;

    expect(await analyzeSwing(request, loadEmptySceneModels)).toEqual({ status: 'failed', failureCode });
  });
});

describe('decoding', () => {
  async function decodeClip(content: Uint8Array, startMs = 0) {
    const video = await probeVideo(await saveClip(content));
    return decodeFrames(video, { startMs, endMs: 1000, intervalMs: 0, quality: 'exact' }, false);
  }

  /** Writes the track matrix of a phone held upright. The ffmpeg option for it differs between releases. */
  function markAsPortrait(content: Buffer): Buffer {
    const matrixOffset = content.lastIndexOf('tkhd') + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
      content.writeInt32BE(value, matrixOffset + 4 * index),
    );
    return content;
  }

  it('turns a rotated clip upright', async () => {
    const [frame] = await decodeClip(markAsPortrait(await encodeTestPattern(0.1)));

    expect([frame.width, frame.height]).toEqual([90, 160]);
  });

  it('maps the reference white of HLG in HEVC above its encoded level', async () => {
    const referenceWhite = ['-vf', 'drawbox=color=0xBFBFBF:thickness=fill'];
    const hlg = ['-color_trc', 'arib-std-b67', '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'];

    const [frame] = await decodeClip(
      await encodeTestPattern(0.1, [...referenceWhite, '-c:v', 'libx265', '-pix_fmt', 'yuv420p10le', ...hlg]),
    );

    expect(frame.rgb[0]).toBeGreaterThan(200);
  });

  it('keeps the timestamps of a variable frame rate after a seek', async () => {
    const content = await encodeTestPattern(0.4, [
      '-vf',
      "select='not(between(n,5,8))'",
      '-fps_mode',
      'passthrough',
    ]);

    expect((await decodeClip(content, 90)).map(({ timeMs }) => timeMs)).toEqual([100, 133, 300, 333, 367]);
  });
});

describe('a drawn left-hander, with the real pose model', () => {
  const stages: string[] = [];
  let outcome;

  beforeAll(async () => {
    const videoPath = await saveClip(
      await encodeSyntheticClip(buildSyntheticClip({ hipThrust: 26 }), ['-vf', 'hflip']),
    );
    outcome = await analyzeSwingInThread({
      videoPath,
      view: 'downTheLine',
      handedness: 'left',
      onStage: (stage) => stages.push(stage),
    });
  }, ANALYSIS_TIMEOUT_MS);

  it('finds the drawn fault', () => {
    expect(outcome.result.faults).toMatchObject([
      { code: 'earlyExtension', frameMs: expect.closeTo(2200, -2) },
    ]);
  });

  it('stores a skeleton that faces left, as in the clip', () => {
    const skeleton = getSkeletonAt(outcome.result.track, 1000);

    expect(getCenter(skeleton, 'Shoulder').x).toBeLessThan(getCenter(skeleton, 'Hip').x);
  });

  it('renders a video that spans the track', async () => {
    const { startMs, endMs } = getTrackBounds(outcome.result.track);

    const { frameTimesMs } = await probeVideo(await saveClip(outcome.playbackVideo));

    expect([frameTimesMs[0], frameTimesMs.at(-1)]).toEqual([0, expect.closeTo(endMs - startMs, -1)]);
  });

  it('reports each stage', () => {
    expect(stages).toEqual(['finding', 'measuring', 'rendering']);
  });
});
