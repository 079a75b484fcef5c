import { getCenter, interpolatePoint, type Point } from '@golf/domain/swings';

import type { VideoFrame } from '../src/swings/video/decode-frames.ts';
import { SYNTHETIC_FRAME_SIZE, type SyntheticPose } from './synthetic-swing.ts';

/** A line with round ends. `color` is hexadecimal RGB. */
type Stroke = [start: Point, end: Point, radius: number, color: string];

const COLORS = {
  sky: 'bcd8ec',
  grass: '5d9c52',
  tree: '2f5d3a',
  skin: 'dba47e',
  shirt: 'c8402f',
  trousers: '27324a',
  dark: '2b1d14',
  white: 'f2f2f2',
};

function listStrokes({ joints, clubHead }: SyntheticPose): Stroke[] {
  const head = getCenter(joints, 'Ear');
  const chest = getCenter(joints, 'Shoulder');
  const hips = getCenter(joints, 'Hip');
  const offsetHead = (x: number, y: number): Point => ({ x: head.x + x, y: head.y + y });
  const sides = ['left', 'right'] as const;
  return [
    ...[20, 48, 405, 450].map((x): Stroke => [
      { x, y: 180 + (x % 70) },
      { x: x + 4, y: 300 },
      7,
      COLORS.tree,
    ]),
    ...sides.flatMap((side): Stroke[] => [
      [joints[`${side}Ankle`], joints[`${side}Toe`], 8, COLORS.white],
      [joints[`${side}Hip`], joints[`${side}Knee`], 17, COLORS.trousers],
      [joints[`${side}Knee`], joints[`${side}Ankle`], 11, COLORS.trousers],
      [joints[`${side}Shoulder`], interpolatePoint(joints[`${side}Hip`], chest, 0.15), 15, COLORS.shirt],
    ]),
    [interpolatePoint(hips, chest, 0.25), interpolatePoint(hips, chest, 0.88), 25, COLORS.shirt],
    [chest, head, 8, COLORS.skin],
    [offsetHead(0, -8), offsetHead(0, -6), 18, COLORS.dark],
    [offsetHead(0, -1), offsetHead(0, 6), 15, COLORS.skin],
    [offsetHead(-8, -1), offsetHead(-5, -1), 2, COLORS.dark],
    [offsetHead(5, -1), offsetHead(8, -1), 2, COLORS.dark],
    [offsetHead(-4, 12), offsetHead(4, 12), 1.5, COLORS.shirt],
    [joints.leftWrist, clubHead, 2.5, COLORS.white],
    ...sides.flatMap((side): Stroke[] => [
      [joints[`${side}Shoulder`], joints[`${side}Elbow`], 9, COLORS.skin],
      [joints[`${side}Elbow`], joints[`${side}Wrist`], 7, COLORS.skin],
    ]),
  ];
}

function drawStroke({ rgb, width }: VideoFrame, [start, end, radius, color]: Stroke): void {
  const scale = width / SYNTHETIC_FRAME_SIZE;
  const colorBytes = Buffer.from(color, 'hex');
  const [lengthX, lengthY] = [end.x - start.x, end.y - start.y];
  const toPixel = (coordinate: number): number =>
    Math.min(width, Math.max(0, Math.round(coordinate * scale)));
  const [left, right] = [
    toPixel(Math.min(start.x, end.x) - radius),
    toPixel(Math.max(start.x, end.x) + radius),
  ];
  const [top, bottom] = [
    toPixel(Math.min(start.y, end.y) - radius),
    toPixel(Math.max(start.y, end.y) + radius),
  ];

  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = (column + 0.5) / scale - start.x;
      const y = (row + 0.5) / scale - start.y;
      const fraction = Math.min(1, Math.max(0, (x * lengthX + y * lengthY) / (lengthX ** 2 + lengthY ** 2)));
      if ((x - fraction * lengthX) ** 2 + (y - fraction * lengthY) ** 2 <= radius ** 2)
        rgb.set(colorBytes, (row * width + column) * 3);
    }
  }
}

/** Draws a cartoon golfer in `pose`, `size` pixels square. */
export function drawSyntheticFrame(pose: SyntheticPose, timeMs: number, size: number): VideoFrame {
  const rgb = Buffer.alloc(size * size * 3, COLORS.sky, 'hex').fill(
    COLORS.grass,
    Math.round(0.62 * size) * size * 3,
    'hex',
  );
  const frame = { timeMs, width: size, height: size, rgb };
  for (const stroke of listStrokes(pose)) drawStroke(frame, stroke);
  return frame;
}
