import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { zip } from 'es-toolkit/array/zip';

import type { Drill, DrillKind } from '../drills/index.ts';
import { getItemAt } from '../primitives/index.ts';
import type { Category } from '../skills/index.ts';
import { sumMinutes } from './practice-plan.ts';

/** A drill can be given enough time for this many passes. */
export const MAX_PASS_COUNT = 2;
export const SHORT_WARM_UP_MINUTES = 3;

function isSwing(drill: Drill): boolean {
  return drill.kind !== 'warmUp' && drill.intensity >= 2;
}

/** A warm-up prepares for swings when it works the hips. */
function isSwingWarmUp(drill: Drill): boolean {
  return drill.kind === 'warmUp' && drill.contraindications.includes('hip');
}

export function isWarmedUp(drills: readonly Drill[]): boolean {
  return drills.some(isSwingWarmUp) || !drills.some(isSwing);
}

/** Appends the first new entry of `candidates` that keeps `selection` within `maxMinutes` and is warmed up for. */
function appendDrill(
  selection: readonly Drill[],
  candidates: readonly Drill[],
  maxMinutes: number,
): readonly Drill[] {
  const remainingMinutes = maxMinutes - sumMinutes(selection);
  const canSwing = selection.some(isSwingWarmUp);
  const drill = candidates.find(
    (candidate) =>
      candidate.minutes <= remainingMinutes &&
      !selection.includes(candidate) &&
      (canSwing || !isSwing(candidate)),
  );
  return drill ? [...selection, drill] : selection;
}

/** Appends `candidates` until `selection` has `minDrillCount` drills and can be extended to `minutes`. */
export function fillSelection(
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

/**
 * Selects for `categories`, in order of need: a warm-up, a skill drill, a test and further skill drills.
 * Each of `categories` must have a skill drill in `rankedDrills`.
 */
export function selectFocusDrills(
  rankedDrills: readonly Drill[],
  categories: readonly Category[],
  minutes: number,
): readonly Drill[] {
  const filterByKind = (kind: DrillKind): Drill[] => rankedDrills.filter((drill) => drill.kind === kind);
  const groupByCategory = (kind: DrillKind): Drill[][] =>
    categories.map((category) => filterByKind(kind).filter((drill) => drill.category === category));
  const skillGroups = groupByCategory('skill');
  const mainSkills = getItemAt(skillGroups, 0);
  const alternatingSkills = compact(zip(...skillGroups).flat());
  const focusTests = groupByCategory('test').flat();
  const tests = focusTests.length > 0 ? focusTests : filterByKind('test');
  const minutesBeforeTest = minutes - Math.min(minutes, ...tests.map((drill) => drill.minutes));
  const preferredSkillCount = Math.ceil(minutes / 15);

  const expectsSwings = [...alternatingSkills.slice(0, preferredSkillCount), ...tests.slice(0, 1)].some(
    isSwing,
  );
  // A Mental Game warm-up suits every category, so it is the first fallback.
  const otherWarmUps = sortBy(filterByKind('warmUp'), [({ category }) => Number(category !== 'mentalGame')]);
  const warmUps = [...groupByCategory('warmUp').flat(), ...otherWarmUps];
  const warmUpMinutes = Math.max(SHORT_WARM_UP_MINUTES, minutesBeforeTest - getItemAt(mainSkills, 0).minutes);
  const warmUp = appendDrill([], expectsSwings ? warmUps.filter(isSwingWarmUp) : warmUps, warmUpMinutes);

  let selection = appendDrill(warmUp, mainSkills, minutesBeforeTest);
  if (selection === warmUp) selection = appendDrill(warmUp, mainSkills, minutes);
  for (const skills of skillGroups.slice(1)) selection = appendDrill(selection, skills, minutesBeforeTest);

  // The test goes to a category that got no skill drill, so that a short plan still covers it.
  const coveredCategories = selection.filter(({ kind }) => kind === 'skill').map(({ category }) => category);
  selection = appendDrill(
    selection,
    sortBy(tests, [({ category }) => Number(coveredCategories.includes(category))]),
    minutes,
  );

  return fillSelection(selection, [...alternatingSkills, ...focusTests], minutes, preferredSkillCount + 2);
}
