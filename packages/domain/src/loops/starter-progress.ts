import { findDrill, isDrillEligible, type Drill } from '../drills/index.ts';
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
}

export interface MilestoneProgress {
  milestone: Milestone;
  loggedDrillIds: string[];
  isComplete: boolean;
}

/** Returns the state of each of `MILESTONES`. A drill counts from any plan, in any order, unless it was skipped. */
export function computeStarterProgress({
  loops,
  drillLogs,
  finishedRounds,
}: StarterActivity): MilestoneProgress[] {
  const confirmedIds = loops.flatMap((loop) => loop.confirmedMilestoneIds);
  const practicedIds = new Set(drillLogs.filter((log) => !log.isSkipped).map((log) => log.drillId));
  const hasScoredRound = finishedRounds.some((round) => !round.isScramble);
  return MILESTONES.map((milestone) => {
    const { id, goal, drillIds } = milestone;
    const loggedDrillIds = drillIds.filter((drillId) => practicedIds.has(drillId));
    const isComplete =
      confirmedIds.includes(id) ||
      (goal.type === 'drills' && loggedDrillIds.length === drillIds.length) ||
      (goal.type === 'round' && hasScoredRound);
    return { milestone, loggedDrillIds, isComplete };
  });
}

/** Returns the warm-up of `milestone`, then its drills. */
export function listMilestoneDrills({ warmUpId, drillIds }: Milestone): Drill[] {
  return [warmUpId, ...drillIds].flatMap((drillId) => findDrill(drillId) ?? []);
}

/** Builds the plan of `milestone` from the drills that `request.limitations` allow, or a generated plan when there are none. */
export function buildMilestonePlan(milestone: Milestone, request: PlanRequest): PlanDraft {
  const drills = listMilestoneDrills(milestone);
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
