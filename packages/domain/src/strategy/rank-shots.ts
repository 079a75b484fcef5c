import { getItemAt } from '../primitives/index.ts';
import type { Club } from './bag.ts';
import type { HolePosition } from './centerline.ts';
import {
  evaluateShot,
  indexZonesByStep,
  isAimedAtGreen,
  type Shot,
  type ShotModel,
  type ShotValue,
} from './evaluate-shot.ts';
import type { AimLine } from './game-plan.ts';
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
const MAX_LAY_UP_COUNT = 2;

export interface ShotOption extends ShotValue {
  shot: Shot;
  aim: AimLine;
}

interface SearchSettings {
  /** How many of the longest clubs that stay short of the back of the green are tried. */
  fullSwingCount: number;
  /** How many swings, the best down the middle, are also tried on `sideAimLines`. */
  shortlistCount: number;
  sideAimLines: readonly AimLine[];
  errors: ShotError[];
}

const DRIVE_SEARCH: SearchSettings = {
  fullSwingCount: 6,
  shortlistCount: 3,
  sideAimLines: ['leftEdge', 'leftHalf', 'rightHalf', 'rightEdge'],
  errors: createShotErrors(178),
};
// Aim lines on a green are close together, so telling them apart takes more points than on a fairway.
const TEE_TO_GREEN_SEARCH: SearchSettings = {
  ...DRIVE_SEARCH,
  shortlistCount: 2,
  errors: createShotErrors(466),
};
const APPROACH_SEARCH: SearchSettings = { ...DRIVE_SEARCH, fullSwingCount: 4, shortlistCount: 2 };
const ADVANCE_SEARCH: SearchSettings = { ...APPROACH_SEARCH, errors: createShotErrors(68) };
const TABLE_SEARCH: SearchSettings = {
  fullSwingCount: 2,
  shortlistCount: 1,
  sideAimLines: ['leftHalf', 'rightHalf'],
  errors: createShotErrors(34),
};

/** Returns the clubs that can be played from `origin`, longest first. */
export function listUsableClubs(clubs: Club[], origin: HolePosition): Club[] {
  return origin.along === 0 || clubs.length === 1 ? clubs : clubs.filter(({ clubId }) => clubId !== 'driver');
}

function selectSearch({ clubs, terrain }: ShotModel, origin: HolePosition): SearchSettings {
  const canReachGreen = isAimedAtGreen(terrain, { ...getItemAt(listUsableClubs(clubs, origin), 0), origin });
  if (origin.along === 0) return canReachGreen ? TEE_TO_GREEN_SEARCH : DRIVE_SEARCH;
  return canReachGreen ? APPROACH_SEARCH : ADVANCE_SEARCH;
}

/** Lists the full swings worth trying from `origin`, and partial swings to the flag and short of the farthest carries. */
function listSwings({ clubs, terrain }: ShotModel, origin: HolePosition, fullSwingCount: number): Club[] {
  const usableClubs = listUsableClubs(clubs, origin);
  const pinYards = terrain.lengthYards - origin.along;
  const fullSwings = usableClubs
    .filter(({ distanceYards }) => distanceYards <= pinYards + GREEN_RADIUS_YARDS)
    .slice(0, fullSwingCount);
  const reachYards = getItemAt(usableClubs, 0).distanceYards;
  const layUpDistances = terrain.zones
    .filter((zone) => zone.isCarry)
    .map((zone) => (zone.minAlong - origin.along) * LAY_UP_SHARE)
    .filter((distanceYards) => distanceYards >= MIN_LAY_UP_YARDS && distanceYards <= reachYards)
    .sort((first, second) => second - first)
    .slice(0, MAX_LAY_UP_COUNT);
  const partialSwings = [pinYards, ...layUpDistances].flatMap((distanceYards) => {
    const club = usableClubs.findLast((candidate) => candidate.distanceYards >= distanceYards);
    return club ? [{ clubId: club.clubId, distanceYards }] : [];
  });
  return [...fullSwings, ...partialSwings];
}

/** Evaluates each swing from `origin` down the middle, and the best ones on the other aim lines. The best is first. */
export function rankShots(
  model: ShotModel,
  origin: HolePosition,
  search = selectSearch(model, origin),
): ShotOption[] {
  function evaluateOption({ clubId, distanceYards }: Club, aim: AimLine): ShotOption {
    const halfWidth = isAimedAtGreen(model.terrain, { clubId, distanceYards, origin })
      ? GREEN_AIM_YARDS
      : model.terrain.fairwayHalfWidth;
    const shot = { clubId, distanceYards, origin, aimOffset: AIM_SHARES[aim] * halfWidth };
    return { shot, aim, ...evaluateShot(model, shot, search.errors) };
  }

  const computeCost = ({ expectedStrokes, troubleStrokes, aim }: ShotOption): number =>
    expectedStrokes + model.riskWeight * troubleStrokes + AIM_TOLERANCE_STROKES * Math.abs(AIM_SHARES[aim]);
  const compareCosts = (first: ShotOption, second: ShotOption): number =>
    computeCost(first) - computeCost(second);

  const centerOptions = listSwings(model, origin, search.fullSwingCount)
    .map((swing) => evaluateOption(swing, 'center'))
    .sort(compareCosts);
  const sideOptions = centerOptions
    .slice(0, search.shortlistCount)
    .flatMap(({ shot }) => search.sideAimLines.map((aim) => evaluateOption(shot, aim)));
  return [...centerOptions, ...sideOptions].sort(compareCosts);
}

/**
 * Completes `settings` by dynamic programming: every second step back from the green is valued from the steps
 * ahead of it, and the step between is interpolated.
 */
export function createShotModel(settings: Omit<ShotModel, 'fairwayStrokes' | 'zonesByStep'>): ShotModel {
  const { lengthYards, zones } = settings.terrain;
  const fairwayStrokes = [...settings.skill.shortGameStrokes];
  const model = { ...settings, fairwayStrokes, zonesByStep: indexZonesByStep(zones, settings.clubs) };
  for (let step = fairwayStrokes.length + 1; step * TABLE_STEP_YARDS < lengthYards; step += 2) {
    const origin = { along: lengthYards - step * TABLE_STEP_YARDS, offset: 0 };
    const { expectedStrokes } = getItemAt(rankShots(model, origin, TABLE_SEARCH), 0);
    fairwayStrokes.push((getItemAt(fairwayStrokes, step - 2) + expectedStrokes) / 2, expectedStrokes);
  }
  return model;
}
