import { sortBy, uniq, zip } from 'es-toolkit';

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

export interface PlanRequest extends RankingRequest {
  minutes: number;
  /** How many categories of `priorities` share the time. By default 1 below 30 minutes, 2 below 60, then 3. */
  maxFocusCount?: number;
}

/** A drill can be given enough time for this many passes. */
const MAX_PASS_COUNT = 2;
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

function getShortestMinutes(drills: readonly Drill[]): number {
  return drills.length > 0 ? Math.min(...drills.map((drill) => drill.minutes)) : 0;
}

/** Appends the first new entry of `candidates` that keeps `selection` within `maxMinutes`, if there is one. */
function appendDrill(
  selection: readonly Drill[],
  candidates: readonly Drill[],
  maxMinutes: number,
): readonly Drill[] {
  const remainingMinutes = maxMinutes - sumMinutes(selection);
  const drill = candidates.find(
    (candidate) => candidate.minutes <= remainingMinutes && !selection.includes(candidate),
  );
  return drill ? [...selection, drill] : selection;
}

/** Appends `candidates` until `selection` has `minDrillCount` drills and can be extended to `minutes`. */
function fillSelection(
  selection: readonly Drill[],
  candidates: readonly Drill[],
  minutes: number,
  minDrillCount = 0,
): readonly Drill[] {
  let drills = selection;
  for (const candidate of candidates) {
    if (drills.length >= minDrillCount && sumMinutes(drills) * MAX_PASS_COUNT >= minutes) break;
    drills = appendDrill(drills, [candidate], minutes);
  }
  return drills;
}

/** Selects a skill drill, a test, a warm-up and further skill drills for `categories`, in that order of need. */
function selectFocusDrills(
  rankedDrills: readonly Drill[],
  categories: readonly Category[],
  minutes: number,
): readonly Drill[] {
  const groupByCategory = (kind: DrillKind): Drill[][] =>
    categories.map((category) =>
      rankedDrills.filter((drill) => drill.kind === kind && drill.category === category),
    );
  const skillGroups = groupByCategory('skill');
  const mainSkills = getItemAt(skillGroups, 0);
  const alternatingSkills = zip(...skillGroups)
    .flat()
    .filter((drill) => drill !== undefined);
  const focusTests = groupByCategory('test').flat();
  const focusWarmUps = groupByCategory('warmUp').flat();
  const tests = focusTests.length > 0 ? focusTests : rankedDrills.filter((drill) => drill.kind === 'test');
  const warmUps =
    focusWarmUps.length > 0 ? focusWarmUps : rankedDrills.filter((drill) => drill.kind === 'warmUp');

  const minutesAfterWarmUp = minutes - getShortestMinutes(warmUps);
  let selection = appendDrill([], mainSkills, minutesAfterWarmUp - getShortestMinutes(tests));
  if (selection.length === 0) selection = appendDrill([], mainSkills, minutesAfterWarmUp);
  if (selection.length === 0) selection = appendDrill([], alternatingSkills, minutes);
  for (const skills of skillGroups.slice(1))
    selection = appendDrill(selection, skills, minutesAfterWarmUp - getShortestMinutes(tests));

  // The test goes to a category that got no skill drill, so that a short plan still covers it.
  const coveredCategories = selection.map((drill) => drill.category);
  selection = appendDrill(
    selection,
    sortBy(tests, [(drill) => Number(coveredCategories.includes(drill.category))]),
    minutesAfterWarmUp,
  );

  // Swings need a physical warm-up, whatever category they train.
  const hasSwings = selection.some((drill) => drill.intensity >= 2);
  const swingWarmUps = [...warmUps, ...rankedDrills].filter(
    (drill) => drill.kind === 'warmUp' && drill.intensity > 0 && drill.category !== 'putting',
  );
  selection = appendDrill(selection, hasSwings ? swingWarmUps : warmUps, minutes);

  const preferredDrillCount = 2 + Math.ceil(minutes / 15);
  return fillSelection(selection, [...alternatingSkills, ...focusTests], minutes, preferredDrillCount);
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

  const rankedDrills = rankDrills(request).filter((drill) => drill.minutes <= minutes);
  const unrestrictedDrills = listEligibleDrills({ ...request, limitations: [] }).filter(
    (drill) => drill.minutes <= minutes,
  );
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
