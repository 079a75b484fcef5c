import { formatCount } from '@golf/domain/primitives';
import { RECENT_ROUND_COUNT, type MetricTrend } from '@golf/domain/progress';
import type { ScoreBucket, ScoreFrequency } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Column, createThemedStyles, Row, Text } from '../../ui/index.ts';
import { formatChange } from './format-change.ts';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

const BUCKET_LABELS: Record<ScoreBucket, string> = {
  [-1]: 'Birdies',
  0: 'Pars',
  1: 'Bogeys',
  2: 'Doubles',
  3: 'Worse',
};

function ScoreHistogram({ frequencies }: { frequencies: ScoreFrequency[] }): ReactNode {
  const styles = useStyles();
  const maxHoleCount = Math.max(...frequencies.map(({ holeCount }) => holeCount));
  return (
    <Row gap={6} align="flex-end">
      {frequencies.map(({ toPar, holeCount }) => (
        <Column key={toPar} accessible flex={1} gap={4}>
          <Text variant="subheading" color="onHero" align="center" maxFontSizeMultiplier={1.2}>
            {holeCount.toFixed(1)}
          </Text>
          <View
            style={[
              toPar > 0 ? styles.overParBar : styles.parBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * holeCount) / maxHoleCount) },
            ]}
          />
          <Text variant="micro" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.1}>
            {BUCKET_LABELS[toPar]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface ScoringHeroProps {
  scoreTrend: MetricTrend;
  /** Empty when every round was entered as a total. */
  frequencies: ScoreFrequency[];
}

/** The average score to par, over the holes that make up an average round. */
export function ScoringHero({ scoreTrend, frequencies }: ScoringHeroProps): ReactNode {
  const { points, recentValue, previousValue } = scoreTrend;
  if (recentValue === null) return null;
  return (
    <Card variant="hero">
      <Column>
        <Text variant="overline" color="accent">
          Your average round
        </Text>
        <Row justify="space-between" canWrap gap={4}>
          <Text
            variant="numeral"
            color="onHero"
            maxFontSizeMultiplier={1}
            style={{ fontSize: 56, lineHeight: 64 }}
          >
            {formatChange(recentValue)}
          </Text>
          {previousValue !== null && (
            <Badge
              tone={recentValue < previousValue ? 'accent' : 'onHero'}
              label={`Was ${formatChange(previousValue)}`}
            />
          )}
        </Row>
        <Text variant="caption" color="onHeroMuted">
          To par over 18 holes, from{' '}
          {formatCount(Math.min(points.length, RECENT_ROUND_COUNT), 'recent round')}.
        </Text>
      </Column>
      {frequencies.length > 0 && <ScoreHistogram frequencies={frequencies} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  parBar: { borderRadius: 8, backgroundColor: colors.accent },
  overParBar: { borderRadius: 8, backgroundColor: colors.onHeroMuted, opacity: 0.55 },
}));
