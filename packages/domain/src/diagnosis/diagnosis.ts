import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount, getItemAt } from '../primitives/index.ts';
import type { Profile } from '../profile/index.ts';
import { getFinishedRounds, type FinishedRound, type Round } from '../rounds/index.ts';
import { CATEGORIES, type Category, type FaultCode } from '../skills/index.ts';
import {
  computeRoundStats,
  computeStrokesLost,
  hasPersonalHoleScores,
  scaleToFullRound,
  type Baseline,
  type RoundStats,
  type StrokesLost,
} from '../stats/index.ts';
import { computeVitality, type Vitality } from '../vitality/index.ts';
import { getHandicapIndex, getVitalityHistory, selectBaseline, type GolferRecord } from './golfer-record.ts';
import { getHistorySignals } from './history-signals.ts';
import { getPatternSignals } from './pattern-signals.ts';
import { getLevelSignals, getVitalitySignals } from './profile-signals.ts';
import { getShotSignals } from './shot-signals.ts';
import type { Signal } from './signal.ts';

const SAMPLE_ROUND_COUNT = 10;
const RELIABLE_HOLE_COUNT = 54;

export interface Priority {
  category: Category;
  /** The most relevant first. */
  faultCodes: FaultCode[];
  /** Such as "Chipping costs you 3.1 shots a round". */
  headline: string;
  /** The text of the leading evidence. */
  reason: string;
  /** The strongest first. Never empty. */
  evidence: Signal[];
}

export interface Diagnosis {
  /** All six categories, the most urgent first. */
  priorities: Priority[];
  topPriority: Priority;
  /** The estimate, or the typed index until it exists. */
  handicapIndex: number | null;
  vitality: Vitality;
  baseline: Baseline;
  /** Per 18 holes. Null without enough quick stats. */
  strokesLost: StrokesLost | null;
  /** The latest rounds with hole scores, at most 10, oldest first. */
  sampleRounds: FinishedRound[];
  sampleStats: RoundStats;
  /** The sample size of `strokesLost`. */
  trackedHoleCount: number;
  /** Whether fewer than 54 holes have quick stats, so that the level counts too. */
  hasFewRounds: boolean;
  /** Tells the golfer what the advice rests on. */
  sampleNote: string;
}

function describeSample(trackedHoleCount: number, roundCount: number): string {
  if (roundCount === 0)
    return 'No hole scores yet, so this comes from your level and what you tell your coach.';
  if (trackedHoleCount === 0) return 'Add putts and fairways as you score to see where your shots go.';
  if (trackedHoleCount < RELIABLE_HOLE_COUNT)
    return `Only ${trackedHoleCount} holes with stats so far, so your level and pain points count too.`;
  return `Estimated from ${trackedHoleCount} holes in your last ${formatCount(roundCount, 'round')}.`;
}

/** With `isSingleRound`, a weakness measured in that round leads the evidence. */
function createPriority(category: Category, signals: Signal[], isSingleRound: boolean): Priority {
  // What the golfer did or said explains the advice better than a level or a Vitality score does.
  const rankedSignals = sortBy(signals, [
    ({ source }) => Number(source === 'level' || source === 'vitality'),
    ({ source, faultCodes }) => -Number(isSingleRound && source === 'rounds' && faultCodes.length > 0),
    ({ weight }) => -weight,
  ]);
  const { headline, text } = getItemAt(rankedSignals, 0);
  return {
    category,
    faultCodes: uniq(rankedSignals.flatMap((signal) => signal.faultCodes)),
    headline,
    reason: text,
    evidence: uniqBy(rankedSignals, (signal) => signal.text),
  };
}

/**
 * Ranks the six categories by the summed weight of their evidence: rounds, history entries, level and Vitality.
 * With `roundId`, that round alone supplies the stats.
 */
export function computeDiagnosis(record: GolferRecord, now: Date, roundId?: string): Diagnosis {
  const { profile, finishedRounds, historyEntries } = record;
  const baseline = selectBaseline(record);
  const vitality = computeVitality(getVitalityHistory(record), now);
  const sampleRounds = finishedRounds
    .filter(({ round }) => roundId === undefined || round.id === roundId)
    .filter(hasPersonalHoleScores)
    .slice(-SAMPLE_ROUND_COUNT);
  const holes = sampleRounds.flatMap((round) => round.holes);
  const stats = computeRoundStats(holes);
  const strokesLost = computeStrokesLost(sampleRounds, baseline);
  const trackedHoleCount = strokesLost?.holeCount ?? 0;
  const shotSample = { holes, stats, baseline, handedness: profile.handedness };
  const signals = [
    ...(strokesLost ? getShotSignals(strokesLost, shotSample) : []),
    ...getPatternSignals(sampleRounds, baseline),
    ...getHistorySignals(historyEntries, now),
    ...getLevelSignals(profile.level, 1 - trackedHoleCount / RELIABLE_HOLE_COUNT),
    ...getVitalitySignals(vitality),
  ];
  const groups = CATEGORIES.map((category) => ({
    category,
    signals: signals.filter((signal) => signal.category === category),
  }));
  const priorities = sortBy(groups, [(group) => -sumBy(group.signals, (signal) => signal.weight)]).map(
    (group) => createPriority(group.category, group.signals, roundId !== undefined),
  );
  return {
    priorities,
    topPriority: getItemAt(priorities, 0),
    handicapIndex: getHandicapIndex(record),
    vitality,
    baseline,
    strokesLost: strokesLost && scaleToFullRound(strokesLost),
    sampleRounds,
    sampleStats: stats,
    trackedHoleCount,
    hasFewRounds: trackedHoleCount < RELIABLE_HOLE_COUNT,
    sampleNote: describeSample(trackedHoleCount, sampleRounds.length),
  };
}

/** Runs `computeDiagnosis` on an account's stored documents, in any order. */
export function diagnoseDocuments(
  {
    rounds,
    ...documents
  }: Pick<GolferRecord, 'drillLogs' | 'historyEntries'> & { profile: Profile; rounds: readonly Round[] },
  now: Date,
): Diagnosis {
  return computeDiagnosis(
    { ...documents, finishedRounds: getFinishedRounds(rounds, documents.profile.id) },
    now,
  );
}
