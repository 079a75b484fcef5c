import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { getItemAt, toRadians } from '../primitives/index.ts';
import { CLUBS, type ClubId, type ClubKind } from './bag.ts';
import { GREEN_RADIUS_YARDS } from './hole-terrain.ts';

/** `[input, output]` pairs in ascending order of input. */
type Curve = readonly (readonly [number, number])[];

/** By handicap. Broadie (2008) gives 5.4, 6.4 and 8.1 degrees for three bands of amateur scores. */
const DRIVER_DIRECTION_DEGREES: Curve = [
  [-6, 4],
  [0, 4.9],
  [5, 5.4],
  [17, 6.4],
  [34, 8.1],
  [54, 10],
];
/** By handicap, as a share of the shot's length. Fitted to published greens hit from 100 yards. */
const DISTANCE_ERROR_SHARES: Curve = [
  [-6, 0.035],
  [0, 0.055],
  [20, 0.11],
  [54, 0.21],
];
/** By handicap, from inside 25 yards and from 25 to 50 yards (Shot Scope, extrapolated outside 0 to 25). */
const CHIP_SAVE_RATES: Curve = [
  [-6, 0.7],
  [0, 0.63],
  [10, 0.47],
  [25, 0.35],
  [54, 0.15],
];
const PITCH_SAVE_RATES: Curve = [
  [-6, 0.42],
  [0, 0.32],
  [10, 0.2],
  [25, 0.09],
  [54, 0.03],
];
/** By feet (Broadie 2011, PGA Tour). */
const TOUR_PUTTS: Curve = [
  [2, 1.01],
  [6, 1.34],
  [10, 1.61],
  [15, 1.78],
  [20, 1.87],
  [30, 1.98],
  [50, 2.14],
];

const CHIP_YARDS = 15;
const PITCH_YARDS = 40;
/** The spacing of every table of expected strokes by distance. */
export const TABLE_STEP_YARDS = 10;
/** Below this length a swing is partial, and its errors shrink more slowly than the shot does. */
export const FULL_SWING_YARDS = 100;
const PARTIAL_SWING_ERROR_SHARE = 0.35;

/** Direction error relative to the driver's, and the share of the total distance that the ball flies. */
export const CLUB_FLIGHTS: Record<ClubKind, { directionFactor: number; carryShare: number }> = {
  driver: { directionFactor: 1, carryShare: 0.91 },
  wood: { directionFactor: 0.95, carryShare: 0.92 },
  hybrid: { directionFactor: 0.93, carryShare: 0.94 },
  iron: { directionFactor: 0.9, carryShare: 0.96 },
  wedge: { directionFactor: 0.9, carryShare: 0.98 },
};

export interface GolferSkill {
  driverDirectionRadians: number;
  distanceErrorShare: number;
  /** What tops, duffs and whiffs add to the average full swing. */
  wastedStrokes: number;
  /** Expected putts at each whole yard from the hole. */
  puttsByYard: number[];
  /** Expected strokes from off the green at each table step, up to the length of a pitch. */
  shortGameStrokes: number[];
}

/** Standard deviations in yards. */
export interface ShotSpread {
  lateralYards: number;
  depthYards: number;
}

/** Interpolates `curve` linearly at `input`, and holds its end values outside its range. */
function evaluateCurve(curve: Curve, input: number): number {
  const lowerIndex = clamp(
    curve.findLastIndex(([curveInput]) => curveInput <= input),
    0,
    curve.length - 2,
  );
  const [lowerInput, lowerOutput] = getItemAt(curve, lowerIndex);
  const [upperInput, upperOutput] = getItemAt(curve, lowerIndex + 1);
  return (
    lowerOutput + (upperOutput - lowerOutput) * clamp((input - lowerInput) / (upperInput - lowerInput), 0, 1)
  );
}

/** Returns the dispersion, short game and putting that are typical of `handicapIndex`. */
export function estimateGolferSkill(handicapIndex: number): GolferSkill {
  // These three lines are fitted to Shot Scope's average scores by par.
  const wastedStrokes = 0.07 + 0.01 * handicapIndex;
  const missedPuttFactor = 1.04 + 0.008 * handicapIndex;
  const strokesPerFailedSave = 1.06 + 0.013 * handicapIndex;
  const computeSaveStrokes = (saveRates: Curve): number =>
    2 + (1 - evaluateCurve(saveRates, handicapIndex)) * strokesPerFailedSave;
  const shortGameCurve: Curve = [
    [CHIP_YARDS, computeSaveStrokes(CHIP_SAVE_RATES)],
    [PITCH_YARDS, computeSaveStrokes(PITCH_SAVE_RATES)],
  ];
  return {
    driverDirectionRadians: toRadians(evaluateCurve(DRIVER_DIRECTION_DEGREES, handicapIndex)),
    distanceErrorShare: evaluateCurve(DISTANCE_ERROR_SHARES, handicapIndex),
    wastedStrokes,
    puttsByYard: range(GREEN_RADIUS_YARDS + 1).map(
      (yards) => 1 + (evaluateCurve(TOUR_PUTTS, yards * 3) - 1) * missedPuttFactor,
    ),
    shortGameStrokes: range(0, PITCH_YARDS + 1, TABLE_STEP_YARDS).map((yards) =>
      evaluateCurve(shortGameCurve, yards),
    ),
  };
}

export function computeShotSpread(skill: GolferSkill, clubId: ClubId, distanceYards: number): ShotSpread {
  const errorLength =
    distanceYards + PARTIAL_SWING_ERROR_SHARE * Math.max(0, FULL_SWING_YARDS - distanceYards);
  const { directionFactor } = CLUB_FLIGHTS[CLUBS[clubId].kind];
  return {
    lateralYards: errorLength * Math.tan(skill.driverDirectionRadians * directionFactor),
    depthYards: errorLength * skill.distanceErrorShare,
  };
}
