import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { getItemAt } from '@golf/domain/primitives';

import { ClipError } from '../clip-error.ts';
import {
  FfmpegExitError,
  getInputArguments,
  getSeekArguments,
  runFfmpeg,
  TONE_MAP_FILTERS,
} from './ffmpeg.ts';
import type { Video } from './probe-video.ts';

export interface FrameSize {
  width: number;
  height: number;
}

export interface VideoFrame extends FrameSize {
  timeMs: number;
  /** Three bytes per pixel, row by row. */
  rgb: Uint8Array;
}

export interface FrameSelection {
  startMs: number;
  endMs: number;
  /** The minimum time between two returned frames. */
  intervalMs: number;
  /** `draft` frames are smaller and skip deblocking, so they take less memory and time. */
  quality: 'draft' | 'exact';
}

// The pose model reads 256 pixels around the golfer, so larger frames add no precision.
const MAX_FRAME_SIDES = { draft: 448, exact: 640 };

/** Returns the size at which the frames of `video` are analyzed. */
export function getFrameSize({ width, height }: Video, quality: FrameSelection['quality']): FrameSize {
  const scale = Math.min(1, MAX_FRAME_SIDES[quality] / Math.max(width, height));
  return { width: 2 * Math.ceil((width * scale) / 2), height: 2 * Math.ceil((height * scale) / 2) };
}

/** Splits `stream` into arrays of `byteCount` bytes, without holding a second copy of the data. */
async function readImages(stream: Readable, byteCount: number): Promise<Uint8Array[]> {
  const images: Uint8Array[] = [];
  stream.on('readable', () => {
    for (let image = stream.read(byteCount); image; image = stream.read(byteCount)) images.push(image);
  });
  await finished(stream);
  return images;
}

/** Decodes the frames of `selection` upright, in standard dynamic range, and flipped when `isMirrored`. */
export async function decodeFrames(
  video: Video,
  selection: FrameSelection,
  isMirrored: boolean,
): Promise<VideoFrame[]> {
  const { width, height } = getFrameSize(video, selection.quality);
  const startMs = Math.max(0, Math.floor(selection.startMs));
  const filters = [
    `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${selection.intervalMs / 1000})'`,
    `scale=${width}:${height}:flags=area`,
    ...(video.isHdr ? TONE_MAP_FILTERS : []),
    ...(isMirrored ? ['hflip'] : []),
    'showinfo=checksum=0',
  ];
  const options = [
    ['-nostats', '-threads', '4', '-skip_loop_filter', selection.quality === 'draft' ? 'all' : 'default'],
    getSeekArguments(startMs, Math.ceil(selection.endMs) + 1),
    getInputArguments(video.path),
    ['-map', '0:V:0', '-vf', filters.join(','), '-fps_mode', 'passthrough'],
    ['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ];

  try {
    const { output, log } = await runFfmpeg('ffmpeg', options.flat(), (stdout) =>
      readImages(stdout, width * height * 3),
    );
    if (output.length === 0) throw new ClipError('damagedVideo', `no frame decoded after startMs ${startMs}`);
    const offsetsMs = [...log.matchAll(/^\[Parsed_showinfo.* pts_time:(\S+)/gm)].map(
      (match) => Number(match[1]) * 1000,
    );
    return output.map((rgb, index) => ({
      timeMs: Math.round(startMs + getItemAt(offsetsMs, index)),
      width,
      height,
      rgb,
    }));
  } catch (error) {
    throw error instanceof FfmpegExitError ? new ClipError('damagedVideo', error.message) : error;
  }
}
