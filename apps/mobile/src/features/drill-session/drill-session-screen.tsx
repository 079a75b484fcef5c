import {
  finishPracticePlan,
  practicePlanType,
  setPlanItems,
  startPracticePlan,
  type PracticePlan,
} from '@golf/domain/practice';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import { KeepAwake, NotFoundScreen } from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { usePlanProgress } from '../practice/use-plan-progress.ts';
import { ActiveDrill } from './active-drill.tsx';
import { SessionComplete } from './session-complete.tsx';

function DrillSession({ plan }: { plan: PracticePlan }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const { items, logs, steps } = usePlanProgress(plan);
  const currentStep = steps.find((step) => !step.log);
  const hasRemainingDrill = currentStep !== undefined;

  // The stored plan follows its logs and today's injuries, so a session interrupted between two writes recovers.
  useEffect(() => {
    const { id, status } = plan;
    if (status === 'done') return;
    if (items !== plan.items && items.length > 0) enqueueMutation(setPlanItems, { id, items });
    else if (!hasRemainingDrill) enqueueMutation(finishPracticePlan, { id });
    else if (status === 'planned') enqueueMutation(startPracticePlan, { id });
  }, [plan, items, hasRemainingDrill, enqueueMutation]);

  if (!currentStep || plan.status === 'done')
    return <SessionComplete plan={plan} hasRatedDrill={logs.some((log) => log.quality !== null)} />;
  return (
    <>
      <KeepAwake />
      <ActiveDrill key={currentStep.drill.id} plan={plan} steps={steps} currentStep={currentStep} />
    </>
  );
}

export function DrillSessionScreen(): ReactNode {
  const plan = useDocument(practicePlanType, useLocalSearchParams<{ planId: string }>().planId);
  if (!plan) return <NotFoundScreen />;
  return (
    <MembersOnly title={plan.title}>
      <DrillSession plan={plan} />
    </MembersOnly>
  );
}
