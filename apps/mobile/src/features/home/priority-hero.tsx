import { getCoachLine } from '@golf/domain/coach-voice';
import type { Diagnosis } from '@golf/domain/diagnosis';
import { sumMinutes, type PlanDraft } from '@golf/domain/practice';
import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { AiNotice, Button, Card, CoachAvatar, Column, Row, Text } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useOpenPlans, usePlanActions, usePlanProposal } from '../practice/use-plans.ts';
import { useProfile } from '../profile/use-profile.ts';

function describeBasis({ topPriority, trackedHoleCount, hasFewRounds }: Diagnosis): string {
  switch (getItemAt(topPriority.evidence, 0).source) {
    case 'rounds':
      if (trackedHoleCount === 0) return 'From your scorecards';
      return `Estimate from ${hasFewRounds ? 'only ' : ''}${trackedHoleCount} holes`;
    case 'history':
      return 'From what you shared';
    case 'level':
      return 'From your level, for now';
    case 'vitality':
      return 'From your Vitality';
  }
}

function listDrillIds(plan: PlanDraft): string[] {
  return plan.items.map((item) => item.drillId);
}

/** The top priority with its evidence, and a plan for it that starts in one tap. */
export function PriorityHero(): ReactNode {
  const { coachStyle } = useProfile();
  const today = toCalendarDate(useNow());
  const diagnosis = useDiagnosis();
  const proposal = usePlanProposal(diagnosis.priorities);
  const openPlans = useOpenPlans();
  const { saveAndStartPlan, startPlan } = usePlanActions();
  const { headline, reason, evidence } = diagnosis.topPriority;
  const hasData =
    diagnosis.sampleRounds.length > 0 ||
    diagnosis.handicapIndex !== null ||
    evidence.some(({ source }) => source === 'history');

  function startPractice(): void {
    const savedPlan = openPlans.find((plan) => isEqual(listDrillIds(plan), listDrillIds(proposal)));
    if (savedPlan) startPlan(savedPlan.id);
    else saveAndStartPlan(proposal, { source: 'planner' });
  }

  return (
    <Column gap={8}>
      <Card variant="hero">
        <Row>
          <CoachAvatar coachStyle={coachStyle} size={42} />
          <Column flex={1}>
            <Text variant="overline" color="accent">
              Work on this next
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {describeBasis(diagnosis)}
            </Text>
          </Column>
          <Button
            variant="onHero"
            size="small"
            label="Why?"
            accessibilityLabel="Why this advice?"
            onPress={() => router.push('/diagnosis')}
          />
        </Row>
        <Column gap={6}>
          <Text role="heading" variant="title" color="onHero">
            {headline}
          </Text>
          <Text color="onHeroMuted" style={{ fontSize: 14, lineHeight: 20 }}>
            {reason} {getCoachLine(coachStyle, hasData ? 'priority' : 'noData', today)}
          </Text>
        </Column>
        <Row>
          <Column flex={1}>
            <Text variant="bodyStrong" color="onHero">
              {proposal.title}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {sumMinutes(proposal.items)} min · {PRACTICE_LOCATION_LABELS[proposal.location]}
            </Text>
          </Column>
          <Button
            variant="accent"
            icon={Play}
            label="Start"
            accessibilityLabel="Start practice"
            style={{ minHeight: 48 }}
            onPress={startPractice}
          />
        </Row>
      </Card>
      <AiNotice />
    </Column>
  );
}
