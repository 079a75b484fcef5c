import { courseCardType } from '@golf/domain/courses';
import { createHolePlanner, type HolePlanner, type Tournament } from '@golf/domain/tournaments';
import { useMemo } from 'react';

import { useDocument } from '../../sync/hooks.ts';
import { useBag } from '../bag/use-bag.ts';
import { useCourseLayout } from '../hole-layout/use-course-layout.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

/** Returns the planner of the tournament's holes. It keeps its results until the bag, layouts or history change. */
export function useHolePlanner({ courseCardId, teeSetId }: Tournament): HolePlanner {
  const course = useDocument(courseCardType, courseCardId ?? '')?.course;
  const clubs = useBag()?.clubs;
  const courseLayout = useCourseLayout(courseCardId);
  const finishedRounds = useFinishedRounds();
  const profile = useProfile();
  return useMemo(
    () => createHolePlanner({ course, clubs, profile, finishedRounds, courseCardId, courseLayout, teeSetId }),
    [course, clubs, profile, finishedRounds, courseCardId, courseLayout, teeSetId],
  );
}
