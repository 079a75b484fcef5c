import type { PlanDraft } from '@golf/domain/practice';
import type { ReactNode } from 'react';

import { AiNotice, Card, Column, Text } from '../../ui/index.ts';
import { describeDrill, DrillRow } from '../drills/drill-row.tsx';
import { describePlanSetting } from './plan-labels.ts';
import { SafetyNotice } from './safety-notice.tsx';
import { SessionChart } from './session-chart.tsx';
import { listPlanSteps } from './use-plan-progress.ts';

interface PlanCardProps {
  plan: PlanDraft;
  /** Turn off only on a screen that always shows the notice itself. */
  hasAiNotice?: boolean;
  /** The plan's buttons. */
  children?: ReactNode;
}

/** A saved or proposed plan with its safety note. */
export function PlanCard({ plan, hasAiNotice = true, children }: PlanCardProps): ReactNode {
  const steps = listPlanSteps(plan.items, []);
  return (
    <Card gap={10}>
      <Column>
        <Text role="heading" variant="subheading">
          {plan.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {describePlanSetting(plan)}
        </Text>
      </Column>
      <SessionChart steps={steps} />
      <Column>
        {steps.map(({ item, drill }) => (
          <DrillRow key={drill.id} drill={drill} subtitle={describeDrill(drill, item.minutes)} />
        ))}
      </Column>
      <SafetyNotice plan={plan} />
      {children}
      {hasAiNotice && <AiNotice />}
    </Card>
  );
}
