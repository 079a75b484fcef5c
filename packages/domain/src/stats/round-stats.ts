import {
  getGreenInRegulation,
  getUpAndDown,
  isHoleScored,
  type FinishedRound,
  type PlayerHole,
} from '../rounds/index.ts';
import type { Category } from '../skills/index.ts';

export const STAT_KEYS = [
  'fairways',
  'greens',
  'upAndDowns',
  'sandSaves',
  'putts',
  'threePutts',
  'penalties',
] as const;
export type StatKey = (typeof STAT_KEYS)[number];

/** A `percent` stat is better when higher, and a `perRound` stat when lower. */
export const STATS: Record<StatKey, { label: string; unit: 'percent' | 'perRound'; category: Category }> = {
  fairways: { label: 'Fairways', unit: 'percent', category: 'teeShots' },
  greens: { label: 'Greens', unit: 'percent', category: 'approach' },
  upAndDowns: { label: 'Up & down', unit: 'percent', category: 'shortGame' },
  sandSaves: { label: 'Sand saves', unit: 'percent', category: 'shortGame' },
  putts: { label: 'Putts', unit: 'perRound', category: 'putting' },
  threePutts: { label: 'Three-putts', unit: 'perRound', category: 'putting' },
  penalties: { label: 'Penalties', unit: 'perRound', category: 'courseManagement' },
};

/** `count` successes, putts or penalties over the `holeCount` holes on which the stat was tracked. */
interface StatTotal {
  count: number;
  holeCount: number;
}

export type RoundStats = Record<StatKey, StatTotal>;

function createEmptyStats(): RoundStats {
  const createTotal = (): StatTotal => ({ count: 0, holeCount: 0 });
  return {
    fairways: createTotal(),
    greens: createTotal(),
    upAndDowns: createTotal(),
    sandSaves: createTotal(),
    putts: createTotal(),
    threePutts: createTotal(),
    penalties: createTotal(),
  };
}

function addValue(total: StatTotal, value: number | boolean | null): void {
  if (value === null) return;
  total.count += Number(value);
  total.holeCount += 1;
}

/** Golfers enter a penalty only when they take one, so one entry among `holes` makes the blanks mean zero. */
export function arePenaltiesTracked(holes: readonly PlayerHole[]): boolean {
  return holes.some((hole) => hole.score.penalties !== null);
}

/** Totals the quick stats of `holes`, from one round or several. An untracked value is left out. */
export function computeRoundStats(holes: readonly PlayerHole[]): RoundStats {
  const stats = createEmptyStats();
  const blankPenalties = arePenaltiesTracked(holes) ? 0 : null;
  for (const hole of holes) {
    if (!isHoleScored(hole.score)) continue;
    const { fairway, putts, penalties, sandSave } = hole.score;
    addValue(stats.fairways, fairway === null || hole.par === 3 ? null : fairway === 'hit');
    addValue(stats.greens, getGreenInRegulation(hole));
    addValue(stats.upAndDowns, getUpAndDown(hole));
    addValue(stats.sandSaves, sandSave);
    addValue(stats.putts, putts);
    addValue(stats.threePutts, putts === null ? null : putts >= 3);
    addValue(stats.penalties, penalties ?? blankPenalties);
  }
  return stats;
}

/** Returns `total` as a percentage or per 18 holes, by the unit of `statKey`. Null when it is untracked. */
export function computeStatValue(statKey: StatKey, { count, holeCount }: StatTotal): number | null {
  if (holeCount === 0) return null;
  return (count * (STATS[statKey].unit === 'percent' ? 100 : 18)) / holeCount;
}

/** Formats a result of `computeStatValue` as "43%", "32.5" or "–". */
export function formatStatValue(statKey: StatKey, value: number | null): string {
  if (value === null) return '–';
  return STATS[statKey].unit === 'percent' ? `${Math.round(value)}%` : value.toFixed(1);
}

/** Whether the round has the golfer's own hole scores: it is neither a scramble nor entered as a total. */
export function hasPersonalHoleScores({ isScramble, player }: FinishedRound): boolean {
  return !isScramble && player.totalStrokes === null;
}
