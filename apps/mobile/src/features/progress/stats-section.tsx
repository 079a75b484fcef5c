import { getItemAt } from '@golf/domain/primitives';
import { METRICS, RECENT_ROUND_COUNT, type MetricKey } from '@golf/domain/progress';
import { describeBaseline } from '@golf/domain/stats';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, Card, Row, SectionHeader, Sheet, Text } from '../../ui/index.ts';
import { StrokesLostBars } from '../diagnosis/strokes-lost-bars.tsx';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { MetricChart, MetricTile } from './metric-views.tsx';
import { NoRoundsState } from './no-rounds-state.tsx';
import { computeMetricTrends } from './progress-data.ts';
import { TitledCard } from './titled-card.tsx';

const STAT_DEFINITIONS: Partial<Record<MetricKey, string>> = {
  fairways: 'How often your tee shot on a par 4 or 5 finishes on the fairway.',
  greens: 'How often you reach the green with two putts left for par.',
  upAndDowns: 'How often you miss the green, then need only one chip and one putt.',
  sandSaves: 'How often you need only two shots from a bunker by the green.',
};

export function StatsSection(): ReactNode {
  const finishedRounds = useFinishedRounds();
  const { baseline, strokesLost, trackedHoleCount } = useDiagnosis();
  const [scoreTrend, ...statTrends] = useMemo(() => computeMetricTrends(finishedRounds), [finishedRounds]);
  // The sheet keeps its stat while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, trendIndex: 0 });
  if (!scoreTrend || scoreTrend.points.length === 0) {
    return (
      <NoRoundsState
        illustration="scorecard"
        title="See where your shots go"
        message="Score a round with putts and fairways, and compare your game with the next handicap step."
      />
    );
  }
  const sheetTrend = getItemAt(statTrends, sheet.trendIndex);
  const definition = STAT_DEFINITIONS[sheetTrend.metricKey];
  const baselineName = describeBaseline(baseline);
  return (
    <>
      <TitledCard
        title="Where your shots go"
        caption={
          strokesLost
            ? `Shots a round against a ${baselineName}, estimated from ${trackedHoleCount} recent holes and adjusted for course difficulty.`
            : 'Add putts and fairways as you score, and this shows which part of your game costs the most.'
        }
      >
        {strokesLost && <StrokesLostBars strokesLost={strokesLost} />}
        <Button
          variant="secondary"
          size="small"
          label="What to work on"
          trailingIcon={ArrowRight}
          onPress={() => router.push('/diagnosis')}
        />
      </TitledCard>
      <TitledCard title="Score to par">
        <MetricChart trend={scoreTrend} baseline={baseline} />
      </TitledCard>
      <SectionHeader title={`Against a ${baselineName}`} />
      <Row canWrap gap={12} align="stretch">
        {statTrends.map((trend, trendIndex) => (
          <MetricTile
            key={trend.metricKey}
            trend={trend}
            baseline={baseline}
            onPress={() => setSheet({ isOpen: true, trendIndex })}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        Your last {RECENT_ROUND_COUNT} rounds, per 18 holes, with the trend from the {RECENT_ROUND_COUNT}{' '}
        before. Targets are Shot Scope’s published averages.
      </Text>
      <Sheet
        isOpen={sheet.isOpen}
        title={METRICS[sheetTrend.metricKey].label}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      >
        {definition !== undefined && <Text color="textMuted">{definition}</Text>}
        <Card>
          <MetricChart trend={sheetTrend} baseline={baseline} />
        </Card>
      </Sheet>
    </>
  );
}
