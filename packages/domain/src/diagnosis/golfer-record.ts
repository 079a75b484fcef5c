import { meanBy } from 'es-toolkit/math/meanBy';

import { computeHandicapEstimate } from '../handicap/index.ts';
import type { HistoryEntry } from '../history/index.ts';
import { listDrillVitalityEvents, type DrillLog } from '../practice/index.ts';
import type { ProfileSettings } from '../profile/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import type { Level } from '../skills/index.ts';
import { computeRoundScore, getNextBaseline, type Baseline } from '../stats/index.ts';
import { computeVitalityHistory, type VitalityEvent, type VitalityHistory } from '../vitality/index.ts';
import { cacheByIdentity } from './cache-by-identity.ts';

const RECENT_ROUND_COUNT = 10;
const TYPICAL_HANDICAPS: Record<Level, number> = { beginner: 36, casual: 24, regular: 16, competitive: 6 };
/** An index reflects a golfer's better rounds, so the average score is about this far above it. */
export const AVERAGE_STROKES_OVER_INDEX = 3;

/** The facts that a golfer's progress is derived from. Replays are reused while the arrays keep their identity. */
export interface GolferRecord {
  profile: Pick<ProfileSettings, 'level' | 'handedness' | 'declaredHandicapIndex'>;
  /** Oldest first. */
  finishedRounds: readonly FinishedRound[];
  drillLogs: readonly DrillLog[];
  historyEntries: readonly HistoryEntry[];
}

type ScoringRecord = Pick<GolferRecord, 'profile' | 'finishedRounds'>;

export const getHandicapEstimate = cacheByIdentity(computeHandicapEstimate);

/** Returns the estimate, or the index typed into `profile` until the estimate exists. */
export function getHandicapIndex({ profile, finishedRounds }: ScoringRecord): number | null {
  return getHandicapEstimate(finishedRounds).handicapIndex ?? profile.declaredHandicapIndex;
}

/** Returns the golfer's index, else an approximation from recent scores, else one from their level. */
export function estimateHandicap(record: ScoringRecord): number {
  const handicapIndex = getHandicapIndex(record);
  if (handicapIndex !== null) return handicapIndex;
  const recentRounds = record.finishedRounds.filter((round) => !round.isScramble).slice(-RECENT_ROUND_COUNT);
  if (recentRounds.length === 0) return TYPICAL_HANDICAPS[record.profile.level];
  const meanToPar = meanBy(
    recentRounds,
    (round) => (computeRoundScore(round).toPar * 18) / round.holes.length,
  );
  return meanToPar - AVERAGE_STROKES_OVER_INDEX;
}

/** Returns the baseline of the golfer's next handicap step. */
export function selectBaseline(record: ScoringRecord): Baseline {
  return getNextBaseline(estimateHandicap(record));
}

function createRoundEvent({ round, finishedAt }: FinishedRound): VitalityEvent {
  return { type: 'round', id: round.id, occurredAt: finishedAt };
}

const getVitalityReplay = cacheByIdentity((finishedRounds: readonly FinishedRound[]) =>
  cacheByIdentity((drillLogs: readonly DrillLog[]) =>
    computeVitalityHistory([...finishedRounds.map(createRoundEvent), ...listDrillVitalityEvents(drillLogs)]),
  ),
);

export function getVitalityHistory({
  finishedRounds,
  drillLogs,
}: Pick<GolferRecord, 'finishedRounds' | 'drillLogs'>): VitalityHistory {
  return getVitalityReplay(finishedRounds)(drillLogs);
}
