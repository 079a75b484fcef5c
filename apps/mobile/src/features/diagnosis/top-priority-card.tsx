import type { Diagnosis, Signal } from '@golf/domain/diagnosis';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import { computeStatValue, STAT_KEYS, STATS, type StatKey } from '@golf/domain/stats';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  CategoryPicture,
  ColorSchemeContext,
  Column,
  Icon,
  RADIUS,
  Row,
  Text,
  useTheme,
} from '../../ui/index.ts';
import { BaselineBars } from './baseline-bars.tsx';

const SOURCE_ICONS: Record<Signal['source'], LucideIcon> = {
  rounds: Flag,
  history: NotebookPen,
  level: Lightbulb,
  vitality: Activity,
};

function StatComparison({ statKey, diagnosis }: { statKey: StatKey; diagnosis: Diagnosis }): ReactNode {
  const { colors } = useTheme();
  const { baseline, sampleStats } = diagnosis;
  return (
    <Column gap={6} style={[styles.comparison, { backgroundColor: colors.scrim }]}>
      <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.3}>
        {STATS[statKey].label}
      </Text>
      {/* The hero is dark in both themes. */}
      <ColorSchemeContext value="dark">
        <BaselineBars
          statKey={statKey}
          value={computeStatValue(statKey, sampleStats[statKey]) ?? 0}
          baseline={baseline}
        />
      </ColorSchemeContext>
    </Column>
  );
}

/** The top priority, with its category's stats against the baseline and its evidence. */
export function TopPriorityCard({ diagnosis }: { diagnosis: Diagnosis }): ReactNode {
  const { category, headline, evidence } = diagnosis.topPriority;
  const statKeys = STAT_KEYS.filter(
    (statKey) => STATS[statKey].category === category && diagnosis.sampleStats[statKey].holeCount > 0,
  );
  return (
    <Card variant="hero" gap={10}>
      <Row gap={12}>
        <Column flex={1} gap={4}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
            First · {CATEGORY_LABELS[category]}
          </Text>
          <Text role="heading" variant="heading" color="onHero" maxFontSizeMultiplier={1.25}>
            {headline}
          </Text>
        </Column>
        <CategoryPicture category={category} style={styles.picture} />
      </Row>
      {statKeys.length > 0 && (
        <Row gap={8} align="stretch">
          {statKeys.map((statKey) => (
            <StatComparison key={statKey} statKey={statKey} diagnosis={diagnosis} />
          ))}
        </Row>
      )}
      {evidence.map(({ source, text }) => (
        <Row key={text} gap={8} align="flex-start">
          <Icon icon={SOURCE_ICONS[source]} size={16} color="accent" />
          <Text variant="caption" color="onHeroMuted">
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: 72, height: 64, borderRadius: RADIUS.control },
  comparison: { flex: 1, padding: 12, borderRadius: RADIUS.control },
});
