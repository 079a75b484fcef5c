import { uniq } from 'es-toolkit/array/uniq';

import type { Drill } from '../drills/index.ts';
import { CATEGORY_LABELS, FAULTS } from '../skills/index.ts';
import { listTargetFaults, type PlanPriority } from './rank-drills.ts';

export const RECOVERY_PLAN_TITLE = 'Rest and mobility';

/** Names a plan after the categories of `drills`, leaving out its warm-up. */
export function createPlanTitle(drills: readonly Drill[]): string {
  const mainDrills = drills.filter((drill) => drill.kind === 'skill' || drill.kind === 'test');
  const labels = uniq(mainDrills.map((drill) => CATEGORY_LABELS[drill.category]));
  if (labels.length === 0) return RECOVERY_PLAN_TITLE;
  return labels.length > 2 ? `${labels[0]} and more` : labels.join(' and ');
}

/** Tells the golfer what `drill` contributes to a plan for `priorities`. */
export function explainDrill(drill: Drill, priorities: readonly PlanPriority[]): string {
  const faultCode = listTargetFaults(drill, priorities).find((code) => drill.faultCodes.includes(code));
  return faultCode && drill.kind === 'skill'
    ? `Works on ${FAULTS[faultCode].label.toLowerCase()}. ${drill.purpose}`
    : drill.purpose;
}
