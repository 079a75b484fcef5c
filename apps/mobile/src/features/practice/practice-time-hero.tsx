import { computePracticeMonths, drillLogType, sumMinutes } from '@golf/domain/practice';
import { formatDate } from '@golf/domain/primitives';
import { CATEGORIES, CATEGORY_LABELS } from '@golf/domain/skills';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { Card, CATEGORY_COLORS, Column, Row, Text } from '../../ui/index.ts';

const MAX_BAR_HEIGHT = 84;

function formatDuration(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** The minutes practiced in each of the last six months, by category. */
export function PracticeTimeHero(): ReactNode {
  const allLogs = useDocuments(drillLogType);
  const now = useNow();
  const months = useMemo(() => computePracticeMonths(allLogs, now), [allLogs, now]);
  const maxMinutes = Math.max(...months.map(({ minutes }) => minutes));
  const categories = CATEGORIES.filter((category) =>
    months.some(({ logs }) => logs.some((log) => log.category === category)),
  );
  if (maxMinutes === 0) return null;
  return (
    <Card variant="hero" gap={10} style={styles.hero}>
      <Column gap={2}>
        <Text variant="overline" color="accent">
          Last 6 months
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {formatDuration(sumMinutes(months))} of practice
        </Text>
      </Column>
      <Row gap={8} align="flex-end">
        {months.map(({ date, minutes, logs }) => (
          <Column
            key={date}
            flex={1}
            gap={3}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'monthAndYear')}, ${minutes} minutes`}
          >
            <Text variant="captionStrong" color="onHero" align="center" maxFontSizeMultiplier={1.2}>
              {minutes}
            </Text>
            <Column gap={1} style={[styles.bar, { height: (MAX_BAR_HEIGHT * minutes) / maxMinutes }]}>
              {categories.map((category) => {
                const flex = sumMinutes(logs.filter((log) => log.category === category));
                return (
                  flex > 0 && (
                    <View key={category} style={{ flex, backgroundColor: CATEGORY_COLORS[category] }} />
                  )
                );
              })}
            </Column>
            <Text variant="micro" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'shortMonth')}
            </Text>
          </Column>
        ))}
      </Row>
      <Row canWrap gap={2}>
        {categories.map((category) => (
          <Row key={category} gap={4} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: CATEGORY_COLORS[category] }]} />
            <Text variant="micro" color="onHeroMuted">
              {CATEGORY_LABELS[category]}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: 12 },
  bar: { flexDirection: 'column-reverse', borderRadius: 7, overflow: 'hidden' },
  legendEntry: { marginRight: 8 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
