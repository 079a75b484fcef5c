import { practicePlanType } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import {
  computePrepSchedule,
  type PrepContext,
  type PrepSchedule,
  type Tournament,
} from '@golf/domain/tournaments';
import { useMemo } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';

export interface TournamentPrep {
  today: string;
  schedule: PrepSchedule;
  context: PrepContext;
}

/** Replans `tournament` from today, with the golfer's current priorities and injuries. */
export function useTournamentPrep(tournament: Tournament): TournamentPrep {
  const today = toCalendarDate(useNow());
  const practicePlans = useDocuments(practicePlanType);
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const { priorities } = useDiagnosis();
  const schedule = useMemo(
    () => computePrepSchedule(tournament, practicePlans, today),
    [tournament, practicePlans, today],
  );
  const context = useMemo(
    () => ({ tournament, level, limitations, priorities }),
    [tournament, level, limitations, priorities],
  );
  return { today, schedule, context };
}
