import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { median } from 'es-toolkit/math/median';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getItemAt } from '../primitives/index.ts';
import type { Point } from './scanned-card.ts';
import type { WordBox } from './word-box.ts';

/** A word by its center. `width` runs along the text. */
export interface Word extends Point {
  text: string;
  width: number;
}

/** Words in a coordinate system of their own, with the mapping back to the photo. */
export interface Page<PageWord extends Word = Word> {
  words: PageWord[];
  toPhotoPoint(point: Point): Point;
}

const MIN_SAMPLE_COUNT = 12;
/** The steepest slope between neighbors of one row, for each refinement pass. */
const MAX_NEIGHBOR_SLOPES = [0.3, 0.15];
const CHARACTER_ASPECT_RATIO = 1.7;

function transformPage(page: Page, apply: (point: Point) => Point, invert: (point: Point) => Point): Page {
  const words = page.words.map(({ text, x, y, width }) => {
    const start = apply({ x: x - width / 2, y });
    const end = apply({ x: x + width / 2, y });
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    return { text, x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, width: length };
  });
  return { words, toPhotoPoint: (point) => page.toPhotoPoint(invert(point)) };
}

export function swapAxes({ x, y }: Point): Point {
  return { x: y, y: x };
}

export function rotatePage(page: Page, radians: number): Page {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return transformPage(
    page,
    ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }),
    ({ x, y }) => ({ x: x * cosine + y * sine, y: y * cosine - x * sine }),
  );
}

/** Short numbers sit at the centers of table cells. */
function getCellCenters(words: Word[]): Point[] {
  return words.filter((word) => /^\d{1,4}$/.test(word.text));
}

/** Estimates the table's rotation, within 45 degrees, from the direction of each point's nearest neighbor. */
function estimateGridAngle(points: Point[]): number {
  if (points.length < MIN_SAMPLE_COUNT) return 0;
  const sortedPoints = sortBy(points, ['x']);
  const angles = sortedPoints.map((point, index) => {
    let nearest = { distance: Infinity, angle: 0 };
    for (const step of [-1, 1]) {
      for (let otherIndex = index + step; ; otherIndex += step) {
        const other = sortedPoints[otherIndex];
        if (!other || Math.abs(other.x - point.x) >= nearest.distance) break;
        const distance = Math.hypot(other.x - point.x, other.y - point.y);
        if (distance < nearest.distance)
          nearest = { distance, angle: Math.atan2(other.y - point.y, other.x - point.x) };
      }
    }
    return nearest.angle;
  });
  // Multiplying by 4 makes the four directions of a grid coincide.
  const sineSum = sumBy(angles, (angle) => Math.sin(4 * angle));
  const cosineSum = sumBy(angles, (angle) => Math.cos(4 * angle));
  return Math.atan2(sineSum, cosineSum) / 4;
}

/** Returns the slope from each of `points` to its neighbor on the right. */
function sampleRowSlopes(points: Point[], maxSlope: number): { y: number; slope: number }[] {
  const sortedPoints = sortBy(points, ['x']);
  const samples = sortedPoints.flatMap((point, index) => {
    for (let otherIndex = index + 1; otherIndex < sortedPoints.length; otherIndex += 1) {
      const other = getItemAt(sortedPoints, otherIndex);
      const gap = other.x - point.x;
      if (Math.abs(other.y - point.y) < maxSlope * gap)
        return [{ y: point.y, slope: (other.y - point.y) / gap, gap }];
    }
    return [];
  });
  // A distant neighbor is usually in another row.
  const maxGap = 1.6 * median(samples.map((sample) => sample.gap));
  return samples.filter((sample) => sample.gap <= maxGap);
}

/** Fits `slope = shear + convergence * y` to the rows of `points`, by least squares that discounts outliers. */
function fitRowSlopes(points: Point[], maxSlope: number): { shear: number; convergence: number } {
  const samples = sampleRowSlopes(points, maxSlope);
  if (samples.length < MIN_SAMPLE_COUNT) return { shear: 0, convergence: 0 };
  let shear = median(samples.map((sample) => sample.slope));
  let convergence = 0;
  for (const tolerance of [0.1, 0.05, 0.03]) {
    const weighted = samples.map(({ y, slope }) => {
      const residual = (slope - shear - convergence * y) / tolerance;
      return { y, slope, weight: 1 / (1 + residual * residual) };
    });
    const weightSum = sumBy(weighted, ({ weight }) => weight);
    const meanY = sumBy(weighted, ({ y, weight }) => y * weight) / weightSum;
    const meanSlope = sumBy(weighted, ({ slope, weight }) => slope * weight) / weightSum;
    const covariance = sumBy(weighted, ({ y, slope, weight }) => weight * (y - meanY) * (slope - meanSlope));
    convergence = covariance / (sumBy(weighted, ({ y, weight }) => weight * (y - meanY) ** 2) || 1);
    shear = meanSlope - convergence * meanY;
  }
  return { shear, convergence };
}

/** Makes rows parallel to the x axis by a projective transform. With `swapAxes` as `orient`, columns to the y axis. */
function removePerspective(page: Page, maxSlope: number, orient: (point: Point) => Point): Page {
  const { shear, convergence } = fitRowSlopes(getCellCenters(page.words).map(orient), maxSlope);
  return transformPage(
    page,
    (point) => {
      const { x, y } = orient(point);
      const scale = clamp(1 + convergence * x, 0.4, 2.5);
      return orient({ x: x / scale, y: (y - shear * x) / scale });
    },
    (point) => {
      const { x, y } = orient(point);
      const scale = 1 / clamp(1 - convergence * x, 0.4, 2.5);
      return orient({ x: x * scale, y: (y + shear * x) * scale });
    },
  );
}

/** Removes the rotation and perspective of a photo from `boxes`. The result can still be upside down. */
export function levelWords(boxes: readonly WordBox[]): Page {
  const longBoxes = boxes.filter((box) => box.text.length >= 3);
  const isSideways = sumBy(longBoxes, (box) => box.height) > sumBy(longBoxes, (box) => box.width);
  const originX = meanBy(boxes, (box) => box.left + box.width / 2);
  const originY = meanBy(boxes, (box) => box.top + box.height / 2);
  const words = boxes.map(({ text, left, top, width, height }) => ({
    text,
    x: left + width / 2 - originX,
    y: top + height / 2 - originY,
    width: isSideways ? height : width,
  }));

  const angle = estimateGridAngle(getCellCenters(words));
  // The axis-aligned box of a tilted word includes part of the word's height.
  const heightFraction = CHARACTER_ASPECT_RATIO * Math.abs(Math.sin(angle));
  let page: Page = {
    words: words.map((word) => ({
      ...word,
      width: word.width / (Math.cos(angle) + heightFraction / word.text.length),
    })),
    toPhotoPoint: ({ x, y }) => ({ x: x + originX, y: y + originY }),
  };
  page = rotatePage(page, (isSideways ? Math.PI / 2 : 0) - angle);
  for (const maxSlope of MAX_NEIGHBOR_SLOPES) {
    page = removePerspective(page, maxSlope, (point) => point);
    page = removePerspective(page, maxSlope, swapAxes);
  }
  return page;
}
