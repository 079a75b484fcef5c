import { range } from 'es-toolkit/math/range';

import { getItemAt } from '../primitives/index.ts';
import { CLUBS, type Club } from './bag.ts';
import type { HolePosition, Point } from './centerline.ts';
import {
  CLUB_FLIGHTS,
  computeShotSpread,
  FULL_SWING_YARDS,
  TABLE_STEP_YARDS,
  type GolferSkill,
} from './golfer-skill.ts';
import type { HazardKind } from './hole-layout.ts';
import { GREEN_RADIUS_YARDS, type HazardZone, type HoleTerrain } from './hole-terrain.ts';
import type { ShotError } from './shot-errors.ts';

const ROUGH_STROKES = 0.1;
/** Strokes added to a ball in the rough. A ball out of bounds is also replayed. */
const HAZARD_STROKES: Record<HazardKind, number> = { bunker: 0.3, trees: 0.5, water: 1, outOfBounds: 1 };
/** Undescribed ground is plain rough near the fairway, then grows to its full cost over the ramp. */
const PLAIN_ROUGH_YARDS = 10;
const OFFLINE_RAMP_YARDS = 35;
/** A ball crosses the edge of water beside the hole some way before it lands. */
const LATERAL_DROP_YARDS = 15;
const MIN_DISTANCE_SHARE = 0.1;
/** Keeps the expectation finite for a shot that would almost always be replayed. */
const MAX_REPLAY_CHANCE = 0.9;

/** One golfer on one hole in one hour's weather. */
export interface ShotModel {
  terrain: HoleTerrain;
  skill: GolferSkill;
  /** Longest first, with distances adjusted for the weather. */
  clubs: Club[];
  /** The mean direction error from the tee, in standard deviations. Positive is right. */
  missBias: number;
  /** The average cost of a ball far offline, where the layout records nothing. */
  offlineStrokes: number;
  /** The extra weight of `troubleStrokes` when options are ranked. */
  riskWeight: number;
  /** Expected strokes from the fairway at each table step from the green. */
  fairwayStrokes: number[];
  /** The result of `indexZonesByStep`. */
  zonesByStep: HazardZone[][];
}

/** A swing of `clubId` that travels `distanceYards` from `origin`, aimed `aimOffset` yards right of the centerline. */
export interface Shot extends Club {
  origin: HolePosition;
  aimOffset: number;
}

export interface ShotValue {
  /** Strokes to hole out, this shot included. */
  expectedStrokes: number;
  /** The part of `expectedStrokes` that this shot loses to hazards and wide misses. */
  troubleStrokes: number;
  /** The chance of finishing in each of the terrain's zones. */
  zoneChances: number[];
}

/** Interpolates `table` at the fractional `index`, and holds its last value beyond the end. */
function interpolateTable(table: number[], index: number): number {
  const lowerIndex = Math.floor(index);
  const lowerValue = table[lowerIndex];
  const upperValue = table[lowerIndex + 1];
  if (lowerValue === undefined || upperValue === undefined) return getItemAt(table, table.length - 1);
  return lowerValue + (upperValue - lowerValue) * (index - lowerIndex);
}

function computeRollYards({ clubId, distanceYards }: Club): number {
  return distanceYards * (1 - CLUB_FLIGHTS[CLUBS[clubId].kind].carryShare);
}

/** Lists, for each table step from the tee, the `zones` that can catch a shot of `clubs` which would stop there. */
export function indexZonesByStep(zones: HazardZone[], clubs: Club[]): HazardZone[][] {
  const maxRollYards = Math.max(...clubs.map(computeRollYards));
  const getZoneEnd = (zone: HazardZone): number => zone.maxAlong + (zone.isCarry ? maxRollYards : 0);
  return range(0, Math.max(0, ...zones.map(getZoneEnd)) + 1, TABLE_STEP_YARDS).map((stepStart) =>
    zones.filter((zone) => zone.minAlong < stepStart + TABLE_STEP_YARDS && getZoneEnd(zone) >= stepStart),
  );
}

/** Returns the first of `zones` that holds a ball which rolled `rollYards` to its position. */
function findZone(
  zones: HazardZone[],
  { along, offset }: HolePosition,
  rollYards: number,
): HazardZone | null {
  for (const zone of zones) {
    if (offset < zone.minOffset || offset > zone.maxOffset || along < zone.minAlong) continue;
    if (along - (zone.isCarry ? rollYards : 0) <= zone.maxAlong) return zone;
  }
  return null;
}

export function isAimedAtGreen(
  { lengthYards }: HoleTerrain,
  { origin, distanceYards }: Omit<Shot, 'aimOffset'>,
): boolean {
  return origin.along + distanceYards >= lengthYards - GREEN_RADIUS_YARDS;
}

