import { getSessionPlan, type PrepContext, type PrepDay } from '@golf/domain/tournaments';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';

import { Button, useToast } from '../../ui/index.ts';
import { PlanCard } from '../practice/plan-card.tsx';
import { usePlanActions } from '../practice/use-plans.ts';

interface SessionCardProps {
  day: PrepDay;
  context: PrepContext;
  isToday: boolean;
  /** Runs before any action, so that a sheet around the card can close. */
  onAct?(): void;
}

/** One day's practice plan. Starting or scheduling it saves it, and until then it follows the golfer's injuries. */
export function SessionCard({ day, context, isToday, onAct }: SessionCardProps): ReactNode {
  const { savePlan, startPlan, saveAndStartPlan } = usePlanActions();
  const showToast = useToast();
  const plan = useMemo(() => getSessionPlan(context, day), [context, day]);
  const { savedPlan } = day;
  const saveOptions = {
    source: 'tournament',
    sourceId: context.tournament.id,
    scheduledOn: day.date,
  } as const;

  function openSession(): void {
    onAct?.();
    if (!savedPlan) saveAndStartPlan(plan, saveOptions);
    else if (savedPlan.status === 'done') router.push(`/plans/${savedPlan.id}`);
    else startPlan(savedPlan.id);
  }

  function scheduleSession(): void {
    onAct?.();
    if (savePlan(plan, saveOptions) !== null) showToast({ message: 'Added to your Practice tab.' });
  }

  return (
    <PlanCard plan={plan}>
      {savedPlan?.status === 'done' ? (
        <Button variant="secondary" label="See how it went" onPress={openSession} />
      ) : (
        <Button
          icon={Play}
          label={savedPlan?.status === 'inProgress' ? 'Resume session' : 'Start session'}
          onPress={openSession}
        />
      )}
      {!savedPlan && !isToday && (
        <Button
          variant="secondary"
          size="small"
          icon={CalendarPlus}
          label="Add to Practice"
          onPress={scheduleSession}
        />
      )}
    </PlanCard>
  );
}
