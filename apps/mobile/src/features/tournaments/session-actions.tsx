import { getSessionPlan, type HolePlanner, type PrepContext, type PrepDay } from '@golf/domain/tournaments';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button, IconButton, Row, useToast } from '../../ui/index.ts';
import { usePlanActions } from '../practice/use-plans.ts';

interface SessionActionsProps {
  day: PrepDay;
  context: PrepContext;
  isToday: boolean;
  planDreadedHole: HolePlanner;
}

/** Starts or schedules the session of `day`. Either saves it, and until then it follows the golfer's injuries. */
export function SessionActions({ day, context, isToday, planDreadedHole }: SessionActionsProps): ReactNode {
  const { savePlan, startPlan, saveAndStartPlan } = usePlanActions();
  const showToast = useToast();
  const { savedPlan } = day;
  const saveOptions = {
    source: 'tournament',
    sourceId: context.tournament.id,
    scheduledOn: day.date,
  } as const;

  function startSession(): void {
    if (savedPlan) startPlan(savedPlan.id);
    else saveAndStartPlan(getSessionPlan(context, day, planDreadedHole), saveOptions);
  }

  function scheduleSession(): void {
    const planId = savePlan(getSessionPlan(context, day, planDreadedHole), saveOptions);
    if (planId !== null) showToast({ message: 'Added to your Practice tab.' });
  }

  if (savedPlan?.status === 'done')
    return (
      <Button
        variant="secondary"
        label="See how it went"
        onPress={() => router.push(`/plans/${savedPlan.id}`)}
      />
    );
  return (
    <Row gap={8}>
      <Button
        icon={Play}
        label={savedPlan?.status === 'inProgress' ? 'Resume session' : 'Start session'}
        style={{ flex: 1 }}
        onPress={startSession}
      />
      {!savedPlan && !isToday && (
        <IconButton
          variant="secondary"
          size={56}
          icon={CalendarPlus}
          label="Add to Practice"
          onPress={scheduleSession}
        />
      )}
    </Row>
  );
}
