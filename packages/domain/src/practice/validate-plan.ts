import {
  findConflictingLimitations,
  findDrill,
  isDrillWithinLevel,
  type DrillConstraints,
} from '../drills/index.ts';
import { planDraftSchema, sumMinutes, type PlanDraft } from './practice-plan.ts';

export interface PlanViolation {
  code:
    | 'malformed'
    | 'overlong'
    | 'unknownDrill'
    | 'duplicateDrill'
    | 'wrongLocation'
    | 'aboveLevel'
    | 'contraindicated';
  /** Null when the violation concerns the whole plan. */
  drillId: string | null;
}

/** Checks `plan`, from any source, for a golfer of `level` with the active `limitations`. A valid plan has no violations. */
export function validatePracticePlan(
  plan: PlanDraft,
  { level, limitations }: Omit<DrillConstraints, 'location'>,
): PlanViolation[] {
  if (!planDraftSchema.safeParse(plan).success) return [{ code: 'malformed', drillId: null }];

  const violations: PlanViolation[] = [];
  if (sumMinutes(plan.items) > plan.minutes) violations.push({ code: 'overlong', drillId: null });
  const drillIds = plan.items.map((item) => item.drillId);
  for (const [index, drillId] of drillIds.entries()) {
    const drill = findDrill(drillId);
    if (!drill) {
      violations.push({ code: 'unknownDrill', drillId });
      continue;
    }
    if (drillIds.indexOf(drillId) < index) violations.push({ code: 'duplicateDrill', drillId });
    if (!drill.locations.includes(plan.location)) violations.push({ code: 'wrongLocation', drillId });
    if (!isDrillWithinLevel(drill, level)) violations.push({ code: 'aboveLevel', drillId });
    if (findConflictingLimitations(drill, limitations).length > 0)
      violations.push({ code: 'contraindicated', drillId });
  }
  return violations;
}
