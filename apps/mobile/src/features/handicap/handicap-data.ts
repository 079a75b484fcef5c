import { getHandicapEstimate } from '@golf/domain/diagnosis';
import {
  computeNextRoundOutlook,
  getCountingEntries,
  RECENT_DIFFERENTIAL_COUNT,
  type DifferentialEntry,
  type HandicapEstimate,
  type NextRoundOutlook,
} from '@golf/domain/handicap';
import type { FinishedRound } from '@golf/domain/rounds';
import type { TrendPoint } from '@golf/domain/vitality';
import { parseISO } from 'date-fns/parseISO';

const TREND_POINT_COUNT = 40;

export interface HandicapData extends HandicapEstimate {
  /** The latest 20, newest first. */
  recentEntries: DifferentialEntry[];
  countingEntries: DifferentialEntry[];
  outlook: NextRoundOutlook | null;
  trendPoints: TrendPoint[];
}

export function computeHandicapData(finishedRounds: readonly FinishedRound[]): HandicapData {
  const estimate = getHandicapEstimate(finishedRounds);
  return {
    ...estimate,
    recentEntries: estimate.entries.slice(-RECENT_DIFFERENTIAL_COUNT).reverse(),
    countingEntries: getCountingEntries(estimate.entries),
    outlook: computeNextRoundOutlook(estimate.entries),
    trendPoints: estimate.entries
      .slice(-TREND_POINT_COUNT)
      .flatMap(({ playedOn, handicapIndex }) =>
        handicapIndex === null ? [] : { timeMs: parseISO(playedOn).getTime(), value: handicapIndex },
      ),
  };
}
