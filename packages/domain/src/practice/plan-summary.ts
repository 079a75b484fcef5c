import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';

import { findDrill, getDrillTarget, type Drill } from '../drills/index.ts';
import type { Category, Level } from '../skills/index.ts';
import type { DrillLog } from './drill-log.ts';
import type { PlanDraft } from './practice-plan.ts';

export function listPlanDrills({ items }: PlanDraft): Drill[] {
  return items.flatMap((item) => findDrill(item.drillId) ?? []);
}

/** Returns the categories of the skill drills and tests of `plan`. A warm-up can come from any category. */
export function listFocusCategories(plan: PlanDraft): Category[] {
  const mainDrills = listPlanDrills(plan).filter(({ kind }) => kind === 'skill' || kind === 'test');
  return uniq(mainDrills.map(({ category }) => category));
}

/** True when `otherEntry` is a plural or a special case of `entry`, as "3 towels" is of "Towel". */
function isCoveredBy(entry: string, otherEntry: string): boolean {
  const noun = entry.toLowerCase();
  if (noun === 'club' || noun === 'any club') return /iron|wedge|driver/i.test(otherEntry);
  return (
    entry !== otherEntry && [noun, `${noun}s`].some((suffix) => otherEntry.toLowerCase().endsWith(suffix))
  );
}

/** Returns what the drills of `plan` need, with one entry for the largest number of balls. */
export function listPlanEquipment(plan: PlanDraft): string[] {
  const entries = uniq(listPlanDrills(plan).flatMap((drill) => drill.equipment));
  const [ballEntries, otherEntries] = partition(
    entries.filter((entry) => !entries.some((otherEntry) => isCoveredBy(entry, otherEntry))),
    (entry) => /^\d+ balls/.test(entry),
  );
  if (ballEntries.length === 0) return otherEntries;
  const ballCount = Math.max(...ballEntries.map((entry) => parseInt(entry, 10)));
  const needsFoam = ballEntries.some(
    (entry) =>
      (plan.location === 'indoor' && entry.includes('foam')) ||
      (plan.location === 'backyard' && entry.includes('foam at home')),
  );
  return [...otherEntries, `${ballCount} balls${needsFoam ? ' (foam for swings and chips)' : ''}`];
}

/** Counts the `logs` that have a result, and those among them that reach the target for `level`. */
export function countTargets(
  logs: readonly DrillLog[],
  level: Level,
): { scoredCount: number; metCount: number } {
  const outcomes = logs.flatMap(({ drillId, result }) => {
    const measure = findDrill(drillId)?.measure;
    return measure && result !== null ? result >= getDrillTarget(measure, level) : [];
  });
  return { scoredCount: outcomes.length, metCount: outcomes.filter(Boolean).length };
}
