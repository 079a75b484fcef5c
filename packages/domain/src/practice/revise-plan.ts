import { sortBy } from 'es-toolkit/array/sortBy';

import {
  findConflictingLimitations,
  findDrill,
  isDrillEligible,
  RECOVERY_ITEMS,
  type Drill,
  type DrillConstraints,
} from '../drills/index.ts';
import { listFocusCategories, listPlanDrills } from './plan-summary.ts';
import { sumMinutes, type PlanDraft, type PlanItem } from './practice-plan.ts';
import { rankDrills } from './rank-drills.ts';
import { formatBodyAreas } from './safety-note.ts';
import { isWarmedUp } from './select-drills.ts';

type GolferConstraints = Omit<DrillConstraints, 'location'>;

/** Returns the eligible drills that fit in the time of `item` and are not in `plan`, the most similar first. */
export function listReplacementDrills(
  plan: PlanDraft,
  item: PlanItem,
  constraints: GolferConstraints,
): Drill[] {
  const current = findDrill(item.drillId);
  const priorities = current
    ? [{ category: current.category, faultCodes: current.faultCodes, reason: '' }]
    : [];
  const request = { ...constraints, location: plan.location, priorities };
  const recoveryItems =
    constraints.limitations.length > 0
      ? RECOVERY_ITEMS.filter((drill) => isDrillEligible(drill, request))
      : [];
  const availableMinutes = plan.minutes - sumMinutes(plan.items) + item.minutes;
  const otherDrills = listPlanDrills(plan).filter(
    (drill) => drill !== current && isDrillEligible(drill, request),
  );
  // A plan that was saved without a warm-up, such as a single drill, does not need one after a swap.
  const needsWarmUp = current !== undefined && isWarmedUp([...otherDrills, current]);
  const candidates = [...rankDrills(request), ...recoveryItems].filter(
    (drill) =>
      drill.minutes <= availableMinutes &&
      !plan.items.some(({ drillId }) => drillId === drill.id) &&
      (!needsWarmUp || isWarmedUp([...otherDrills, drill])),
  );
  const relatedCategories = current?.kind === 'warmUp' ? listFocusCategories(plan) : [current?.category];

  function getSimilarityRank(drill: Drill): number {
    if (drill.kind === 'recovery') return current?.kind === 'recovery' ? 0 : 2;
    return relatedCategories.includes(drill.category) ? 1 : 3;
  }
  return sortBy(candidates, [
    getSimilarityRank,
    (drill) => Number(drill.kind !== current?.kind),
    (drill) => Number((drill.intensity === 0) !== (current?.intensity === 0)),
  ]);
}

/** Returns the items of `plan` with `drill` in the position of `item`. */
export function replacePlanItem(
  plan: PlanDraft,
  item: PlanItem,
  drill: Drill,
  reason = drill.purpose,
): PlanItem[] {
  return plan.items.map((planItem) =>
    planItem.drillId === item.drillId
      ? { drillId: drill.id, minutes: Math.max(item.minutes, drill.minutes), reason }
      : planItem,
  );
}

/**
 * Replaces each item of `plan` that `constraints.limitations` exclude, or removes it when nothing fits.
 * The items of `loggedDrillIds` stay. Returns `plan.items` itself when no item changes.
 */
export function applyLimitations(
  plan: PlanDraft,
  constraints: GolferConstraints,
  loggedDrillIds: readonly string[] = [],
): PlanItem[] {
  let { items } = plan;
  for (const item of plan.items) {
    const drill = findDrill(item.drillId);
    if (!drill || loggedDrillIds.includes(drill.id)) continue;
    const conflicts = findConflictingLimitations(drill, constraints.limitations);
    if (conflicts.length === 0) continue;

    const revisedPlan = { ...plan, items };
    const [replacement] = listReplacementDrills(revisedPlan, item, constraints);
    items = replacement
      ? replacePlanItem(
          revisedPlan,
          item,
          replacement,
          `Replaces ${drill.name}, to spare your ${formatBodyAreas(conflicts)}.`,
        )
      : items.filter((other) => other !== item);
  }
  return items;
}
