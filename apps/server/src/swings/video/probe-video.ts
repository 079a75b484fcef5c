import { text } from 'node:stream/consumers';

import { getItemAt } from '@golf/domain/primitives';
import { isClipTooLong, MAX_CLIP_SECONDS } from '@golf/domain/swings';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';

import { ClipError } from '../clip-error.ts';
import { FfmpegExitError, getInputArguments, runFfmpeg } from './ffmpeg.ts';

export interface Video {
  path: string;
  /** The displayed size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  isHdr: boolean;
  /** The timestamp of every frame, ascending. Frame rates in container headers are unreliable. */
  frameTimesMs: number[];
}

const MAX_SIDE_PIXELS = 4096;
const MAX_FRAME_COUNT = (MAX_CLIP_SECONDS + 1) * 240;
const HDR_TRANSFER_FUNCTIONS = ['arib-std-b67', 'smpte2084'];
const PROBED_ENTRIES =
  'format=start_time:stream=width,height,sample_aspect_ratio,color_transfer:stream_side_data=rotation:packet=pts_time,flags';

const probeSchema = z.object({
  format: z.object({ start_time: z.coerce.number().default(0) }),
  streams: z.array(
    z.object({
      width: z.int(),
      height: z.int(),
      sample_aspect_ratio: z.string().default('1:1'),
      color_transfer: z.string().default('unknown'),
      side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
    }),
  ),
  packets: z.array(z.object({ pts_time: z.coerce.number().default(0), flags: z.string() })),
});
type Probe = z.infer<typeof probeSchema>;

async function runProbe(videoPath: string): Promise<Probe> {
  const options = [
    ['-v', 'error', '-of', 'json'],
    // The capital V excludes cover art.
    ['-select_streams', 'V:0', '-show_entries', PROBED_ENTRIES],
    ['-read_intervals', `%+#${MAX_FRAME_COUNT + 1}`],
    // Probing decodes one frame. This bounds its memory, with room for the decoder's padding.
    ['-max_pixels', String(2 * MAX_SIDE_PIXELS ** 2)],
    getInputArguments(videoPath),
  ];
  try {
    const { output, log } = await runFfmpeg('ffprobe', options.flat(), text);
    // ffprobe exits with 0 when the index is intact and the frames are cut off.
    if (/partial file|ended prematurely/.test(log)) throw new ClipError('damagedVideo', log);
    return probeSchema.parse(JSON.parse(output));
  } catch (error) {
    if (!(error instanceof FfmpegExitError)) throw error;
    const fileType = await fileTypeFromFile(videoPath);
    const isSupportedContainer = fileType?.mime.startsWith('video/') && !error.message.includes('whitelist');
    throw new ClipError(isSupportedContainer ? 'damagedVideo' : 'notVideo', error.message);
  }
}

function getDisplaySize(stream: Probe['streams'][number]): Pick<Video, 'width' | 'height'> {
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width =
    pixelWidth && pixelHeight ? Math.round((stream.width * pixelWidth) / pixelHeight) : stream.width;
  const isQuarterTurned = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isQuarterTurned ? { width: stream.height, height: width } : { width, height: stream.height };
}

/** Reads the properties of the clip at `videoPath`. Throws `ClipError` when it is unreadable or beyond a limit. */
export async function probeVideo(videoPath: string): Promise<Video> {
  const { format, streams, packets } = await runProbe(videoPath);
  const [stream] = streams;
  if (!stream) throw new ClipError('notVideo', 'the file has no video stream');

  // Flag D marks the frames that an edit list discards, as after trimming on a phone.
  const frameTimesMs = packets
    .filter(({ flags }) => !flags.includes('D'))
    .map((packet) => Math.round((packet.pts_time - format.start_time) * 1000))
    .sort((first, second) => first - second);
  if (frameTimesMs.length < 2) throw new ClipError('damagedVideo', `frame count is ${frameTimesMs.length}`);

  const durationSeconds = getItemAt(frameTimesMs, frameTimesMs.length - 1) / 1000;
  if (isClipTooLong(durationSeconds))
    throw new ClipError(
      'clipTooLong',
      `duration must be at most ${MAX_CLIP_SECONDS} s, received ${durationSeconds}`,
    );
  if (Math.max(stream.width, stream.height) > MAX_SIDE_PIXELS || packets.length > MAX_FRAME_COUNT)
    throw new ClipError(
      'clipTooLarge',
      `received ${packets.length} frames of ${stream.width}x${stream.height}`,
    );
  if (stream.width === 0) throw new ClipError('damagedVideo', 'the frame size is unreadable');

  return {
    path: videoPath,
    ...getDisplaySize(stream),
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(stream.color_transfer),
    frameTimesMs,
  };
}
