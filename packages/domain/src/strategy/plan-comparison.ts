import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { PlayerHole } from '../rounds/index.ts';
import type { Club } from './bag.ts';
import type { GamePlan } from './game-plan.ts';
import { getHoleLayout, type CourseLayout } from './hole-layout.ts';

interface HoleComparison {
  playOrderIndex: number;
  holeNumber: number;
  targetScore: number;
  strokes: number;
  /** Negative when the golfer beat the target. */
  strokesOverTarget: number;
}

export interface PlanComparison {
  holes: HoleComparison[];
  targetTotal: number;
  strokeTotal: number;
}

/** Compares `gamePlan` with those of `playedHoles` that were holed out. Null when there are none. */
export function compareWithPlan(
  gamePlan: GamePlan,
  playedHoles: readonly PlayerHole[],
): PlanComparison | null {
  const holes = playedHoles.flatMap(({ playOrderIndex, holeNumber, score: { strokes } }) => {
    const holePlan = gamePlan.holes[playOrderIndex];
    if (strokes === null || holePlan?.holeNumber !== holeNumber) return [];
    const { targetScore } = holePlan;
    return [{ playOrderIndex, holeNumber, targetScore, strokes, strokesOverTarget: strokes - targetScore }];
  });
  if (holes.length === 0) return null;
  return {
    holes,
    targetTotal: sumBy(holes, (hole) => hole.targetScore),
    strokeTotal: sumBy(holes, (hole) => hole.strokes),
  };
}

/** Whether `clubs` or `courseLayout` has changed since `gamePlan` was made. */
export function isPlanOutdated(
  gamePlan: GamePlan,
  clubs: readonly Club[],
  courseLayout: CourseLayout | null,
): boolean {
  return (
    !isEqual(gamePlan.clubs, clubs) ||
    gamePlan.holes.some(({ holeNumber, layout }) => !isEqual(layout, getHoleLayout(courseLayout, holeNumber)))
  );
}
