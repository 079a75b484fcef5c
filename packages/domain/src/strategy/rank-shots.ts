import { sortBy } from 'es-toolkit/array/sortBy';

import { getItemAt } from '../primitives/index.ts';
import type { Club } from './bag.ts';
import type { HolePosition } from './centerline.ts';
import { evaluateShot, isAimedAtGreen, type Shot, type ShotModel, type ShotValue } from './evaluate-shot.ts';
import { AIM_LINES, type AimLine } from './game-plan.ts';
import { TABLE_STEP_YARDS } from './golfer-skill.ts';
import { GREEN_RADIUS_YARDS } from './hole-terrain.ts';
import { createShotErrors, type ShotError } from './shot-errors.ts';

/** Shares of the half-width of the fairway or green. */
const AIM_SHARES: Record<AimLine, number> = {
  leftEdge: -0.9,
  leftHalf: -0.45,
  center: 0,
  rightHalf: 0.45,
  rightEdge: 0.9,
};
/** The widest aim on a green stays a few paces inside its edge. */
const GREEN_AIM_YARDS = GREEN_RADIUS_YARDS - 4;
/** An aim away from the center has to gain more than the integration error. */
const AIM_TOLERANCE_STROKES = 0.01;
/** A lay-up covers this share of the distance to the hazard. */
const LAY_UP_SHARE = 0.86;
const MIN_LAY_UP_YARDS = 25;

export interface ShotOption extends ShotValue {
  shot: Shot;
  aim: AimLine;
}

interface SearchSettings {
  /** How many of the longest clubs that stay short of the back of the green are tried. */
  fullSwingCount: number;
  aimLines: readonly AimLine[];
  errors: ShotError[];
}

export const TEE_SEARCH: SearchSettings = {
  fullSwingCount: 6,
  aimLines: AIM_LINES,
  errors: createShotErrors(466),
};
export const FAIRWAY_SEARCH: SearchSettings = {
  fullSwingCount: 5,
  aimLines: AIM_LINES,
  errors: createShotErrors(178),
};
const TABLE_SEARCH: SearchSettings = {
  fullSwingCount: 2,
  aimLines: ['leftHalf', 'center', 'rightHalf'],
  errors: createShotErrors(68),
};

/** Lists the full swings worth trying from `origin`, and partial swings to the flag and short of each carry. */
function listSwings({ clubs, terrain }: ShotModel, origin: HolePosition, fullSwingCount: number): Club[] {
  const usableClubs =
    origin.along === 0 || clubs.length === 1 ? clubs : clubs.filter(({ clubId }) => clubId !== 'driver');
  const pinYards = terrain.lengthYards - origin.along;
  const fullSwings = usableClubs
    .filter(({ distanceYards }) => distanceYards <= pinYards + GREEN_RADIUS_YARDS)
    .slice(0, fullSwingCount);
  const layUpDistances = terrain.zones
    .filter((zone) => zone.isCarry)
    .map((zone) => (zone.minAlong - origin.along) * LAY_UP_SHARE)
    .filter((distanceYards) => distanceYards >= MIN_LAY_UP_YARDS);
  const partialSwings = [pinYards, ...layUpDistances].flatMap((distanceYards) => {
    const club = usableClubs.findLast((candidate) => candidate.distanceYards >= distanceYards);
    return club ? [{ clubId: club.clubId, distanceYards }] : [];
  });
  return [...fullSwings, ...partialSwings];
}

/** Evaluates every club and aim line from `origin`, and returns them with the best first. */
export function rankShots(model: ShotModel, origin: HolePosition, search: SearchSettings): ShotOption[] {
  const options = listSwings(model, origin, search.fullSwingCount).flatMap(({ clubId, distanceYards }) => {
    const halfWidth = isAimedAtGreen(model.terrain, { clubId, distanceYards, origin })
      ? GREEN_AIM_YARDS
      : model.terrain.fairwayHalfWidth;
    return search.aimLines.map((aim): ShotOption => {
      const shot = { clubId, distanceYards, origin, aimOffset: AIM_SHARES[aim] * halfWidth };
      return { shot, aim, ...evaluateShot(model, shot, search.errors) };
    });
  });
  return sortBy(options, [
    ({ expectedStrokes, troubleStrokes, aim }) =>
      expectedStrokes + model.riskWeight * troubleStrokes + AIM_TOLERANCE_STROKES * Math.abs(AIM_SHARES[aim]),
  ]);
}

/** Completes `settings` by dynamic programming: each step back from the green is valued from the steps ahead of it. */
export function createShotModel(settings: Omit<ShotModel, 'fairwayStrokes'>): ShotModel {
  const { lengthYards } = settings.terrain;
  const fairwayStrokes = [...settings.skill.shortGameStrokes];
  const model = { ...settings, fairwayStrokes };
  while (fairwayStrokes.length * TABLE_STEP_YARDS < lengthYards) {
    const origin = { along: lengthYards - fairwayStrokes.length * TABLE_STEP_YARDS, offset: 0 };
    fairwayStrokes.push(getItemAt(rankShots(model, origin, TABLE_SEARCH), 0).expectedStrokes);
  }
  return model;
}
