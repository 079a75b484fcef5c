import { stageAttemptType } from '@golf/domain/loops';
import { CATEGORIES } from '@golf/domain/skills';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { EmptyState } from '../../ui/index.ts';
import { useGolferRecord } from '../diagnosis/use-diagnosis.ts';
import { DrillEffectsCard } from './drill-effects-card.tsx';
import { LatestBreakthroughs } from './latest-breakthroughs.tsx';
import { computeInsights } from './progress-data.ts';
import { RecurringFaultsCard } from './recurring-faults-card.tsx';
import { VitalityChartCard } from './vitality-chart-card.tsx';
import { VitalityHero } from './vitality-hero.tsx';

export function VitalitySection(): ReactNode {
  const record = useGolferRecord();
  const stageAttempts = useDocuments(stageAttemptType);
  const now = useNow();
  const params = useLocalSearchParams<{ category?: string }>();
  const { drillEffects, breakthroughs, recurringFaults } = useMemo(
    () => computeInsights(record, stageAttempts, now),
    [record, stageAttempts, now],
  );
  const sources = [record.finishedRounds, record.drillLogs, record.historyEntries, breakthroughs];
  if (sources.every((items) => items.length === 0)) {
    return (
      <EmptyState
        illustration="chart"
        title="Watch it grow"
        message="Rounds and drills build Vitality in six parts of your game."
        actions={[
          { label: 'Build a plan', onPress: () => router.push('/planner') },
          { label: 'Start a round', variant: 'link', onPress: () => router.push('/rounds/new') },
        ]}
      />
    );
  }
  const selectedCategory = CATEGORIES.find((category) => category === params.category) ?? 'putting';
  return (
    <>
      <VitalityHero
        selectedCategory={selectedCategory}
        onSelectCategory={(category) => router.setParams({ category })}
      />
      <VitalityChartCard category={selectedCategory} />
      <DrillEffectsCard effects={drillEffects} finishedRounds={record.finishedRounds} />
      <RecurringFaultsCard faults={recurringFaults} now={now} />
      <LatestBreakthroughs breakthroughs={breakthroughs} now={now} />
    </>
  );
}
