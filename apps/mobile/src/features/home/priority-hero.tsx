import { getCoachLine } from '@golf/domain/coach-voice';
import type { Diagnosis } from '@golf/domain/diagnosis';
import type { PlanDraft } from '@golf/domain/practice';
import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import { Button, Card, CoachAvatar, Column, OBJECT_COLORS, Row, Text } from '../../ui/index.ts';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { describePlanSetting } from '../practice/plan-labels.ts';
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

  // The limits on text scale keep Start in view on a small phone.
  return (
    <Card variant="hero" gap={10}>
      <Row>
        <Column flex={1}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
            Work on this next
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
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
        <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.15}>
          {headline}
        </Text>
        <Text color="onHeroMuted" style={styles.reason}>
          {reason}
        </Text>
      </Column>
      <Row>
        <Column flex={1}>
          <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.3}>
            {proposal.title}
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
            {describePlanSetting(proposal)}
          </Text>
        </Column>
        <Button
          variant="accent"
          icon={Play}
          label="Start"
          accessibilityLabel="Start practice"
          style={styles.start}
          onPress={startPractice}
        />
      </Row>
      <Row style={styles.coach}>
        <CoachAvatar coachStyle={coachStyle} size={40} />
        <Column flex={1} gap={2}>
          <Text variant="caption" color="onHero">
            {getCoachLine(coachStyle, hasData ? 'priority' : 'noData', today)}
          </Text>
          <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.25}>
            AI may be wrong. Practice safely.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { fontSize: 14, lineHeight: 20 },
  start: { minHeight: 48 },
  coach: {
    margin: -18,
    marginTop: 4,
    paddingHorizontal: 18,
    paddingVertical: 10,
    backgroundColor: OBJECT_COLORS.shadow,
  },
});
