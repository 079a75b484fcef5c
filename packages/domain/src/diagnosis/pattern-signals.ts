import { partition } from 'es-toolkit/array/partition';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount } from '../primitives/index.ts';
import type { FinishedRound, PlayerHole } from '../rounds/index.ts';
import { describeBaseline, type Baseline } from '../stats/index.ts';
import { computeSampleWeight, type Signal } from './signal.ts';

const CLOSING_HOLE_COUNT = 3;
const MIN_GROUP_HOLE_COUNT = 3;
/** A blow-up is this many strokes worse than the golfer's usual hole. */
const BLOW_UP_MARGIN = 2;
/** An assumed half stroke between the hardest and the easiest hole. */
const STROKES_PER_STROKE_INDEX = 0.03;
const MEAN_STROKE_INDEX = 9.5;
/** Only the part of a pattern beyond this many standard errors counts, since any card has streaks by chance. */
const STANDARD_ERROR_COUNT = 1.5;
/** A penalty is part swing and part choice of target. */
const PENALTY_DECISION_SHARE = 0.5;
const BLOW_UP_NAMES = new Map([
  [2, 'double bogey'],
  [3, 'triple bogey'],
]);

interface PatternHole {
  toPar: number;
  /** `toPar` less the difficulty that the stroke index implies. */
  adjustedToPar: number;
  penalties: number;
  isBlowUp: boolean;
  isAfterBlowUp: boolean;
  isClosing: boolean;
}

/** `strokeCount` is the cost over the whole sample, beyond what chance explains. */
type Pattern = Omit<Signal, 'source' | 'weight'> & { strokeCount: number };

function getPatternHoles(holes: readonly PlayerHole[], blowUpToPar: number): PatternHole[] {
  const getToPar = ({ par, score }: PlayerHole): number =>
    score.strokes === null ? blowUpToPar : score.strokes - par;
  return holes.map((hole, index) => {
    const previousHole = holes[index - 1];
    const toPar = getToPar(hole);
    const difficulty =
      (MEAN_STROKE_INDEX - (hole.strokeIndex ?? MEAN_STROKE_INDEX)) * STROKES_PER_STROKE_INDEX;
    return {
      toPar,
      adjustedToPar: toPar - difficulty,
      penalties: hole.score.penalties ?? 0,
      isBlowUp: toPar >= blowUpToPar,
      isAfterBlowUp: previousHole !== undefined && getToPar(previousHole) >= blowUpToPar,
      isClosing: index >= holes.length - CLOSING_HOLE_COUNT,
    };
  });
}

/** Compares the `holes` that `isInGroup` selects with the rest. `difference` is in strokes per hole. */
function compareGroup(
  holes: readonly PatternHole[],
  isInGroup: (hole: PatternHole) => boolean,
): { difference: number; strokeCount: number } {
  const [group, others] = partition(holes, isInGroup);
  if (Math.min(group.length, others.length) < MIN_GROUP_HOLE_COUNT) return { difference: 0, strokeCount: 0 };
  const computeMean = (subset: readonly PatternHole[]): number =>
    meanBy(subset, (hole) => hole.adjustedToPar);
  const overallMean = computeMean(holes);
  const variance = meanBy(holes, (hole) => (hole.adjustedToPar - overallMean) ** 2);
  const standardError = Math.sqrt(variance / group.length + variance / others.length);
  const difference = computeMean(group) - computeMean(others);
  return { difference, strokeCount: (difference - STANDARD_ERROR_COUNT * standardError) * group.length };
}

/** Returns how far `count` exceeds what a Poisson variable with mean `expectedCount` reaches by chance. */
function computeExcessCount(count: number, expectedCount: number): number {
  return count - expectedCount - STANDARD_ERROR_COUNT * Math.sqrt(expectedCount);
}

