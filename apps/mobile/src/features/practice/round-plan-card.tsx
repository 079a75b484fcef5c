import type { PlanDraft, PracticePlan } from '@golf/domain/practice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, SectionHeader, Text } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { PlanCard } from './plan-card.tsx';
import { listPlanSteps } from './use-plan-progress.ts';
import { usePlanActions, usePlanForSource, usePlanProposal } from './use-plans.ts';

interface RoundPlan {
  plan: PlanDraft;
  savedPlan: PracticePlan | undefined;
  evidence: string | undefined;
}

function useRoundPlan(roundId: string): RoundPlan {
  const { priorities } = useDiagnosis(roundId);
  const proposal = usePlanProposal(priorities);
  const savedPlan = usePlanForSource(roundId);
  const plan = savedPlan ?? proposal;
  const mainStep = listPlanSteps(plan.items, []).find(({ drill }) => drill.kind === 'skill');
  return {
    plan,
    savedPlan,
    evidence: priorities.find(({ category }) => category === mainStep?.drill.category)?.reason,
  };
}

/** The plan that follows from the weakest stats of the finished round `roundId`. Pair it with `RoundPlanButton`. */
export function RoundPlanCard({ roundId }: { roundId: string }): ReactNode {
  const { plan, evidence } = useRoundPlan(roundId);
  return (
    <>
      <SectionHeader title="Your next plan" />
      {evidence !== undefined && <Text color="textMuted">{evidence}</Text>}
      <PlanCard plan={plan} />
    </>
  );
}

/** Opens the plan of the round `roundId`, and saves it the first time. */
export function RoundPlanButton({ roundId }: { roundId: string }): ReactNode {
  const { plan, savedPlan } = useRoundPlan(roundId);
  const { savePlan } = usePlanActions();

  function openPlan(): void {
    const planId = savedPlan?.id ?? savePlan(plan, { source: 'round', sourceId: roundId });
    if (planId !== null) router.push(`/plans/${planId}`);
  }

  return <Button label="See my plan" onPress={openPlan} />;
}
