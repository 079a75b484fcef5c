import { clamp } from 'es-toolkit/math/clamp';

import { toRadians } from '../primitives/index.ts';
import type { HoleLayout } from './hole-layout.ts';

/** Yards on the ground. The tee is the origin, `y` points down the first leg and `x` to its right. */
export interface Point {
  x: number;
  y: number;
}

/** Yards `along` the centerline from the tee, and `offset` to its right. */
export interface HolePosition {
  along: number;
  offset: number;
}

export interface Centerline {
  toPoint(position: HolePosition): Point;
  toPosition(point: Point): HolePosition;
}

export const MIN_DOGLEG_HOLE_YARDS = 240;
const BEND_RADIANS = toRadians(30);
const BEND_SINE = Math.sin(BEND_RADIANS);
const BEND_COSINE = Math.cos(BEND_RADIANS);
const BEND_LENGTH_YARDS = 160;
const BEND_RADIUS_YARDS = BEND_LENGTH_YARDS / BEND_RADIANS;
const CORNER_SHARE = 0.6;
const MAX_CORNER_YARDS = 270;

const STRAIGHT_CENTERLINE: Centerline = {
  toPoint: ({ along, offset }) => ({ x: offset, y: along }),
  toPosition: ({ x, y }) => ({ along: y, offset: x }),
};

/** Creates the line of play of a hole. A dogleg is two straight legs joined by a circular arc. */
export function createCenterline(lengthYards: number, dogleg: HoleLayout['dogleg']): Centerline {
  if (dogleg === 'straight' || lengthYards < MIN_DOGLEG_HOLE_YARDS) return STRAIGHT_CENTERLINE;
  const sign = dogleg === 'right' ? 1 : -1;
  const bendStart = Math.min(lengthYards * CORNER_SHARE, MAX_CORNER_YARDS) - BEND_LENGTH_YARDS / 2;
  return {
    toPoint({ along, offset }) {
      const angle = clamp((along - bendStart) / BEND_RADIUS_YARDS, 0, BEND_RADIANS);
      const tangentYards = along - bendStart - angle * BEND_RADIUS_YARDS;
      const radius = BEND_RADIUS_YARDS - sign * offset;
      return {
        x: sign * (BEND_RADIUS_YARDS - radius * Math.cos(angle) + tangentYards * Math.sin(angle)),
        y: bendStart + radius * Math.sin(angle) + tangentYards * Math.cos(angle),
      };
    },
    toPosition({ x, y }) {
      if (y <= bendStart) return { along: y, offset: x };
      const radialX = BEND_RADIUS_YARDS - sign * x;
      const radialY = y - bendStart;
      const secondLegYards = radialY * BEND_COSINE - radialX * BEND_SINE;
      if (secondLegYards >= 0) {
        return {
          along: bendStart + BEND_LENGTH_YARDS + secondLegYards,
          offset: sign * (BEND_RADIUS_YARDS - radialX * BEND_COSINE - radialY * BEND_SINE),
        };
      }
      return {
        along: bendStart + Math.atan2(radialY, radialX) * BEND_RADIUS_YARDS,
        offset: sign * (BEND_RADIUS_YARDS - Math.sqrt(radialX * radialX + radialY * radialY)),
      };
    },
  };
}
