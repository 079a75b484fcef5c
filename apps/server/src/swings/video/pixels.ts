import type { VideoFrame } from './decode-frames.ts';

/** Green, a close approximation of luminance. */
export const BRIGHTNESS_CHANNEL = 1;

/** Returns the brightness at the integer position `x`, `y`. */
export function getBrightness({ rgb, width }: VideoFrame, x: number, y: number): number {
  return rgb[(y * width + x) * 3 + BRIGHTNESS_CHANNEL] ?? 0;
}

/** Interpolates `channel` bilinearly between pixel centers. Outside the frame is black. */
export function sampleChannel(
  { rgb, width, height }: VideoFrame,
  x: number,
  y: number,
  channel: number,
): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const weightX = x - Math.floor(x);
  const weightY = y - Math.floor(y);
  const upperIndex = (Math.floor(y) * width + Math.floor(x)) * 3 + channel;
  const lowerIndex = upperIndex + width * 3;
  const upper = (rgb[upperIndex] ?? 0) * (1 - weightX) + (rgb[upperIndex + 3] ?? 0) * weightX;
  const lower = (rgb[lowerIndex] ?? 0) * (1 - weightX) + (rgb[lowerIndex + 3] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}
