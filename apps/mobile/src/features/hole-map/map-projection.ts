import type { HolePosition, HoleTerrain, Point } from '@golf/domain/strategy';
import { clamp } from 'es-toolkit/math/clamp';

/** The ground this close to the flag is drawn at the lateral scale in both directions, so the green stays round. */
const GREEN_AREA_YARDS = 27;
const BEHIND_TEE_YARDS = 8;
/** The least ground shown across and down the frame, at the lateral scale. */
const MIN_VISIBLE_YARDS = { across: 130, down: 112 };
const VISIBLE_YARDS_PER_HOLE_YARD = 0.15;
/** Keeps the shot line from merging with the flagstick. */
const LEAN_RADIANS = 0.15;
/** Cross sections turn less than the centerline, or the exaggerated width would fold inside a dogleg. */
const CROSS_SECTION_TILT_SHARE = 0.3;

export interface MapFrame {
  width: number;
  height: number;
  /** Space that controls cover. The ground is drawn there, but the hole stays clear of it. */
  insetTop: number;
  insetBottom: number;
}

export interface MapProjection {
  toScreen(position: HolePosition): Point;
  /** Points per yard across the hole. */
  lateralScale: number;
  /** Points per yard along the hole, short of the green. */
  lengthScale: number;
}

/**
 * Fits `terrain` into `frame` with the tee at the bottom. As in a yardage book, width is exaggerated.
 * A dogleg leans the way it turns, and a straight hole leans right when `leanSign` is 1.
 */
export function createMapProjection(terrain: HoleTerrain, frame: MapFrame, leanSign: 1 | -1): MapProjection {
  const { lengthYards } = terrain;
  const usableHeight = frame.height - frame.insetTop - frame.insetBottom;
  const lateralScale = Math.min(
    frame.width / MIN_VISIBLE_YARDS.across,
    usableHeight / (MIN_VISIBLE_YARDS.down + lengthYards * VISIBLE_YARDS_PER_HOLE_YARD),
  );
  const greenAreaStart = Math.max(lengthYards - GREEN_AREA_YARDS, lengthYards / 2);
  const magnifiedYards = lengthYards - greenAreaStart + GREEN_AREA_YARDS + BEHIND_TEE_YARDS;
  const lengthScale = (usableHeight - magnifiedYards * lateralScale) / greenAreaStart;
  const magnification = lateralScale / lengthScale;

  function toCenterPoint(along: number): Point {
    const plainYards = clamp(along, 0, greenAreaStart);
    return terrain.toPoint({ along: plainYards + (along - plainYards) * magnification, offset: 0 });
  }

  const flag = toCenterPoint(lengthYards);
  const rotation = Math.atan2(flag.x, flag.y) - (Math.sign(flag.x) || leanSign) * LEAN_RADIANS;

  /** Returns the centerline in points from the tee, with `y` up. */
  function toRotatedPoint(along: number): Point {
    const { x, y } = toCenterPoint(along);
    return {
      x: (x * Math.cos(rotation) - y * Math.sin(rotation)) * lengthScale,
      y: (x * Math.sin(rotation) + y * Math.cos(rotation)) * lengthScale,
    };
  }

  const sampleXs = [0, lengthYards / 2, lengthYards].map((along) => toRotatedPoint(along).x);
  const teeX = (frame.width - Math.min(...sampleXs) - Math.max(...sampleXs)) / 2;
  const teeY = frame.height - frame.insetBottom - BEHIND_TEE_YARDS * lateralScale;
  return {
    lateralScale,
    lengthScale,
    toScreen({ along, offset }) {
      const center = toRotatedPoint(along);
      const ahead = toRotatedPoint(along + 1);
      const tilt = Math.atan2(ahead.x - center.x, ahead.y - center.y) * CROSS_SECTION_TILT_SHARE;
      return {
        x: teeX + center.x + offset * lateralScale * Math.cos(tilt),
        y: teeY - center.y + offset * lateralScale * Math.sin(tilt),
      };
    },
  };
}