/** Returns a function from an error of `shot` to the point where the ball stops. */
export function createFlight(model: ShotModel, shot: Shot): (error: ShotError) => Point {
  const { terrain, skill, missBias } = model;
  const { origin, clubId, distanceYards, aimOffset } = shot;
  const start = terrain.toPoint(origin);
  const target = terrain.toPoint({ along: origin.along + distanceYards, offset: aimOffset });
  const targetDistance = Math.hypot(target.x - start.x, target.y - start.y);
  const directionX = (target.x - start.x) / targetDistance;
  const directionY = (target.y - start.y) / targetDistance;
  const { lateralYards, depthYards } = computeShotSpread(skill, clubId, distanceYards);
  // The miss pattern is measured on drives, and is weaker evidence about other shots.
  const bias = origin.along === 0 && !isAimedAtGreen(terrain, shot) ? missBias : missBias / 2;
  const minForwardYards = distanceYards * MIN_DISTANCE_SHARE;
  const lateralShare = lateralYards / distanceYards;
  return ({ lateral, depth }) => {
    const forward = Math.max(minForwardYards, distanceYards + depth * depthYards);
    const sideways = (lateral + bias) * lateralShare * forward;
    return {
      x: start.x + forward * directionX + sideways * directionY,
      y: start.y + forward * directionY - sideways * directionX,
    };
  };
}

/** Integrates the strokes needed to hole out over the equally likely `errors` of `shot`. */
export function evaluateShot(model: ShotModel, shot: Shot, errors: readonly ShotError[]): ShotValue {
  const { terrain, skill, fairwayStrokes, offlineStrokes, zonesByStep } = model;
  const { zones, lengthYards, fairwayHalfWidth, fairwayStartYards } = terrain;
  const computeEndPoint = createFlight(model, shot);
  const rollYards = computeRollYards(shot);
  const zoneCounts = zones.map(() => 0);
  let remainingSum = 0;
  let troubleSum = 0;
  let replayCount = 0;

  for (const error of errors) {
    const position = terrain.toPosition(computeEndPoint(error));
    const { along, offset } = position;
    const shortYards = lengthYards - along;
    const pinYards = Math.sqrt(shortYards * shortYards + offset * offset);
    const nearbyZones = zonesByStep[Math.floor(along / TABLE_STEP_YARDS)];
    const zone = nearbyZones && findZone(nearbyZones, position, rollYards);
    if (zone) {
      const zoneIndex = zones.indexOf(zone);
      zoneCounts[zoneIndex] = getItemAt(zoneCounts, zoneIndex) + 1;
      troubleSum += HAZARD_STROKES[zone.kind];
    }

    if (zone?.kind === 'outOfBounds') {
      replayCount += 1;
    } else if (zone?.kind === 'water') {
      const dropYards = zone.isCarry ? lengthYards - zone.minAlong : pinYards + LATERAL_DROP_YARDS;
      if (zone.isCarry && zone.minAlong - shot.origin.along <= TABLE_STEP_YARDS) replayCount += 1;
      else remainingSum += interpolateTable(fairwayStrokes, dropYards / TABLE_STEP_YARDS) + ROUGH_STROKES;
    } else if (!zone && pinYards <= GREEN_RADIUS_YARDS) {
      remainingSum += interpolateTable(skill.puttsByYard, pinYards);
    } else {
      const missYards = Math.abs(offset) - fairwayHalfWidth;
      const isFairway = missYards <= 0 && along >= fairwayStartYards && along <= lengthYards;
      remainingSum +=
        interpolateTable(fairwayStrokes, pinYards / TABLE_STEP_YARDS) + (isFairway ? 0 : ROUGH_STROKES);
      if (missYards > PLAIN_ROUGH_YARDS)
        troubleSum += offlineStrokes * Math.min(1, (missYards - PLAIN_ROUGH_YARDS) / OFFLINE_RAMP_YARDS);
    }
  }

  const swingStrokes = 1 + skill.wastedStrokes * Math.min(1, shot.distanceYards / FULL_SWING_YARDS);
  // A replayed shot starts again, so E = swingStrokes + other outcomes + replayChance * E.
  const replayChance = Math.min(MAX_REPLAY_CHANCE, replayCount / errors.length);
  const expectedStrokes = (swingStrokes + (remainingSum + troubleSum) / errors.length) / (1 - replayChance);
  return {
    expectedStrokes,
    troubleStrokes: (troubleSum + replayCount) / errors.length,
    zoneChances: zoneCounts.map((count) => count / errors.length),
  };
}
