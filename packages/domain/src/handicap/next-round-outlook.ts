import { getItemAt } from '../primitives/index.ts';
import type { DifferentialEntry } from './handicap-estimate.ts';
import {
  computeHandicapIndex,
  findDifferentialSelection,
  RECENT_DIFFERENTIAL_COUNT,
} from './handicap-index.ts';

export interface NextRoundOutlook {
  /** The entry that the next differential replaces. Undefined with fewer than 20. */
  expiringEntry: DifferentialEntry | undefined;
  /** The highest next differential that would be among the counting ones. */
  maxCountingDifferential: number;
  /** The estimate after a next differential that does not count. */
  maxHandicapIndex: number;
}

/** Returns how the differential after `entries` (oldest first) can change the estimate, or null for fewer than 2. */
export function computeNextRoundOutlook(entries: readonly DifferentialEntry[]): NextRoundOutlook | null {
  const retainedDifferentials = entries
    .slice(-(RECENT_DIFFERENTIAL_COUNT - 1))
    .map((entry) => entry.scoreDifferential)
    .sort((first, second) => first - second);
  const selection = findDifferentialSelection(retainedDifferentials.length + 1);
  const maxHandicapIndex = computeHandicapIndex([...retainedDifferentials, Infinity]);
  if (!selection || maxHandicapIndex === null) return null;
  return {
    expiringEntry: entries.at(-RECENT_DIFFERENTIAL_COUNT),
    maxCountingDifferential: getItemAt(retainedDifferentials, selection.lowestCount - 1),
    maxHandicapIndex,
  };
}
