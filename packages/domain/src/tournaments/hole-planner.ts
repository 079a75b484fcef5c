import { memoize } from 'es-toolkit/function/memoize';

import type { Course } from '../courses/index.ts';
import { estimateHandicap, type GolferRecord } from '../diagnosis/index.ts';
import {
  listCardHoles,
  planHole,
  selectTeeSet,
  type Club,
  type CourseLayout,
  type HoleStrategy,
} from '../strategy/index.ts';
import type { Tournament } from './tournament.ts';

/** Returns the strategy of `holeNumber`, or null without the course, the bag or that hole. */
export type HolePlanner = (holeNumber: number) => HoleStrategy | null;

interface HolePlannerInputs
  extends Pick<Tournament, 'courseCardId' | 'teeSetId'>, Pick<GolferRecord, 'profile' | 'finishedRounds'> {
  course: Course | undefined;
  clubs: Club[] | undefined;
  courseLayout: CourseLayout | null;
}

/** Plans holes as a balanced game plan does in still air. Each hole is simulated once, on its first request. */
export function createHolePlanner({ course, clubs, teeSetId, ...inputs }: HolePlannerInputs): HolePlanner {
  if (!course || !clubs) return () => null;
  const holes = listCardHoles(course, teeSetId);
  const context = {
    ...inputs,
    clubs,
    handicapIndex: estimateHandicap(inputs),
    riskLevel: 'balanced',
    slopeRating: selectTeeSet(course, teeSetId).rating?.slopeRating ?? null,
  } as const;
  return memoize((holeNumber: number) => {
    const hole = holes[holeNumber - 1];
    return hole ? planHole(context, hole, null) : null;
  });
}
