import { getDrillTarget } from '@golf/domain/drills';
import {
  drillLogType,
  getQualityLabel,
  listPersonalBests,
  sumMinutes,
  type PracticePlan,
} from '@golf/domain/practice';
import type { Level } from '@golf/domain/skills';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { Card, CoachAvatar, Column, ListCard, Notice, Row, Text } from '../../ui/index.ts';
import { DrillRow } from '../drills/drill-row.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { VitalityChangesCard } from '../vitality/vitality-changes-card.tsx';
import { usePlanProgress, type PlanStep } from './use-plan-progress.ts';

function describeOutcome({ drill: { measure }, log }: PlanStep, level: Level): string {
  if (!log || log.isSkipped) return 'Skipped';
  const rating = log.quality === null ? 'Done' : getQualityLabel(log.quality);
  return measure && log.result !== null
    ? `${log.result} of ${measure.maximum} · target ${getDrillTarget(measure, level)} · ${rating}`
    : rating;
}

function Figure({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <Column>
      <Text variant="largeTitle" color="onHero">
        {value}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
    </Column>
  );
}

/** The totals, personal bests, Vitality changes and drill results of the finished `plan`. */
export function PlanResults({
  plan,
  overline,
  coachLine,
}: {
  plan: PracticePlan;
  overline: string;
  coachLine?: string;
}): ReactNode {
  const { level, coachStyle } = useProfile();
  const { steps, logs } = usePlanProgress(plan);
  const allLogs = useDocuments(drillLogType);
  const personalBests = useMemo(() => listPersonalBests(allLogs), [allLogs]);
  const completedLogs = logs.filter((log) => !log.isSkipped);
  const targetOutcomes = steps.flatMap(({ drill: { measure }, log }) =>
    measure && log && log.result !== null ? [log.result >= getDrillTarget(measure, level)] : [],
  );
  return (
    <>
      <Card variant="hero" gap={16}>
        <Column gap={4}>
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text role="heading" variant="title" color="onHero">
            {plan.title}
          </Text>
        </Column>
        <Row gap={26} canWrap style={{ rowGap: 8 }}>
          <Figure value={sumMinutes(completedLogs)} label="Minutes" />
          <Figure value={`${completedLogs.length}/${steps.length}`} label="Drills" />
          {targetOutcomes.length > 0 && (
            <Figure
              value={`${targetOutcomes.filter(Boolean).length}/${targetOutcomes.length}`}
              label="Targets"
            />
          )}
        </Row>
        {coachLine !== undefined && (
          <Row>
            <CoachAvatar coachStyle={coachStyle} size={40} />
            <Text color="onHero" style={{ flex: 1 }}>
              {coachLine}
            </Text>
          </Row>
        )}
      </Card>
      {steps.map(
        ({ drill, log }) =>
          log &&
          personalBests.includes(log) && (
            <Notice
              key={drill.id}
              tone="accent"
              icon={Trophy}
              message={`Personal best: ${log.result} in ${drill.name}`}
              action={{
                label: 'Share',
                accessibilityLabel: `Share your best in ${drill.name}`,
                onPress: () => router.push(`/share/best/${log.id}`),
              }}
            />
          ),
      )}
      <VitalityChangesCard eventIds={logs.map((log) => log.id)} />
      <ListCard>
        {steps.map((step) => (
          <DrillRow
            key={step.drill.id}
            drill={step.drill}
            subtitle={describeOutcome(step, level)}
            onPress={() => router.push(`/drills/${step.drill.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
