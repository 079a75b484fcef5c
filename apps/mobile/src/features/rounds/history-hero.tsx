import { formatDate } from '@golf/domain/primitives';
import { computePlayerTotals } from '@golf/domain/rounds';
import { mean } from 'es-toolkit/math/mean';
import { useMemo, useState, type ReactNode } from 'react';

import { Card, ColorSchemeContext, Text, useTheme } from '../../ui/index.ts';
import { TrendChart } from '../progress/trend-chart.tsx';
import { FigureRow } from './figure-row.tsx';
import { useFinishedRounds } from './use-finished-rounds.ts';

const RECENT_ROUND_COUNT = 5;
const CHART_ROUND_COUNT = 20;

/** The golfer's 18-hole scores and their trend. It renders nothing before the second score. */
export function HistoryHero(): ReactNode {
  const { colors } = useTheme();
  const finishedRounds = useFinishedRounds();
  const [scrubbedIndex, setScrubbedIndex] = useState(-1);
  const { scores, chartPoints } = useMemo(() => {
    const points = finishedRounds
      .filter(({ holes, isScramble }) => holes.length === 18 && !isScramble)
      .map(({ round, player }) => ({
        timeMs: Date.parse(round.startedAt),
        value: computePlayerTotals(round, player).strokes,
      }));
    return { scores: points.map(({ value }) => value), chartPoints: points.slice(-CHART_ROUND_COUNT) };
  }, [finishedRounds]);
  if (scores.length < 2) return null;

  const recentScores = scores.slice(-RECENT_ROUND_COUNT);
  const scrubbedPoint = chartPoints[scrubbedIndex];
  return (
    <Card variant="hero" gap={6} style={{ marginBottom: 10 }}>
      <Text variant="overline" color="accent">
        Your 18-hole scores
      </Text>
      <FigureRow
        figures={[
          scrubbedPoint
            ? { label: formatDate(scrubbedPoint.timeMs, 'short'), value: scrubbedPoint.value }
            : { label: `Last ${recentScores.length}`, value: mean(recentScores).toFixed(1) },
          { label: 'Average', value: mean(scores).toFixed(1) },
          { label: 'Best', value: Math.min(...scores) },
        ]}
      />
      {/* A hero is dark in both themes. */}
      <ColorSchemeContext value="dark">
        <TrendChart
          label={`Your last scores, oldest first: ${chartPoints.map(({ value }) => value).join(', ')}`}
          points={chartPoints}
          color={colors.accent}
          referenceValue={mean(scores)}
          onScrub={setScrubbedIndex}
        />
      </ColorSchemeContext>
    </Card>
  );
}
