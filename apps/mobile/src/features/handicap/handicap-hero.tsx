import { findDifferentialSelection, MIN_DIFFERENTIAL_COUNT } from '@golf/domain/handicap';
import { formatHandicapIndex } from '@golf/domain/profile';
import { range } from 'es-toolkit/math/range';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Badge, Card, ColorSchemeContext, Column, Row, Text, useTheme } from '../../ui/index.ts';
import { StepBar } from '../loops/step-bar.tsx';
import { formatPastDate } from '../progress/format-past-date.ts';
import { TrendChart } from '../progress/trend-chart.tsx';
import type { HandicapData } from './handicap-data.ts';

const REQUIRED_NINE_COUNT = MIN_DIFFERENTIAL_COUNT * 2;

function describeSelection({ countingEntries, recentEntries }: HandicapData): string {
  const adjustment = findDifferentialSelection(recentEntries.length)?.adjustment ?? 0;
  const selection =
    countingEntries.length === 1 ? 'Lowest' : `Average of the lowest ${countingEntries.length}`;
  const adjustmentClause = adjustment === 0 ? '' : `, less ${(-adjustment).toFixed(1)} for a short record`;
  return `${selection} of ${recentEntries.length} differentials${adjustmentClause}.`;
}

function PendingEstimate({ entries, unpairedNine }: HandicapData): ReactNode {
  const nineCount = entries.length * 2 + (unpairedNine ? 1 : 0);
  return (
    <>
      <Text role="heading" variant="largeTitle" color="onHero">
        {`Need ${MIN_DIFFERENTIAL_COUNT} rounds`}
      </Text>
      <StepBar isOnHero completions={range(REQUIRED_NINE_COUNT).map((index) => index < nineCount)} />
      <Column gap={2}>
        <Text variant="bodyStrong" color="onHero">
          {`${nineCount * 9} of ${REQUIRED_NINE_COUNT * 9} holes played`}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          Two nines make a round. Past rounds count.
        </Text>
      </Column>
    </>
  );
}

function CurrentEstimate({ data, handicapIndex }: { data: HandicapData; handicapIndex: number }): ReactNode {
  const { colors } = useTheme();
  const now = useServices().clock.getNow();
  const [scrubIndex, setScrubIndex] = useState(-1);
  const { trendPoints } = data;
  const scrubbedPoint = trendPoints[scrubIndex];
  const firstIndex = trendPoints[0]?.value ?? handicapIndex;
  const isLower = handicapIndex < firstIndex;
  return (
    <Column gap={4}>
      <Row justify="space-between" canWrap gap={4}>
        <Text variant="numeral" color="onHero" maxFontSizeMultiplier={1}>
          {formatHandicapIndex(scrubbedPoint?.value ?? handicapIndex)}
        </Text>
        {scrubbedPoint && <Badge tone="onHero" label={formatPastDate(new Date(scrubbedPoint.timeMs), now)} />}
        {!scrubbedPoint && handicapIndex !== firstIndex && (
          <Badge
            tone={isLower ? 'accent' : 'onHero'}
            icon={isLower ? TrendingDown : TrendingUp}
            label={`${isLower ? 'Down' : 'Up'} from ${formatHandicapIndex(firstIndex)}`}
          />
        )}
      </Row>
      <Text variant="caption" color="onHeroMuted">
        {describeSelection(data)}
      </Text>
      {trendPoints.length > 1 && (
        // The hero is dark in both themes.
        <ColorSchemeContext value="dark">
          <TrendChart
            label={`Handicap trend, from ${formatHandicapIndex(firstIndex)} to ${formatHandicapIndex(handicapIndex)}`}
            points={trendPoints}
            color={colors.accent}
            onScrub={setScrubIndex}
          />
        </ColorSchemeContext>
      )}
    </Column>
  );
}

export function HandicapHero({ data }: { data: HandicapData }): ReactNode {
  const { handicapIndex } = data;
  return (
    <Card variant="hero">
      <Column role="group" aria-label="Handicap estimate" gap={handicapIndex === null ? 12 : 2}>
        <Text variant="overline" color="accent">
          Unofficial estimate
        </Text>
        {handicapIndex === null ? (
          <PendingEstimate {...data} />
        ) : (
          <CurrentEstimate data={data} handicapIndex={handicapIndex} />
        )}
      </Column>
    </Card>
  );
}
