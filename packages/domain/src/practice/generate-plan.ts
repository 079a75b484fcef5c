import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import {
  isDrillEligible,
  listEligibleDrills,
  RECOVERY_ITEMS,
  type Drill,
  type DrillKind,
} from '../drills/index.ts';
import { getItemAt } from '../primitives/index.ts';
import {
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  type Category,
  type PracticeLocation,
} from '../skills/index.ts';
import { createPlanTitle, explainDrill, RECOVERY_PLAN_TITLE } from './plan-text.ts';
import { MAX_REASON_LENGTH, sumMinutes, type PlanDraft, type PlanItem } from './practice-plan.ts';
import { rankDrills, type RankingRequest } from './rank-drills.ts';
import { fillSelection, MAX_PASS_COUNT, selectFocusDrills, SHORT_WARM_UP_MINUTES } from './select-drills.ts';

export interface PlanRequest extends RankingRequest {
  minutes: number;
  /** How many categories of `priorities` share the time. By default 1 below 30 minutes, 2 below 60, then 3. */
  maxFocusCount?: number;
}

const KIND_ORDER: DrillKind[] = ['recovery', 'warmUp', 'skill', 'test'];

/** What to practice at each location when no priority can be practiced there. */
const DEFAULT_CATEGORIES: Record<PracticeLocation, Category[]> = {
  backyard: ['shortGame', 'approach', 'teeShots', 'mentalGame'],
  indoor: ['putting', 'approach', 'mentalGame'],
  range: ['approach', 'teeShots', 'mentalGame'],
  puttingGreen: ['putting', 'mentalGame'],
  shortGameArea: ['shortGame', 'courseManagement', 'mentalGame'],
  course: ['courseManagement', 'mentalGame'],
};

/** Returns those of `categories` that have a skill drill among `drills`. */
function filterCoveredCategories(categories: readonly Category[], drills: readonly Drill[]): Category[] {
  return categories.filter((category) =>
    drills.some((drill) => drill.category === category && drill.kind === 'skill'),
  );
}

/** Gives each of `drills` its own time, and shares the rest of `minutes` in proportion. */
function allocateMinutes(drills: readonly Drill[], minutes: number): number[] {
  const scale = Math.min(MAX_PASS_COUNT, minutes / sumMinutes(drills));
  const getStartMinute = (index: number): number => Math.round(sumMinutes(drills.slice(0, index)) * scale);
  return drills.map((_drill, index) => getStartMinute(index + 1) - getStartMinute(index));
}

function createItems(selection: readonly Drill[], { minutes, priorities }: PlanRequest): PlanItem[] {
  const drills = sortBy(selection, [(drill) => KIND_ORDER.indexOf(drill.kind)]);
  const allocatedMinutes = allocateMinutes(drills, minutes);
  return drills.map((drill, index) => {
    const isFirstSkill =
      drill === drills.find(({ kind, category }) => kind === 'skill' && category === drill.category);
    const evidence = isFirstSkill
      ? priorities.find(({ category }) => category === drill.category)?.reason
      : undefined;
    const reason = evidence ? `${evidence} ${drill.purpose}` : explainDrill(drill, priorities);
    return {
      drillId: drill.id,
      minutes: getItemAt(allocatedMinutes, index),
      reason: reason.slice(0, MAX_REASON_LENGTH),
    };
  });
}

/**
 * Builds a plan for the highest `request.priorities` that can be practiced at `request.location`.
 * When `request.limitations` exclude all of them, the plan is rest and mobility.
 */
export function generatePracticePlan(request: PlanRequest): PlanDraft {
  const {
    minutes,
    location,
    priorities,
    maxFocusCount = Math.min(3, 1 + Math.floor(minutes / 30)),
  } = request;
  if (!Number.isInteger(minutes) || minutes < MIN_PRACTICE_MINUTES || minutes > MAX_PRACTICE_MINUTES)
    throw new RangeError(
      `minutes must be an integer between ${MIN_PRACTICE_MINUTES} and ${MAX_PRACTICE_MINUTES}, received ${minutes}`,
    );

  const fitsAfterWarmUp = (drill: Drill): boolean => drill.minutes <= minutes - SHORT_WARM_UP_MINUTES;
  const rankedDrills = rankDrills(request).filter(fitsAfterWarmUp);
  const unrestrictedDrills = listEligibleDrills({ ...request, limitations: [] }).filter(fitsAfterWarmUp);
  const requestedCategories = filterCoveredCategories(
    uniq(priorities.map(({ category }) => category)),
    unrestrictedDrills,
  );
  const categories = filterCoveredCategories(
    requestedCategories.length > 0 ? requestedCategories : DEFAULT_CATEGORIES[location],
    rankedDrills,
  );
  const recoveryItems = RECOVERY_ITEMS.filter((item) => isDrillEligible(item, request));
  const mainDrills = rankedDrills.filter((drill) => drill.kind !== 'warmUp');

  if (categories.length === 0) {
    const effortlessDrills = mainDrills.filter((drill) => drill.intensity === 0);
    const mobility = fillSelection([], recoveryItems, minutes, recoveryItems.length);
    return {
      title: RECOVERY_PLAN_TITLE,
      minutes,
      location,
      items: createItems(fillSelection(mobility, effortlessDrills, minutes), request),
    };
  }

  const focusDrills = selectFocusDrills(
    rankedDrills,
    categories.slice(0, Math.max(1, maxFocusCount)),
    minutes,
  );
  const priorityDrills = categories.flatMap((category) =>
    mainDrills.filter((drill) => drill.category === category),
  );
  const selection = fillSelection(focusDrills, [...priorityDrills, ...mainDrills, ...recoveryItems], minutes);
  return { title: createPlanTitle(selection), minutes, location, items: createItems(selection, request) };
}
