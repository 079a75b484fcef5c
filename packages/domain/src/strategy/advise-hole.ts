import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';
import { round } from 'es-toolkit/math/round';
import { sum } from 'es-toolkit/math/sum';

import type { WeatherHour } from '../climate/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { CLUBS, sortClubs, type Club } from './bag.ts';
import { createFlight, evaluateShot, isAimedAtGreen, type Shot, type ShotModel } from './evaluate-shot.ts';
import type { HoleAdvice, PlannedShot, RiskLevel, Threat } from './game-plan.ts';
import { CLUB_FLIGHTS, computeShotSpread, estimateGolferSkill } from './golfer-skill.ts';
import type { GreenSide, HazardKind } from './hole-layout.ts';
import { createHoleTerrain, type HazardZone, type HoleDescription } from './hole-terrain.ts';
import { adjustForWeather } from './hole-weather.ts';
import { createShotModel, listUsableClubs, rankShots, type ShotOption } from './rank-shots.ts';
import { createShotErrors } from './shot-errors.ts';

/** A safe plan counts each stroke lost to trouble 2.5 times, and a bold one 0.35 times. */
const RISK_WEIGHTS: Record<RiskLevel, number> = { safe: 1.5, balanced: 0, bold: -0.65 };
/** Between a recovery shot (0.5) and a penalty (1). */
const AVERAGE_OFFLINE_STROKES = 0.75;
const THREAT_WEIGHTS: Record<HazardKind, number> = { bunker: 0.3, trees: 0.5, water: 1, outOfBounds: 2 };
const MIN_THREAT_STROKES = 0.015;
const MISS_ERRORS = createShotErrors(68);
const MISS_DEVIATIONS = 1.2;
const MIN_MISS_DIFFERENCE_STROKES = 0.06;
/** A golfer cannot play from the very edge of the water, nor count on a perfect strike. */
const CARRY_MARGIN_YARDS = 20;
const MAX_SHOT_COUNT = 10;

export interface HoleRequest extends HoleDescription {
  clubs: readonly Club[];
  handicapIndex: number;
  /** See `ShotModel.missBias`. */
  missBias: number;
  /** How much undescribed ground punishes a wide miss, relative to an average hole. */
  severity: number;
  riskLevel: RiskLevel;
  weatherHour: WeatherHour | null;
}

function isImpossibleCarry(zone: HazardZone, clubs: Club[]): boolean {
  const { clubId, distanceYards } = clubs.find((club) => club.clubId !== 'driver') ?? getItemAt(clubs, 0);
  const fairwayCarryYards = distanceYards * CLUB_FLIGHTS[CLUBS[clubId].kind].carryShare;
  const teeCarryYards = getItemAt(clubs, 0).distanceYards * CLUB_FLIGHTS.driver.carryShare;
  return (
    zone.kind === 'water' &&
    zone.isCarry &&
    zone.maxAlong > teeCarryYards &&
    zone.maxAlong - zone.minAlong + CARRY_MARGIN_YARDS > fairwayCarryYards
  );
}

/** Returns the carry that `shot` deliberately stays short of, when a longer club would bring it into play. */
function findLayUpZone(
  { terrain, clubs }: ShotModel,
  { origin, distanceYards }: Shot,
): HazardZone | undefined {
  const longestClub = getItemAt(listUsableClubs(clubs, origin), 0);
  if (distanceYards >= longestClub.distanceYards) return undefined;
  const reachYards = origin.along + longestClub.distanceYards + CARRY_MARGIN_YARDS;
  return terrain.zones.find(
    (zone) => zone.isCarry && zone.minAlong > origin.along + distanceYards && zone.minAlong < reachYards,
  );
}

/** Compares equal misses around the centerline, so that the answer reflects the hazards and not the aim. */
function findMissSide(model: ShotModel, shot: Shot): GreenSide | null {
  const computeTrouble = (lateralShift: number, depthShift: number): number =>
    evaluateShot(
      { ...model, missBias: 0, offlineStrokes: 0 },
      { ...shot, aimOffset: 0 },
      MISS_ERRORS.map(({ lateral, depth }) => ({
        lateral: lateral / 2 + lateralShift * MISS_DEVIATIONS,
        depth: depth / 2 + depthShift * MISS_DEVIATIONS,
      })),
    ).troubleStrokes;
  const leftAdvantage = computeTrouble(1, 0) - computeTrouble(-1, 0);
  const shortAdvantage = computeTrouble(0, 1) - computeTrouble(0, -1);
  if (Math.max(Math.abs(leftAdvantage), Math.abs(shortAdvantage)) < MIN_MISS_DIFFERENCE_STROKES) return null;
  if (Math.abs(shortAdvantage) > Math.abs(leftAdvantage)) return shortAdvantage > 0 ? 'short' : 'long';
  return leftAdvantage > 0 ? 'left' : 'right';
}

