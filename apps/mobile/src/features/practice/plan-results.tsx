import {
  countTargets,
  drillLogType,
  listPersonalBests,
  sumMinutes,
  type PracticePlan,
} from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { CoachAvatar, ListCard, Notice, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { FigureRow } from '../rounds/figure-row.tsx';
import { VitalityChangesCard } from '../vitality/vitality-changes-card.tsx';
import { DrillResultRow } from './drill-result-row.tsx';
import { PlanHero } from './plan-hero.tsx';
import { usePlanProgress } from './use-plan-progress.ts';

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
  const { scoredCount, metCount } = countTargets(logs, level);
  const figures = [
    { label: 'Minutes', value: sumMinutes(completedLogs) },
    { label: 'Drills', value: `${completedLogs.length}/${steps.length}` },
    ...(scoredCount > 0 ? [{ label: 'Targets', value: `${metCount}/${scoredCount}` }] : []),
  ];
  return (
    <>
      <PlanHero plan={plan} overline={overline} subtitle={PRACTICE_LOCATION_LABELS[plan.location]}>
        <FigureRow figures={figures} variant={steps.length < 10 ? 'largeTitle' : 'heading'} />
        {coachLine !== undefined && (
          <Row>
            <CoachAvatar coachStyle={coachStyle} size={40} />
            <Text color="onHero" style={{ flex: 1 }}>
              {coachLine}
            </Text>
          </Row>
        )}
      </PlanHero>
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
          <DrillResultRow key={step.drill.id} step={step} />
        ))}
      </ListCard>
    </>
  );
}
