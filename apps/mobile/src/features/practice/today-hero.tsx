import type { DrillLog, PlanDraft, PracticePlan } from '@golf/domain/practice';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AiNotice, Button, Column, Row, Text, Touchable, type ButtonProps } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { PlanHero } from './plan-hero.tsx';
import { describePlanTiming, describeStepStatus } from './plan-labels.ts';
import { SafetyNotice } from './safety-notice.tsx';
import { listPlanSteps, usePlanProgress, type PlanStep } from './use-plan-progress.ts';
import { usePlanActions, usePlanProposal } from './use-plans.ts';

const HERO_PADDING = 18;

function StepPreview(step: PlanStep): ReactNode {
  const { drill, log } = step;
  return (
    <Touchable style={styles.step} onPress={() => router.push(`/drills/${drill.id}`)}>
      <Column style={log && styles.loggedPicture}>
        <DiagramThumbnail diagram={drill.diagram} width="100%" />
      </Column>
      <Column>
        <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.1}>
          {drill.name}
        </Text>
        <Text variant="micro" color={log ? 'accent' : 'onHeroMuted'} maxFontSizeMultiplier={1.2}>
          {describeStepStatus(step)}
        </Text>
      </Column>
    </Touchable>
  );
}

interface TodayHeroProps {
  plan: PlanDraft;
  logs: DrillLog[];
  overline: string;
  primaryAction: ButtonProps;
  secondaryAction: ButtonProps;
}

function TodayHero({ plan, logs, overline, primaryAction, secondaryAction }: TodayHeroProps): ReactNode {
  return (
    <>
      <PlanHero plan={plan} overline={overline} hasLocationPicture={false}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.steps}
        >
          {listPlanSteps(plan.items, logs).map((step) => (
            <StepPreview key={step.drill.id} {...step} />
          ))}
        </ScrollView>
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

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -HERO_PADDING },
  steps: { flexGrow: 1, gap: 8, paddingHorizontal: HERO_PADDING },
  step: { flexGrow: 1, width: 102, maxWidth: 174, gap: 6 },
  loggedPicture: { opacity: 0.4 },
});