/** Returns the hazard that the best of `options` lays up to, or else the one that costs most for a shot down the middle. */
function findThreat(model: ShotModel, options: ShotOption[]): Threat | null {
  const bestShot = getItemAt(options, 0).shot;
  const zoneCosts = options
    .filter(({ aim, shot }) => aim === 'center' && shot.distanceYards >= bestShot.distanceYards)
    .flatMap(({ zoneChances }) =>
      model.terrain.zones.map((zone, index) => ({
        zone,
        strokes: getItemAt(zoneChances, index) * THREAT_WEIGHTS[zone.kind],
      })),
    )
    .filter(({ strokes }) => strokes >= MIN_THREAT_STROKES);
  const zone = findLayUpZone(model, bestShot) ?? maxBy(zoneCosts, ({ strokes }) => strokes)?.zone;
  if (!zone) return null;
  const { kind, side, isGreenside, minAlong, maxAlong } = zone;
  return { kind, side, isGreenside, startYards: round(minAlong, 1), endYards: round(maxAlong, 1) };
}

/** Describes the best of `options`, which `rankShots` has ordered. */
function createPlannedShot(model: ShotModel, options: ShotOption[]): PlannedShot {
  const { shot, aim } = getItemAt(options, 0);
  const { along, offset } = model.terrain.toPosition(createFlight(model, shot)({ lateral: 0, depth: 0 }));
  const { lateralYards, depthYards } = computeShotSpread(model.skill, shot.clubId, shot.distanceYards);
  const fairwayTarget = findLayUpZone(model, shot) ? 'layUp' : 'fairway';
  const threat = findThreat(model, options);
  const missSide = findMissSide(model, shot);
  return {
    clubId: shot.clubId,
    distanceYards: round(shot.distanceYards, 1),
    aim,
    target: isAimedAtGreen(model.terrain, shot) ? 'green' : fairwayTarget,
    // A club chosen to stay short of a hazard can still reach it, so that side is never called safe.
    missSide: missSide === threat?.side ? null : missSide,
    threat,
    along: round(along, 1),
    offset: round(offset, 1),
    lateralYards: round(lateralYards, 1),
    depthYards: round(depthYards, 1),
  };
}

/** Follows the best of `teeOptions` with the best shot from each typical finish, until one is played to the green. */
function planShots(model: ShotModel, teeOptions: ShotOption[]): PlannedShot[] {
  let shot = createPlannedShot(model, teeOptions);
  const shots = [shot];
  while (shot.target !== 'green' && shots.length < MAX_SHOT_COUNT) {
    shot = createPlannedShot(model, rankShots(model, { along: shot.along, offset: shot.offset }));
    shots.push(shot);
  }
  return shots;
}

/** Chooses clubs and aim lines for one hole by expected strokes. The same `request` always gives the same advice. */
export function adviseHole(request: HoleRequest): HoleAdvice {
  const { weatherHour, layout } = request;
  const clubs = sortClubs(request.clubs).map(({ clubId, distanceYards }) => ({
    clubId,
    distanceYards: weatherHour
      ? adjustForWeather(distanceYards, weatherHour, layout.bearingDegrees)
      : distanceYards,
  }));
  const terrain = createHoleTerrain(request);
  const [impossibleCarries, zones] = partition(terrain.zones, (zone) => isImpossibleCarry(zone, clubs));
  const model = createShotModel({
    terrain: { ...terrain, zones },
    skill: estimateGolferSkill(request.handicapIndex),
    clubs,
    missBias: request.missBias,
    // Undescribed ground must never cost more than recorded water, or the aim would move toward the water.
    offlineStrokes: Math.min(1, AVERAGE_OFFLINE_STROKES * request.severity),
    riskWeight: RISK_WEIGHTS[request.riskLevel],
  });

  const teeOptions = rankShots(model, { along: 0, offset: 0 });
  const bestOption = getItemAt(teeOptions, 0);
  const nextOption = teeOptions.find(({ shot }) => shot.clubId !== bestOption.shot.clubId);
  return {
    shots: planShots(model, teeOptions),
    // Playing around the water, or taking a drop zone, costs about a stroke.
    expectedStrokes: bestOption.expectedStrokes + impossibleCarries.length,
    hazardChance: round(sum(bestOption.zoneChances), 2),
    alternative: nextOption
      ? {
          clubId: nextOption.shot.clubId,
          aim: nextOption.aim,
          extraStrokes: round(nextOption.expectedStrokes - bestOption.expectedStrokes, 2),
          hazardChance: round(sum(nextOption.zoneChances), 2),
        }
      : null,
    hasImpossibleCarry: impossibleCarries.length > 0,
  };
}
