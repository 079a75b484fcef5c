import { courseCardType } from '@golf/domain/courses';
import { estimateHandicap } from '@golf/domain/diagnosis';
import { practicePlanType } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { listCardHoles, planHole, selectTeeSet, type HoleStrategy } from '@golf/domain/strategy';
import {
  computePrepSchedule,
  type PrepContext,
  type PrepSchedule,
  type Tournament,
} from '@golf/domain/tournaments';
import { useMemo } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocument, useDocuments } from '../../sync/hooks.ts';
import { useBag } from '../bag/use-bag.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useCourseLayout } from '../hole-layout/use-course-layout.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

const NO_HOLE_PLANS: HoleStrategy[] = [];

/** Plans the dreaded holes in still air, on the phone. The list is empty without a Course Card and a bag. */
export function useDreadedHolePlans({ courseCardId, teeSetId, dreadedHoles }: Tournament): HoleStrategy[] {
  const course = useDocument(courseCardType, courseCardId ?? '')?.course;
  const clubs = useBag()?.clubs;
  const courseLayout = useCourseLayout(courseCardId);
  const finishedRounds = useFinishedRounds();
  const profile = useProfile();
  return useMemo(() => {
    if (!course || !clubs) return NO_HOLE_PLANS;
    const context = {
      clubs,
      handicapIndex: estimateHandicap({ profile, finishedRounds }),
      riskLevel: 'balanced',
      finishedRounds,
      courseCardId,
      courseLayout,
      slopeRating: selectTeeSet(course, teeSetId).rating?.slopeRating ?? null,
    } as const;
    return listCardHoles(course, teeSetId)
      .filter(({ holeNumber }) => dreadedHoles.includes(holeNumber))
      .map((hole) => planHole(context, hole, null));
  }, [course, clubs, profile, finishedRounds, courseCardId, courseLayout, teeSetId, dreadedHoles]);
}

interface TournamentPrep {
  today: string;
  schedule: PrepSchedule;
  context: PrepContext;
}

/** Replans `tournament` from today, with the golfer's current priorities and injuries. */
export function useTournamentPrep(tournament: Tournament, holePlans = NO_HOLE_PLANS): TournamentPrep {
  const today = toCalendarDate(useNow());
  const practicePlans = useDocuments(practicePlanType);
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const { priorities } = useDiagnosis();
  const schedule = useMemo(
    () => computePrepSchedule(tournament, practicePlans, today),
    [tournament, practicePlans, today],
  );
  const context = useMemo(() => {
    const rehearsals = tournament.dreadedHoles.map(
      (holeNumber) => holePlans.find((plan) => plan.holeNumber === holeNumber) ?? { holeNumber, shots: [] },
    );
    return { tournament, rehearsals, level, limitations, priorities };
  }, [tournament, holePlans, level, limitations, priorities]);
  return { today, schedule, context };
}
