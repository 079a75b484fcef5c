import { getItemAt } from '@golf/domain/primitives';
import type { HazardZone, HolePosition, Point } from '@golf/domain/strategy';
import { range } from 'es-toolkit/math/range';

import type { MapProjection } from './map-projection.ts';

const BLOB_POINT_COUNT = 28;
const BAND_SEGMENT_COUNT = 30;

export type Bounds = Pick<HazardZone, 'minAlong' | 'maxAlong' | 'minOffset' | 'maxOffset'>;

export interface Disc extends Point {
  radius: number;
}

/** Returns a repeatable value from 0 to 1 for `seed`, so that a hole looks the same on every visit. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function buildLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Builds a closed curve that uses `points` as its control points. */
export function buildSmoothPath(points: Point[]): string {
  const midpoints = points.map((point, index) =>
    getMidpoint(point, getItemAt(points, (index + 1) % points.length)),
  );
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${formatPoint(getItemAt(midpoints, index))}`,
  );
  return `M${formatPoint(getItemAt(midpoints, points.length - 1))}${curves.join('')}Z`;
}

/** Draws many `discs` as one path, which is far cheaper than one element each. */
export function buildDiscsPath(discs: Disc[]): string {
  return discs
    .map(({ x, y, radius }) => {
      const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0`;
      const diameter = 2 * Number(radius.toFixed(1));
      return `M${formatPoint({ x: x - radius, y })}${arc} ${diameter} 0${arc} ${-diameter} 0`;
    })
    .join('');
}

/** Returns the position at `alongShare` and `offsetShare` of `bounds`, each from 0 to 1. */
export function getPositionWithin(bounds: Bounds, alongShare: number, offsetShare: number): HolePosition {
  return {
    along: interpolateValue(bounds.minAlong, bounds.maxAlong, alongShare),
    offset: interpolateValue(bounds.minOffset, bounds.maxOffset, offsetShare),
  };
}

/** A `roundness` of 1 is an ellipse, and less fills the corners. `lobeDepth` is a share of the shape's size. */
const BLOB_STYLES = {
  green: { roundness: 1, lobeDepth: 0.012 },
  pond: { roundness: 0.85, lobeDepth: 0.03 },
  bunker: { roundness: 0.85, lobeDepth: 0.045 },
};

/** Builds an irregular rounded shape that roughly fills `bounds`. */
export function buildBlobPath(
  projection: MapProjection,
  bounds: Bounds,
  seed: number,
  style: keyof typeof BLOB_STYLES,
): string {
  const { roundness, lobeDepth } = BLOB_STYLES[style];
  const shapeAxis = (value: number): number => Math.sign(value) * Math.abs(value) ** roundness;
  const points = range(BLOB_POINT_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / BLOB_POINT_COUNT;
    const radius =
      0.5 + lobeDepth * (Math.sin(3 * angle + seed) - 0.7) + 0.025 * Math.sin(2 * angle + 2.3 * seed);
    return projection.toScreen(
      getPositionWithin(
        bounds,
        0.5 + radius * shapeAxis(Math.cos(angle)),
        0.5 + radius * shapeAxis(Math.sin(angle)),
      ),
    );
  });
  return buildSmoothPath(points);
}

interface Band {
  startAlong: number;
  endAlong: number;
  halfWidth: number;
  seed: number;
}

/** Builds a strip down the centerline, with gently waving edges and round ends. */
export function buildBandPath(
  projection: MapProjection,
  { startAlong, endAlong, halfWidth, seed }: Band,
): string {
  const halfLength = (endAlong - startAlong) / 2;
  const startCapYards = Math.min(
    halfLength,
    startAlong > 0 ? (halfWidth * projection.lateralScale) / projection.lengthScale : halfWidth,
  );
  const getEdge = (sign: number): Point[] =>
    range(BAND_SEGMENT_COUNT + 1).map((index) => {
      // Cosine spacing puts more points at the ends, where the outline turns.
      const along = startAlong + halfLength * (1 - Math.cos((Math.PI * index) / BAND_SEGMENT_COUNT));
      const capShare = Math.min(1, (along - startAlong) / startCapYards, (endAlong - along) / halfWidth);
      const wave = 1 + 0.07 * Math.sin(along / 33 + seed + sign) + 0.06 * Math.sin(along / 61 + seed * sign);
      return projection.toScreen({
        along,
        offset: sign * halfWidth * wave * Math.sqrt(Math.max(0, capShare * (2 - capShare))),
      });
    });
  return buildSmoothPath([...getEdge(-1), ...getEdge(1).reverse().slice(1, -1)]);
}
