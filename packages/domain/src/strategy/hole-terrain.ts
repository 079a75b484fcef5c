import { sortBy } from 'es-toolkit/array/sortBy';

import { createCenterline, type Centerline } from './centerline.ts';
import { GREEN_SIDES, type GreenSide, type Hazard, type HazardKind, type HoleLayout } from './hole-layout.ts';

export const GREEN_RADIUS_YARDS = 14;
const FAIRWAY_HALF_WIDTHS: Record<HoleLayout['width'], number> = { narrow: 12, average: 16, wide: 21 };
const APRON_YARDS = 35;
const MAX_FAIRWAY_START_YARDS = 70;

/**
 * A layout records no sizes, so each kind has typical ones, in yards: its `gap` from the fairway or green,
 * its `depth` away from that edge, and how far it reaches to either side of the green's middle.
 */
const HAZARD_SIZES: Record<HazardKind, { gap: number; depth: number; greenHalfSpan: number }> = {
  bunker: { gap: 2, depth: 12, greenHalfSpan: 13 },
  water: { gap: 6, depth: 50, greenHalfSpan: 32 },
  trees: { gap: 9, depth: 60, greenHalfSpan: 32 },
  outOfBounds: { gap: 16, depth: 300, greenHalfSpan: 45 },
};

const ZONE_PRECEDENCE: HazardKind[] = ['bunker', 'outOfBounds', 'water', 'trees'];

/** A hazard as a rectangle in `HolePosition` coordinates. */
export interface HazardZone {
  kind: HazardKind;
  side: Hazard['side'] | GreenSide;
  isGreenside: boolean;
  /** True when the zone lies on the line of play, so that a ball must fly over it. */
  isCarry: boolean;
  minAlong: number;
  maxAlong: number;
  minOffset: number;
  maxOffset: number;
}

export interface HoleDescription {
  par: number;
  lengthYards: number;
  layout: HoleLayout;
}

/** The ground of one hole. The shot model and the drawing both read it. */
export interface HoleTerrain extends Centerline {
  lengthYards: number;
  fairwayStartYards: number;
  fairwayHalfWidth: number;
  /** Where zones overlap, the first one applies. */
  zones: HazardZone[];
}

/** Returns the interval that a hazard of `kind` covers beyond `edge`, in the direction of `sign`. */
function getOutwardInterval(kind: HazardKind, edge: number, sign: number): [number, number] {
  const { gap, depth } = HAZARD_SIZES[kind];
  return sign > 0 ? [edge + gap, edge + gap + depth] : [-edge - gap - depth, -edge - gap];
}

function createFairwayZone(hazard: Hazard, lengthYards: number, halfWidth: number): HazardZone {
  const { kind, side, startToGreenYards, endToGreenYards } = hazard;
  const [minOffset, maxOffset] = getOutwardInterval(kind, halfWidth, side === 'left' ? -1 : 1);
  const zone = { kind, side, isGreenside: false, minAlong: Math.max(0, lengthYards - startToGreenYards) };
  if (side === 'across') {
    const maxAlong = lengthYards - Math.max(endToGreenYards, GREEN_RADIUS_YARDS + HAZARD_SIZES[kind].gap);
    return { ...zone, isCarry: true, maxAlong, minOffset: -maxOffset, maxOffset };
  }
  return { ...zone, isCarry: false, maxAlong: lengthYards - endToGreenYards, minOffset, maxOffset };
}

function createGreensideZone(kind: HazardKind, side: GreenSide, lengthYards: number): HazardZone {
  const { greenHalfSpan } = HAZARD_SIZES[kind];
  const outward = getOutwardInterval(kind, GREEN_RADIUS_YARDS, side === 'left' || side === 'short' ? -1 : 1);
  const span = [-greenHalfSpan, greenHalfSpan] as const;
  const [alongs, offsets] = side === 'left' || side === 'right' ? [span, outward] : [outward, span];
  return {
    kind,
    side,
    isGreenside: true,
    minAlong: Math.max(0, lengthYards + alongs[0]),
    isCarry: side === 'short',
    maxAlong: lengthYards + alongs[1],
    minOffset: offsets[0],
    maxOffset: offsets[1],
  };
}

export function createHoleTerrain({ par, lengthYards, layout }: HoleDescription): HoleTerrain {
  const fairwayHalfWidth = par === 3 ? GREEN_RADIUS_YARDS : FAIRWAY_HALF_WIDTHS[layout.width];
  const zones = [
    ...layout.hazards.map((hazard) => createFairwayZone(hazard, lengthYards, fairwayHalfWidth)),
    ...GREEN_SIDES.flatMap((side) => {
      const kind = layout.greenHazards[side];
      return kind ? [createGreensideZone(kind, side, lengthYards)] : [];
    }),
  ];
  // A hazard recorded from the back tees can lie behind the forward ones.
  const zonesInPlay = zones.filter((zone) => zone.maxAlong > zone.minAlong);
  return {
    ...createCenterline(lengthYards, layout.dogleg),
    lengthYards,
    fairwayStartYards:
      par === 3 ? lengthYards - APRON_YARDS : Math.min(MAX_FAIRWAY_START_YARDS, lengthYards / 4),
    fairwayHalfWidth,
    zones: sortBy(zonesInPlay, [(zone) => ZONE_PRECEDENCE.indexOf(zone.kind)]),
  };
}
