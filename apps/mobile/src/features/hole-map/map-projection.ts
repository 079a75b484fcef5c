import type { HolePosition, HoleTerrain, Point } from '@golf/domain/strategy';
import { clamp } from 'es-toolkit';

/** The ground this close to the flag is drawn at the lateral scale in both directions, so the green stays round. */
const GREEN_AREA_YARDS = 30;
const BEHIND_TEE_YARDS = 10;
/** The least ground shown across and down the frame, at the lateral scale. */
const MIN_VISIBLE_YARDS = { across: 130, down: 120 };
const VISIBLE_YARDS_PER_HOLE_YARD = 0.16;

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

/** Fits `terrain` into `frame` with the tee at the bottom. As in a yardage book, width is exaggerated. */
export function createMapProjection(terrain: HoleTerrain, frame: MapFrame): MapProjection {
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

  function toMagnifiedPoint({ along, offset }: HolePosition): Point {
    const plainYards = clamp(along, 0, greenAreaStart);
    return terrain.toPoint({
      along: plainYards + (along - plainYards) * magnification,
      offset: offset * magnification,
    });
  }

  // The drawing turns so that the flag is straight above the tee, and shifts to center a dogleg's bulge.
  const flag = toMagnifiedPoint({ along: lengthYards, offset: 0 });
  const flagAngle = Math.atan2(flag.x, flag.y);
  const sine = Math.sin(flagAngle);
  const cosine = Math.cos(flagAngle);
  const middle = toMagnifiedPoint({ along: lengthYards / 2, offset: 0 });
  const teeX = frame.width / 2 - ((middle.x * cosine - middle.y * sine) * lengthScale) / 2;
  const teeY = frame.height - frame.insetBottom - BEHIND_TEE_YARDS * lateralScale;
  return {
    lateralScale,
    lengthScale,
    toScreen(position) {
      const { x, y } = toMagnifiedPoint(position);
      return {
        x: teeX + (x * cosine - y * sine) * lengthScale,
        y: teeY - (x * sine + y * cosine) * lengthScale,
      };
    },
  };
}