function computePoissonTail(mean: number, minimumValue: number): number {
  let tailProbability = 1;
  let probability = Math.exp(-mean);
  for (let value = 0; value < minimumValue; value += 1) {
    tailProbability -= probability;
    probability *= mean / (value + 1);
  }
  return Math.max(0, tailProbability);
}

function measureBounceBack(holes: readonly PatternHole[]): Pattern {
  const { difference, strokeCount } = compareGroup(holes, (hole) => hole.isAfterBlowUp);
  return {
    category: 'mentalGame',
    strokeCount,
    headline: 'One bad hole is turning into two',
    text: `The hole after a blow-up costs you ${difference.toFixed(1)} shots more than your others.`,
    faultCodes: ['frustration'],
  };
}

function measureClosingHoles(holes: readonly PatternHole[]): Pattern {
  const { difference, strokeCount } = compareGroup(holes, (hole) => hole.isClosing);
  return {
    category: 'mentalGame',
    strokeCount,
    headline: 'Rounds slip away on the closing holes',
    text: `Each of your last three holes costs ${difference.toFixed(1)} shots more than the earlier ones.`,
    faultCodes: ['lostFocus', 'nerves'],
  };
}

/** Independent mistakes make strokes over par roughly Poisson, so more blow-ups mean that mistakes compound. */
function measureBlowUps(holes: readonly PatternHole[], blowUpToPar: number): Pattern {
  const blowUpCount = holes.filter((hole) => hole.isBlowUp).length;
  const meanOverPar = meanBy(holes, (hole) => Math.max(0, hole.toPar));
  const expectedCount = holes.length * computePoissonTail(meanOverPar, blowUpToPar);
  const scoreName = BLOW_UP_NAMES.get(blowUpToPar) ?? `${blowUpToPar} over par`;
  return {
    category: 'courseManagement',
    strokeCount: computeExcessCount(blowUpCount, expectedCount) * BLOW_UP_MARGIN,
    headline: 'A few big numbers are spoiling your card',
    text: `${blowUpCount} of ${holes.length} holes were ${scoreName} or worse. For your scoring, ${Math.round(expectedCount)} would be usual.`,
    faultCodes: ['recoveryPlay'],
  };
}

function measurePenalties(holes: readonly PatternHole[], baseline: Baseline): Pattern {
  const penaltyCount = sumBy(holes, (hole) => hole.penalties);
  const expectedCount = (holes.length * baseline.penalties) / 18;
  return {
    category: 'courseManagement',
    strokeCount: computeExcessCount(penaltyCount, expectedCount) * PENALTY_DECISION_SHARE,
    headline: 'Safer targets would save you penalties',
    text: `You took ${formatCount(penaltyCount, 'penalty stroke')} in ${holes.length} holes. A ${describeBaseline(baseline)} takes ${Math.round(expectedCount)}.`,
    faultCodes: ['riskyTargets'],
  };
}

/** Returns the Mental Game and Course Management patterns in `rounds` that chance does not explain. */
export function getPatternSignals(rounds: readonly FinishedRound[], baseline: Baseline): Signal[] {
  const holedScores = rounds.flatMap(({ holes }) =>
    holes.flatMap(({ par, score }) => (score.strokes === null ? [] : score.strokes - par)),
  );
  if (holedScores.length === 0) return [];
  const blowUpToPar = Math.round(meanBy(holedScores, (toPar) => Math.max(0, toPar))) + BLOW_UP_MARGIN;
  const holes = rounds.flatMap((round) => getPatternHoles(round.holes, blowUpToPar));
  return [
    measureBounceBack(holes),
    measureClosingHoles(holes),
    measureBlowUps(holes, blowUpToPar),
    measurePenalties(holes, baseline),
  ]
    .filter((pattern) => pattern.strokeCount > 0)
    .map(({ strokeCount, ...pattern }) => ({
      ...pattern,
      source: 'rounds',
      weight: ((strokeCount * 18) / holes.length) * computeSampleWeight(holes.length),
    }));
}
