import { findDrill } from '@golf/domain/drills';
import { formatCount } from '@golf/domain/primitives';
import {
  computeMetricChange,
  EFFECT_WINDOW_DAYS,
  METRICS,
  type DrillEffect,
  type MetricChange,
} from '@golf/domain/progress';
import type { FinishedRound } from '@golf/domain/rounds';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CATEGORY_COLORS,
  CategoryTile,
  Column,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { formatChange } from './format-change.ts';
import { TitledCard } from './titled-card.tsx';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

function describeMetricChange({ metricKey, change, sampleCount }: MetricChange): string {
  const { label, unit } = METRICS[metricKey];
  const changeText =
    Math.abs(change) < 0.05
      ? 'unchanged'
      : `${formatChange(change)} ${unit === 'percent' ? 'percentage points' : 'a round'}`;
  return `${label} ${changeText} afterward (${formatCount(sampleCount, 'time')})`;
}

interface EffectRowProps {
  effect: DrillEffect;
  metricChange: MetricChange | null;
  largestChange: number;
}

function EffectRow({ effect, metricChange, largestChange }: EffectRowProps): ReactNode {
  const { drillId, category, vitalityChange, timesMs, isProvisional } = effect;
  const name = findDrill(drillId)?.name ?? `${CATEGORY_LABELS[category]} drill`;
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/drills/${drillId}`)}>
      <CategoryTile category={category} size={40} />
      <Column flex={1} gap={4}>
        <Row justify="space-between" align="baseline">
          <Text variant="bodyStrong">
            {name}
            <Text variant="caption" color="textMuted">
              {` · ${formatCount(timesMs.length, 'time')}${isProvisional ? ', so far' : ''}`}
            </Text>
          </Text>
          <Text variant="bodyStrong" isTabular style={styles.change}>
            {formatChange(vitalityChange)}
          </Text>
        </Row>
        <Column aria-hidden>
          <ProgressBar
            label={name}
            fraction={vitalityChange / largestChange}
            color={CATEGORY_COLORS[category]}
            height={6}
          />
        </Column>
        <Text variant="caption" color="textMuted">
          {metricChange ? describeMetricChange(metricChange) : 'No rounds before and after to compare'}
        </Text>
      </Column>
    </Touchable>
  );
}

export function DrillEffectsCard({
  effects,
  finishedRounds,
}: {
  effects: readonly DrillEffect[];
  finishedRounds: readonly FinishedRound[];
}): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (effects.length === 0) {
    return (
      <TitledCard
        title="Drills that helped"
        caption="Rate a few drills, and this shows which ones moved your Vitality and your stats."
      >
        <Button
          variant="secondary"
          size="small"
          label="Build a plan"
          onPress={() => router.push('/planner')}
        />
      </TitledCard>
    );
  }
  const largestChange = Math.max(1, ...effects.map((effect) => effect.vitalityChange));
  return (
    <TitledCard
      title="Drills that helped"
      caption={`Average Vitality change in the ${EFFECT_WINDOW_DAYS} days after each drill. Rounds and other drills play a part too.`}
    >
      {effects.slice(0, rowCount).map((effect) => (
        <EffectRow
          key={effect.drillId}
          effect={effect}
          metricChange={computeMetricChange(effect, finishedRounds)}
          largestChange={largestChange}
        />
      ))}
      {effects.length > rowCount && (
        <Button
          variant="secondary"
          size="small"
          label="More drills"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  change: { flexShrink: 0 },
});
