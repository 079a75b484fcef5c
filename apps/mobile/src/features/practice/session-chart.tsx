import { DRILL_KIND_LABELS, type DrillKind } from '@golf/domain/drills';
import { sumMinutes } from '@golf/domain/practice';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme } from '../../ui/index.ts';
import type { PlanStep } from './use-plan-progress.ts';

const KIND_STYLES: Record<DrillKind, { height: number; opacity: number }> = {
  recovery: { height: 12, opacity: 0.5 },
  warmUp: { height: 12, opacity: 0.3 },
  skill: { height: 21, opacity: 0.62 },
  test: { height: 30, opacity: 1 },
};

/** One bar for each of `steps`: its width is the drill's time, and its height rises from warm-up to test. */
export function SessionChart({
  steps,
  isOnHero,
}: {
  steps: readonly PlanStep[];
  isOnHero?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isOnHero ? colors.accent : colors.primary;
  return (
    <Column gap={6}>
      <Row aria-hidden gap={3} align="flex-end">
        {steps.map(({ item, drill }) => (
          <View
            key={drill.id}
            style={[styles.bar, KIND_STYLES[drill.kind], { flex: item.minutes, backgroundColor }]}
          />
        ))}
      </Row>
      <Row justify="space-between" gap={6} align="flex-start">
        {uniq(steps.map(({ drill }) => drill.kind)).map((kind) => (
          <Text
            key={kind}
            variant="micro"
            maxFontSizeMultiplier={1.2}
            color={isOnHero ? 'onHeroMuted' : 'textMuted'}
          >
            {kind === 'test' ? 'Test' : DRILL_KIND_LABELS[kind]}{' '}
            {sumMinutes(steps.filter(({ drill }) => drill.kind === kind).map(({ item }) => item))} min
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 6 } });
