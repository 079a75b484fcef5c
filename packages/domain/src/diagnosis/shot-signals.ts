import { formatCount } from '../primitives/index.ts';
import type { Handedness } from '../profile/index.ts';
import type { PlayerHole } from '../rounds/index.ts';
import {
  computeStatValue,
  countFairwayResults,
  describeBaseline,
  findDominantMissSide,
  roundStrokesLost,
  scaleToFullRound,
  SHOT_CATEGORIES,
  STATS,
  type Baseline,
  type RoundStats,
  type ShotCategory,
  type StatKey,
  type StrokesLost,
} from '../stats/index.ts';
import { computeSampleWeight, type Signal } from './signal.ts';

const MIN_REPORTED_LOSS = 0.3;
const MIN_BUNKER_COUNT = 4;

const SUBJECTS: Record<ShotCategory, string> = {
  teeShots: 'Driving',
  approach: 'Approach play',
  shortGame: 'Chipping',
  putting: 'Putting',
};

interface ShotSample {
  holes: readonly PlayerHole[];
  stats: RoundStats;
  baseline: Baseline;
  handedness: Handedness;
}

type Finding = Pick<Signal, 'text' | 'faultCodes'>;

function isWorseThanBaseline(statKey: StatKey, { stats, baseline }: ShotSample): boolean {
  const value = computeStatValue(statKey, stats[statKey]) ?? baseline[statKey];
  return STATS[statKey].unit === 'percent' ? value < baseline[statKey] : value > baseline[statKey];
}

/** Returns the count that the baseline golfer would reach on the holes where `statKey` was tracked. */
function computeExpectedCount(statKey: StatKey, { stats, baseline }: ShotSample): number {
  return Math.round(
    (stats[statKey].holeCount * baseline[statKey]) / (STATS[statKey].unit === 'percent' ? 100 : 18),
  );
}

function describeTeeShots({ holes, stats, handedness }: ShotSample): Finding {
  const { count, holeCount } = stats.fairways;
  if (holeCount === 0)
    return { text: 'Mark your fairways as you play to see where your drives go.', faultCodes: [] };
  const dominantSide = findDominantMissSide(countFairwayResults(holes));
  const penalizedCounts = countFairwayResults(holes.filter(({ score }) => score.penalties));
  const penalizedCount = penalizedCounts.left + penalizedCounts.right;
  const penaltyClause =
    penalizedCount > 0 ? `, and ${formatCount(penalizedCount, 'miss', 'misses')} came with a penalty` : '';
  const text = `You hit ${count} of ${formatCount(holeCount, 'fairway')}${penaltyClause}.`;
  if (!dominantSide) return { text, faultCodes: [] };
  return {
    text: `${text} Most misses go ${dominantSide}.`,
    faultCodes: [dominantSide === handedness ? 'slice' : 'hook'],
  };
}

function describeApproach(sample: ShotSample): Finding {
  const { count, holeCount } = sample.stats.greens;
  return {
    text: `You hit ${count} of ${holeCount} greens in regulation, where a ${describeBaseline(sample.baseline)} hits ${computeExpectedCount('greens', sample)}.`,
    faultCodes: ['approachDistance'],
  };
}

function describeShortGame(sample: ShotSample): Finding {
  const { count, holeCount } = sample.stats.upAndDowns;
  if (holeCount === 0)
    return { text: 'You had no up-and-down chances, so your chipping went untested.', faultCodes: [] };
  const hasBunkerTrouble =
    sample.stats.sandSaves.holeCount >= MIN_BUNKER_COUNT && isWorseThanBaseline('sandSaves', sample);
  return {
    text: `You got up and down ${formatCount(count, 'time')} in ${holeCount}, where a ${describeBaseline(sample.baseline)} manages ${computeExpectedCount('upAndDowns', sample)}.`,
    faultCodes: hasBunkerTrouble ? ['chipDistance', 'bunkerPlay'] : ['chipDistance'],
  };
}

function describePutting(sample: ShotSample): Finding {
  const { putts, threePutts } = sample.stats;
  if (putts.holeCount === 0)
    return { text: 'Count your putts as you play to see what they cost.', faultCodes: [] };
  if (isWorseThanBaseline('threePutts', sample)) {
    return {
      text: `You three-putted ${threePutts.count} of ${threePutts.holeCount} greens, where a ${describeBaseline(sample.baseline)} three-putts ${computeExpectedCount('threePutts', sample)}.`,
      faultCodes: ['puttingPace'],
    };
  }
  // Total putts would mislead here: they fall whenever a green is missed.
  const onePuttCount = sample.holes.filter(({ score }) => score.putts === 1).length;
  return {
    text: `You one-putted ${onePuttCount} of ${putts.holeCount} greens and three-putted ${threePutts.count}.`,
    faultCodes: ['shortPutts'],
  };
}

const DESCRIBERS: Record<ShotCategory, (sample: ShotSample) => Finding> = {
  teeShots: describeTeeShots,
  approach: describeApproach,
  shortGame: describeShortGame,
  putting: describePutting,
};

/** Turns `strokesLost` into one signal per kind of shot, with the stat behind it in `sample`. */
export function getShotSignals(strokesLost: StrokesLost, sample: ShotSample): Signal[] {
  const lossesPerRound = roundStrokesLost(scaleToFullRound(strokesLost)).byCategory;
  return SHOT_CATEGORIES.map((category) => {
    const loss = lossesPerRound[category];
    const isWeakness = loss >= MIN_REPORTED_LOSS;
    const { text, faultCodes } = DESCRIBERS[category](sample);
    return {
      category,
      source: 'rounds',
      weight: loss * computeSampleWeight(strokesLost.holeCount),
      headline: `${SUBJECTS[category]} ${isWeakness ? `costs you ${loss.toFixed(1)} shots a round` : 'is holding up. Keep it sharp'}`,
      text,
      faultCodes: isWeakness ? faultCodes : [],
    };
  });
}
