import { execFile } from 'node:child_process';
import { mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { range } from 'es-toolkit';

import type { SyntheticClip } from './synthetic-analysis.ts';
import { drawSyntheticFrame } from './synthetic-frames.ts';
import { SYNTHETIC_FRAME_SIZE } from './synthetic-swing.ts';

const H264_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

/** Runs ffmpeg with `ffmpegArguments`, and returns its output as an MP4 file. */
export async function encodeMp4(ffmpegArguments: string[]): Promise<Buffer> {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'sample-video-'));
  const outputPath = join(directory.path, 'output.mp4');
  await promisify(execFile)('ffmpeg', ['-v', 'error', ...ffmpegArguments, outputPath]);
  return await readFile(outputPath);
}

/** Encodes a 160x90 test pattern at 30 fps. `outputArguments` override the H.264 defaults. */
export function encodeTestPattern(durationSeconds: number, outputArguments: string[] = []): Promise<Buffer> {
  return encodeMp4([
    '-f',
    'lavfi',
    '-i',
    `testsrc=size=160x90:rate=30:duration=${durationSeconds}`,
    ...H264_ARGUMENTS,
    ...outputArguments,
  ]);
}

/** Encodes `clip` as a cartoon golfer. `outputArguments` override the H.264 defaults. */
export async function encodeSyntheticClip(
  { durationMs, framesPerSecond = 30, getPose }: SyntheticClip,
  outputArguments: string[] = [],
): Promise<Buffer> {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'sample-frames-'));
  const framesPath = join(directory.path, 'frames.rgb');
  const timesMs = range(Math.round((durationMs * framesPerSecond) / 1000)).map(
    (index) => (index * 1000) / framesPerSecond,
  );
  await writeFile(
    framesPath,
    timesMs.values().map((timeMs) => drawSyntheticFrame(getPose(timeMs), timeMs, SYNTHETIC_FRAME_SIZE).rgb),
  );
  const format = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-r', String(framesPerSecond)];
  const input = ['-s', `${SYNTHETIC_FRAME_SIZE}x${SYNTHETIC_FRAME_SIZE}`, '-i', framesPath];
  return await encodeMp4([...format, ...input, ...H264_ARGUMENTS, ...outputArguments]);
}
