import type { DrillLog, PlanDraft, PracticePlan } from '@golf/domain/practice';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { AiNotice, Button, Column, Icon, Row, Text, type ButtonProps } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { PlanHero } from './plan-hero.tsx';
import { describePlanTiming } from './plan-labels.ts';
import { SafetyNotice } from './safety-notice.tsx';
import { listPlanSteps, usePlanProgress } from './use-plan-progress.ts';
import { usePlanActions, usePlanProposal } from './use-plans.ts';

const MAX_LISTED_STEP_COUNT = 5;

interface TodayHeroProps {
  plan: PlanDraft;
  logs: DrillLog[];
  overline: string;
  primaryAction: ButtonProps;
  secondaryAction: ButtonProps;
}

function TodayHero({ plan, logs, overline, primaryAction, secondaryAction }: TodayHeroProps): ReactNode {
  const steps = listPlanSteps(plan.items, logs);
  return (
    <>
      <PlanHero plan={plan} overline={overline}>
        <Column gap={6}>
          {steps.slice(0, MAX_LISTED_STEP_COUNT).map(({ item, drill, log }) => (
            <Row key={drill.id} gap={8}>
              <Icon icon={log ? CircleCheck : Circle} size={16} color={log ? 'accent' : 'onHeroMuted'} />
              <Text color={log ? 'onHeroMuted' : 'onHero'} style={{ flex: 1 }}>
                {drill.name}
              </Text>
              <Text variant="caption" color="onHeroMuted">
                {log?.isSkipped ? 'Skipped' : `${item.minutes} min`}
              </Text>
            </Row>
          ))}
          {steps.length > MAX_LISTED_STEP_COUNT && (
            <Text variant="caption" color="onHeroMuted">
              and {steps.length - MAX_LISTED_STEP_COUNT} more
            </Text>
          )}
        </Column>
        <Row canWrap>
          <Button variant="onHero" size="small" {...secondaryAction} />
          <Button variant="accent" size="small" icon={Play} style={{ flexGrow: 1 }} {...primaryAction} />
        </Row>
      </PlanHero>
      <SafetyNotice plan={plan} logs={logs} />
      <AiNotice />
    </>
  );
}

export function SavedPlanHero({ plan, today }: { plan: PracticePlan; today: string }): ReactNode {
  const { items, logs } = usePlanProgress(plan);
  const { startPlan } = usePlanActions();
  return (
    <TodayHero
      plan={{ ...plan, items }}
      logs={logs}
      overline={describePlanTiming(plan, today)}
      primaryAction={{
        label: plan.status === 'inProgress' ? 'Resume' : 'Start',
        onPress: () => startPlan(plan.id),
      }}
      secondaryAction={{ label: 'See plan', onPress: () => router.push(`/plans/${plan.id}`) }}
    />
  );
}

export function ProposedPlanHero(): ReactNode {
  const plan = usePlanProposal(useDiagnosis().priorities);
  const { saveAndStartPlan } = usePlanActions();
  return (
    <TodayHero
      plan={plan}
      logs={[]}
      overline="Coach’s pick for today"
      primaryAction={{ label: 'Start', onPress: () => saveAndStartPlan(plan, { source: 'planner' }) }}
      secondaryAction={{ label: 'Change', onPress: () => router.push(`/planner?location=${plan.location}`) }}
    />
  );
}
