import { partition } from 'es-toolkit/array/partition';

import {
  findConflictingLimitations,
  findDrill,
  isDrillEligible,
  type ActiveLimitation,
  type Drill,
} from '../drills/index.ts';
import {
  generatePracticePlan,
  sumMinutes,
  type DrillLog,
  type PlanDraft,
  type PlanRequest,
} from '../practice/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import { MIN_PRACTICE_MINUTES } from '../skills/index.ts';
import type { Loop } from './loop.ts';
import type { Milestone } from './milestone.ts';
import { MILESTONES } from './milestones.ts';

interface StarterActivity {
  loops: readonly Loop[];
  drillLogs: readonly DrillLog[];
  finishedRounds: readonly FinishedRound[];
  limitations: readonly ActiveLimitation[];
}

export interface MilestoneProgress {
  milestone: Milestone;
  loggedDrillIds: string[];
  isComplete: boolean;
  /** The limitations that put an incomplete milestone on hold. */
  conflicts: readonly ActiveLimitation[];
}

function listDrills(drillIds: readonly string[]): Drill[] {
  return drillIds.flatMap((drillId) => findDrill(drillId) ?? []);
}

function findConflicts(
  drillIds: readonly string[],
  limitations: readonly ActiveLimitation[],
): ActiveLimitation[] {
  return listDrills(drillIds).flatMap((drill) => findConflictingLimitations(drill, limitations));
}

function listDrillSets({ drillIds, substituteDrillIds }: Milestone): (readonly string[])[] {
  return substituteDrillIds ? [drillIds, substituteDrillIds] : [drillIds];
}

/** Returns the first drill set of `milestone` that `limitations` allow in full, or else its usual drills. */
function selectDrillIds(milestone: Milestone, limitations: readonly ActiveLimitation[]): readonly string[] {
  return (
    listDrillSets(milestone).find((drillIds) => findConflicts(drillIds, limitations).length === 0) ??
    milestone.drillIds
  );
}

/** Returns the state of each of `MILESTONES`. A drill counts from any plan, in any order, unless it was skipped. */
export function computeStarterProgress({
  loops,
  drillLogs,
  finishedRounds,
  limitations,
}: StarterActivity): MilestoneProgress[] {
  const confirmedIds = loops.flatMap((loop) => loop.confirmedMilestoneIds);
  const practicedIds = new Set(drillLogs.filter((log) => !log.isSkipped).map((log) => log.drillId));
  const isPracticed = (drillId: string): boolean => practicedIds.has(drillId);
  const hasScoredRound = finishedRounds.some((round) => !round.isScramble);
  return MILESTONES.map((milestone) => {
    const { id, goal } = milestone;
    const [loggedDrillIds, remainingDrillIds] = partition(
      selectDrillIds(milestone, limitations),
      isPracticed,
    );
    const isComplete =
      confirmedIds.includes(id) ||
      (goal.type === 'drills' && listDrillSets(milestone).some((drillIds) => drillIds.every(isPracticed))) ||
      (goal.type === 'round' && hasScoredRound);
    const conflictsByGoal = {
      drills: findConflicts(remainingDrillIds, limitations),
      quiz: [],
      round: limitations,
    };
    return { milestone, loggedDrillIds, isComplete, conflicts: isComplete ? [] : conflictsByGoal[goal.type] };
  });
}

/** Returns the first incomplete milestone of `progress`, preferring one that is not on hold. */
export function findNextMilestone(progress: readonly MilestoneProgress[]): MilestoneProgress | undefined {
  const incompleteEntries = progress.filter(({ isComplete }) => !isComplete);
  return incompleteEntries.find(({ conflicts }) => conflicts.length === 0) ?? incompleteEntries[0];
}

/** Builds the plan of `milestone` from the drills that `request.limitations` allow, or a generated plan when there are none. */
export function buildMilestonePlan(milestone: Milestone, request: PlanRequest): PlanDraft {
  const drills = listDrills([milestone.warmUpId, ...selectDrillIds(milestone, request.limitations)]);
  const location = drills.every((drill) => drill.locations.includes(request.location))
    ? request.location
    : milestone.location;
  const safeDrills = drills.filter((drill) => isDrillEligible(drill, { ...request, location }));
  if (safeDrills.every((drill) => drill.id === milestone.warmUpId))
    return generatePracticePlan({
      ...request,
      location,
      minutes: MIN_PRACTICE_MINUTES,
      priorities: [
        { category: milestone.category, faultCodes: [], reason: 'A gentler way to keep learning.' },
      ],
    });
  const items = safeDrills.map(({ id, minutes, purpose }) => ({ drillId: id, minutes, reason: purpose }));
  return { title: milestone.title, minutes: sumMinutes(items), location, items };
}
