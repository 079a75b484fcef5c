import { buildMilestonePlan, type Milestone } from '@golf/domain/loops';
import type { PlanDraft } from '@golf/domain/practice';
import { useMemo } from 'react';

import { usePlanActions, usePlanDefaults, usePlanForSource } from '../../practice/use-plans.ts';

interface MilestonePlan {
  plan: PlanDraft;
  isStarted: boolean;
  startPractice(): void;
}

/** Returns the unfinished plan of `milestone`, or a new one that is saved when it is started. */
export function useMilestonePlan(milestone: Milestone): MilestonePlan {
  const sourceId = `starter:${milestone.id}`;
  const defaults = usePlanDefaults();
  const draft = useMemo(() => buildMilestonePlan(milestone, defaults), [milestone, defaults]);
  const savedPlan = usePlanForSource(sourceId);
  const { startPlan, saveAndStartPlan } = usePlanActions();
  if (savedPlan && savedPlan.status !== 'done')
    return { plan: savedPlan, isStarted: true, startPractice: () => startPlan(savedPlan.id) };
  return {
    plan: draft,
    isStarted: false,
    startPractice: () => saveAndStartPlan(draft, { source: 'loop', sourceId }),
  };
}
