import type { Point } from '@golf/domain/swings';

import type { VideoFrame } from '../video/decode-frames.ts';
import { sampleChannel } from '../video/pixels.ts';

/** A square part of a frame in pixels, rotated clockwise about its center by `rotation` radians. */
export interface Region {
  center: Point;
  size: number;
  rotation: number;
}

// BlazePose is trained on crops with this margin around the circle that encloses the body.
const BODY_MARGIN = 1.25;

/** Returns the crop that BlazePose expects, from the hip center and a point on the body's enclosing circle. */
export function createBodyRegion(hipCenter: Point, circlePoint: Point): Region {
  const offsetX = circlePoint.x - hipCenter.x;
  const offsetY = circlePoint.y - hipCenter.y;
  return {
    center: hipCenter,
    size: 2 * Math.hypot(offsetX, offsetY) * BODY_MARGIN,
    rotation: Math.atan2(offsetX, -offsetY),
  };
}

export function scaleRegion({ center, size, rotation }: Region, factor: number): Region {
  return { center: { x: center.x * factor, y: center.y * factor }, size: size * factor, rotation };
}

/** Converts `point` from region coordinates, 0 to 1 on both axes, to frame pixels. */
export function toFramePoint({ center, size, rotation }: Region, point: Point): Point {
  const x = (point.x - 0.5) * size;
  const y = (point.y - 0.5) * size;
  return {
    x: center.x + x * Math.cos(rotation) - y * Math.sin(rotation),
    y: center.y + x * Math.sin(rotation) + y * Math.cos(rotation),
  };
}

/** The inverse of `toFramePoint`. */
export function toRegionPoint({ center, size, rotation }: Region, point: Point): Point {
  const x = (point.x - center.x) / size;
  const y = (point.y - center.y) / size;
  return {
    x: 0.5 + x * Math.cos(rotation) + y * Math.sin(rotation),
    y: 0.5 - x * Math.sin(rotation) + y * Math.cos(rotation),
  };
}

/** Resamples `region` bilinearly to `outputSize` pixels square, as RGB from 0 to 1. Outside the frame is black. */
export function cropRegion(frame: VideoFrame, region: Region, outputSize: number): Float32Array<ArrayBuffer> {
  const output = new Float32Array(outputSize * outputSize * 3);
  const origin = toFramePoint(region, { x: 0.5 / outputSize, y: 0.5 / outputSize });
  const stepX = (Math.cos(region.rotation) * region.size) / outputSize;
  const stepY = (Math.sin(region.rotation) * region.size) / outputSize;

  for (let row = 0; row < outputSize; row++) {
    for (let column = 0; column < outputSize; column++) {
      const x = origin.x - 0.5 + column * stepX - row * stepY;
      const y = origin.y - 0.5 + column * stepY + row * stepX;
      for (let channel = 0; channel < 3; channel++) {
        output[(row * outputSize + column) * 3 + channel] = sampleChannel(frame, x, y, channel) / 255;
      }
    }
  }
  return output;
}
