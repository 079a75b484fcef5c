import { range } from 'es-toolkit/math/range';

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
/** A bag records solid shots, so the median shot falls a little short. */
const MEDIAN_DEPTH = -0.25;
const LONG_ERROR_FACTOR = 0.6;
const SHORT_ERROR_FACTOR = 0.7;
const MISHIT_FACTOR = 0.45;

/** One equally likely outcome of a shot, in multiples of its `ShotSpread`. Positive is right, and long. */
export interface ShotError {
  lateral: number;
  depth: number;
}

/** Poor contact loses far more distance than pure contact gains, so the short tail is the heavy one. */
function skewDepth(normalDeviate: number): number {
  if (normalDeviate > 0) return MEDIAN_DEPTH + LONG_ERROR_FACTOR * normalDeviate;
  return MEDIAN_DEPTH + SHORT_ERROR_FACTOR * normalDeviate - MISHIT_FACTOR * normalDeviate ** 2;
}

/** The radius that encloses `probability` of a standard bivariate normal distribution. */
function getQuantileRadius(probability: number): number {
  return Math.sqrt(-2 * Math.log(1 - probability));
}

/**
 * Returns `pointCount` fixed quadrature points for the distribution of shot errors: a golden-angle spiral
 * through the quantiles of a bivariate normal. Each point has a mirror image, so neither side is favored.
 */
export function createShotErrors(pointCount: number): ShotError[] {
  const pairCount = pointCount / 2;
  return range(pairCount).flatMap((index) => {
    const radius = getQuantileRadius((index + 0.5) / pairCount);
    const angle = (((index + 0.5) * GOLDEN_ANGLE_RADIANS) % (2 * Math.PI)) / 2;
    const lateral = radius * Math.sin(angle);
    const depth = skewDepth(radius * Math.cos(angle));
    return [
      { lateral, depth },
      { lateral: -lateral, depth },
    ];
  });
}

/** Returns `pointCount` errors around the region that holds the central `probability` of all shots. */
export function createErrorContour(probability: number, pointCount: number): ShotError[] {
  const radius = getQuantileRadius(probability);
  return range(pointCount).map((index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return { lateral: radius * Math.sin(angle), depth: skewDepth(radius * Math.cos(angle)) };
  });
}
