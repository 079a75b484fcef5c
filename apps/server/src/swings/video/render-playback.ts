import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { getTrackBounds, SWING_EVENTS } from '@golf/domain/swings';
import { mapValues } from 'es-toolkit';

import type { MeasuredSwing } from '../build-result.ts';
import type { KeyFrame, RenderedPlayback } from '../swing-analyzer.ts';
import type { Viewport } from '../viewport.ts';
import { getFrameSize } from './decode-frames.ts';
import { getInputArguments, getSeekArguments, runFfmpeg, TONE_MAP_FILTERS } from './ffmpeg.ts';
import type { Video } from './probe-video.ts';

const PLAYBACK_SIZE = 720;
const PADDING_COLOR = '0x0D3323';

function getCropFilters(video: Video, viewport: Viewport): string[] {
  const frameSize = getFrameSize(video, 'exact');
  const outputScale = PLAYBACK_SIZE / viewport.size;
  const { width, height, left, top } = mapValues(
    { ...frameSize, ...viewport },
    (length) => 2 * Math.round((length * outputScale) / 2),
  );
  return [
    `scale=${width}:${height}`,
    `crop=${Math.min(width, PLAYBACK_SIZE)}:${Math.min(height, PLAYBACK_SIZE)}:${Math.max(left, 0)}:${Math.max(top, 0)}`,
    ...(video.isHdr ? TONE_MAP_FILTERS : []),
    `pad=${PLAYBACK_SIZE}:${PLAYBACK_SIZE}:-1:-1:${PADDING_COLOR}`,
    'setsar=1',
  ];
}

async function extractJpeg(videoPath: string, timeMs: number): Promise<Uint8Array> {
  // Timestamps are rounded, and a seek returns the first frame at or after its target.
  const options = [
    ['-ss', `${Math.max(0, timeMs - 2)}ms`],
    getInputArguments(videoPath),
    ['-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', 'pipe:1'],
  ];
  return (await runFfmpeg('ffmpeg', options.flat(), buffer)).output;
}

/**
 * Renders the swing as a square H.264 video that every phone plays, without sound or metadata, and one JPEG
 * for each event. The video covers `viewport` and starts at the first frame of the track.
 */
export async function renderPlayback(
  video: Video,
  { result, viewport }: MeasuredSwing,
): Promise<RenderedPlayback> {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'swing-'));
  const outputPath = join(directory.path, 'playback.mp4');
  const { startMs, endMs } = getTrackBounds(result.track);
  const options = [
    ['-v', 'error', '-threads', '2'],
    getSeekArguments(Math.max(0, startMs - 2), endMs + 2),
    getInputArguments(video.path),
    ['-map', '0:V:0', '-map_metadata', '-1', '-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
    ['-vf', ['setpts=PTS-STARTPTS', ...getCropFilters(video, viewport)].join(',')],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-threads', '2', '-pix_fmt', 'yuv420p'],
    // Frequent key frames make scrubbing fast.
    ['-g', '5', '-bf', '0'],
    ['-movflags', '+faststart', outputPath],
  ];
  await runFfmpeg('ffmpeg', options.flat(), buffer);

  const keyFrames: KeyFrame[] = [];
  for (const event of SWING_EVENTS) {
    keyFrames.push({ event, jpeg: await extractJpeg(outputPath, result.eventTimesMs[event] - startMs) });
  }
  return { playbackVideo: await readFile(outputPath), keyFrames };
}
