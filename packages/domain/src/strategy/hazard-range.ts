import { clamp } from 'es-toolkit/math/clamp';

import type { Hazard, HazardKind } from './hole-layout.ts';

const MIN_HAZARD_YARDS = 10;
const TYPICAL_DRIVE_YARDS = 220;
/** Water and sand start around the landing area. Trees and boundaries start along the whole hole. */
const DEFAULT_HALF_LENGTHS: Record<HazardKind, number> = {
  water: 30,
  bunker: 20,
  trees: Infinity,
  outOfBounds: Infinity,
};

/** Returns where `hazard` starts and ends, in yards from the tee of a hole of `lengthYards`. */
export function getHazardRange(hazard: Hazard, lengthYards: number): { start: number; end: number } {
  return {
    start: Math.max(0, lengthYards - hazard.startToGreenYards),
    end: Math.max(0, lengthYards - hazard.endToGreenYards),
  };
}

/** Moves one `edge` of `hazard` to `teeYards`, and pushes the other edge along when they would meet. */
export function moveHazardEdge(
  hazard: Hazard,
  lengthYards: number,
  edge: 'start' | 'end',
  teeYards: number,
): Hazard {
  if (edge === 'start') {
    const startToGreenYards = clamp(lengthYards - teeYards, MIN_HAZARD_YARDS, lengthYards);
    return {
      ...hazard,
      startToGreenYards,
      endToGreenYards: Math.min(hazard.endToGreenYards, startToGreenYards - MIN_HAZARD_YARDS),
    };
  }
  const endToGreenYards = clamp(lengthYards - teeYards, 0, lengthYards - MIN_HAZARD_YARDS);
  return {
    ...hazard,
    endToGreenYards,
    startToGreenYards: Math.max(hazard.startToGreenYards, endToGreenYards + MIN_HAZARD_YARDS),
  };
}

/** Creates a hazard of `kind` for the golfer to adjust, on a side where `existingHazards` have none like it. */
export function createDefaultHazard(
  kind: HazardKind,
  lengthYards: number,
  existingHazards: readonly Hazard[],
): Hazard {
  const landingYards = Math.min(TYPICAL_DRIVE_YARDS, Math.round(lengthYards * 0.07) * 10);
  const isRightTaken = existingHazards.some((hazard) => hazard.kind === kind && hazard.side === 'right');
  return {
    kind,
    side: isRightTaken ? 'left' : 'right',
    startToGreenYards: Math.min(lengthYards, lengthYards - landingYards + DEFAULT_HALF_LENGTHS[kind]),
    endToGreenYards: Math.max(0, lengthYards - landingYards - DEFAULT_HALF_LENGTHS[kind]),
  };
}
