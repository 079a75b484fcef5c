import { getItemAt } from '@golf/domain/primitives';
import { RECENT_ROUND_COUNT } from '@golf/domain/progress';
import { describeBaseline, STATS, type StatKey } from '@golf/domain/stats';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, Card, Row, SectionHeader, Sheet, Text } from '../../ui/index.ts';
import { RecentStrokesLostCard } from '../diagnosis/strokes-lost-card.tsx';
import { useDiagnosis } from '../diagnosis/use-diagnosis.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { FairwayCard } from './fairway-card.tsx';
import { MetricChart } from './metric-chart.tsx';
import { NoRoundsState } from './no-rounds-state.tsx';
import { computeStatsData } from './progress-data.ts';
import { ScoringHero } from './scoring-hero.tsx';
import { StatTile } from './stat-tile.tsx';
import { TitledCard } from './titled-card.tsx';

const STAT_DEFINITIONS: Record<StatKey, string> = {
  fairways: 'How often your tee shot on a par 4 or 5 finishes on the fairway.',
  greens: 'How often you reach the green with two putts left for par.',
  upAndDowns: 'How often you miss the green, then need only one chip and one putt.',
  sandSaves: 'How often you need only two shots from a bunker by the green.',
  putts: 'Your putts over 18 holes. Fewer is better.',
  threePutts: 'Greens where you took three putts or more, over 18 holes. Fewer is better.',
  penalties: 'Your penalty strokes over 18 holes. Fewer is better.',
};

export function StatsSection(): ReactNode {
  const finishedRounds = useFinishedRounds();
  const diagnosis = useDiagnosis();
  const { baseline, sampleRounds } = diagnosis;
  const { scoreTrend, statTrends, scoreFrequencies, fairwayCounts } = useMemo(
    () => computeStatsData(finishedRounds, sampleRounds),
    [finishedRounds, sampleRounds],
  );
  // The sheet keeps its stat while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, trendIndex: 0 });
  if (scoreTrend.points.length === 0) {
    return (
      <NoRoundsState
        illustration="scorecard"
        title="Know your game"
        message="Score a round to see where your shots go."
      />
    );
  }
  const { statKey, points } = getItemAt(statTrends, sheet.trendIndex);
  return (
    <>
      <ScoringHero scoreTrend={scoreTrend} frequencies={scoreFrequencies} />
      <RecentStrokesLostCard
        diagnosis={diagnosis}
        footer={
          <Button
            variant="link"
            size="small"
            label="What to work on"
            trailingIcon={ArrowRight}
            onPress={() => router.push('/diagnosis')}
          />
        }
      />
      {scoreTrend.points.length > 1 && (
        <TitledCard title="Score to par, round by round">
          <MetricChart metricKey="scoreToPar" points={scoreTrend.points} baseline={baseline} />
        </TitledCard>
      )}
      <FairwayCard counts={fairwayCounts} />
      <SectionHeader title={`Against a ${describeBaseline(baseline)}`} />
      <Row canWrap gap={12} align="stretch">
        {statTrends.map((trend, trendIndex) => (
          <StatTile
            key={trend.statKey}
            trend={trend}
            baseline={baseline}
            onPress={() => setSheet({ isOpen: true, trendIndex })}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        Your last {RECENT_ROUND_COUNT} rounds, per 18 holes, and the {RECENT_ROUND_COUNT} before. Handicap
        averages are Shot Scope’s.
      </Text>
      <Sheet
        isOpen={sheet.isOpen}
        title={STATS[statKey].label}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      >
        <Text color="textMuted">{STAT_DEFINITIONS[statKey]}</Text>
        <Card>
          <MetricChart metricKey={statKey} points={points} baseline={baseline} />
        </Card>
      </Sheet>
    </>
  );
}
