import { getItemAt } from '@golf/domain/primitives';
import { range } from 'es-toolkit/math/range';

export const ROW_HEIGHT = 100;
export const TEE_AREA_HEIGHT = 52;
const GREEN_AREA_HEIGHT = 150;
/** Horizontal positions as fractions of the width: three steps on the left, then a dogleg to three on the right. */
const STEP_FRACTIONS = [0.25, 0.17, 0.27, 0.73, 0.83, 0.73];

export interface PathPoint {
  x: number;
  y: number;
}

export interface PathLayout {
  width: number;
  height: number;
  tee: PathPoint;
  stepPoints: PathPoint[];
  green: PathPoint;
}

/** Lays out `stepCount` steps down a golf hole that is `width` points wide. */
export function computePathLayout(stepCount: number, width: number): PathLayout {
  const height = TEE_AREA_HEIGHT + stepCount * ROW_HEIGHT + GREEN_AREA_HEIGHT;
  return {
    width,
    height,
    tee: { x: width * 0.36, y: 30 },
    stepPoints: range(stepCount).map((index) => ({
      x: width * getItemAt(STEP_FRACTIONS, index % STEP_FRACTIONS.length),
      y: TEE_AREA_HEIGHT + (index + 0.5) * ROW_HEIGHT,
    })),
    green: { x: width / 2, y: height - GREEN_AREA_HEIGHT / 2 },
  };
}

/** Returns the SVG path of a Catmull-Rom spline through `points`, from `startIndex` to `endIndex`. */
export function buildSplinePath(points: readonly PathPoint[], startIndex: number, endIndex: number): string {
  const segments = range(startIndex, endIndex).map((index) => {
    const start = getItemAt(points, index);
    const end = getItemAt(points, index + 1);
    const previous = points[index - 1] ?? start;
    const next = points[index + 2] ?? end;
    const firstControl = `${start.x + (end.x - previous.x) / 6} ${start.y + (end.y - previous.y) / 6}`;
    const secondControl = `${end.x - (next.x - start.x) / 6} ${end.y - (next.y - start.y) / 6}`;
    return `C${firstControl} ${secondControl} ${end.x} ${end.y}`;
  });
  const { x, y } = getItemAt(points, startIndex);
  return `M${x} ${y}${segments.join('')}`;
}
