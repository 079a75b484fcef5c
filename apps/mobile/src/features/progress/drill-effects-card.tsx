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
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text, Touchable } from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { formatChange } from './format-change.ts';
import { formatMetric } from './format-metric.ts';
import { TitledCard } from './titled-card.tsx';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

function describeMetricChange({ metricKey, valueBefore, valueAfter }: MetricChange): string {
  const textBefore = formatMetric(metricKey, valueBefore);
  const textAfter = formatMetric(metricKey, valueAfter);
  const outcome =
    textBefore === textAfter ? `stayed at ${textAfter}` : `went from ${textBefore} to ${textAfter}`;
  return `${METRICS[metricKey].label} ${outcome}`;
}

interface EffectRowProps {
  effect: DrillEffect;
  finishedRounds: readonly FinishedRound[];
}

function EffectRow({ effect, finishedRounds }: EffectRowProps): ReactNode {
  const { drillId, category, vitalityChange, timesMs, isProvisional } = effect;
  const metricChange = useMemo(() => computeMetricChange(effect, finishedRounds), [effect, finishedRounds]);
  const drill = findDrill(drillId);
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/drills/${drillId}`)}>
      {drill && <DiagramThumbnail diagram={drill.diagram} />}
      <Column flex={1}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {drill?.name ?? `${CATEGORY_LABELS[category]} drill`}
        </Text>
        <Row gap={4} canWrap style={styles.figures}>
          <Text variant="captionStrong" color={vitalityChange > 0 ? 'positive' : 'textMuted'}>
            {formatChange(vitalityChange)} Vitality{isProvisional && ' so far'}
          </Text>
          <Text variant="caption" color="textMuted">
            ({formatCount(timesMs.length, 'session')})
          </Text>
        </Row>
        {metricChange && (
          <Text variant="caption" color="textMuted">
            {describeMetricChange(metricChange)}
          </Text>
        )}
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
  return (
    <TitledCard
      title="Drills that helped"
      caption={`What changed, on average, in the ${EFFECT_WINDOW_DAYS} days after each. Rounds and other drills play a part too.`}
    >
      {effects.slice(0, rowCount).map((effect) => (
        <EffectRow key={effect.drillId} effect={effect} finishedRounds={finishedRounds} />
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
  figures: { rowGap: 0 },
});
