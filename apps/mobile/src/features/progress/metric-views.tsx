import { formatCount } from '@golf/domain/primitives';
import { isImprovement, METRICS, RECENT_ROUND_COUNT, type MetricKey } from '@golf/domain/progress';
import { describeBaseline, formatStatValue, STATS, type Baseline } from '@golf/domain/stats';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CATEGORY_COLORS, Column, Icon, ProgressBar, Row, Text, useTheme } from '../../ui/index.ts';
import { ChartReadout } from './chart-readout.tsx';
import { formatChange } from './format-change.ts';
import type { KeyedTrend } from './progress-data.ts';
import { TrendChart } from './trend-chart.tsx';

/** Where the target's marker sits on a tile's bar. */
const TARGET_FRACTION = 0.6;

interface MetricProps {
  trend: KeyedTrend;
  baseline: Baseline;
}

function formatMetric(metricKey: MetricKey, value: number): string {
  return metricKey === 'scoreToPar' ? formatChange(value) : formatStatValue(metricKey, value);
}

function useMetricColor(metricKey: MetricKey): string {
  const { colors } = useTheme();
  return metricKey === 'scoreToPar' ? colors.primary : CATEGORY_COLORS[STATS[metricKey].category];
}

export function MetricChart({ trend, baseline }: MetricProps): ReactNode {
  const { metricKey, points, recentValue, previousValue } = trend;
  const color = useMetricColor(metricKey);
  const [scrubIndex, setScrubIndex] = useState(-1);
  if (recentValue === null)
    return (
      <Text color="textMuted">Not tracked in your latest rounds. Mark it as you score to see the trend.</Text>
    );
  const formatValue = (value: number): string => formatMetric(metricKey, value);
  const caption =
    previousValue === null
      ? `over ${formatCount(points.length, 'round')}`
      : `last ${RECENT_ROUND_COUNT} rounds, was ${formatValue(previousValue)}`;
  const referenceLabel = `A ${describeBaseline(baseline)} averages ${formatValue(baseline[metricKey])}`;
  return (
    <Column gap={4}>
      <ChartReadout
        value={recentValue}
        caption={caption}
        isPositive={isImprovement(metricKey, recentValue - (previousValue ?? recentValue))}
        scrubbedPoint={points[scrubIndex]}
        formatValue={formatValue}
      />
      {points.length < 2 ? (
        <Text variant="caption" color="textMuted">
          {referenceLabel}. One more round draws your trend.
        </Text>
      ) : (
        <TrendChart
          label={`${METRICS[metricKey].label} by round. ${referenceLabel}.`}
          points={points}
          color={color}
          referenceValue={baseline[metricKey]}
          referenceLabel={referenceLabel}
          onScrub={setScrubIndex}
        />
      )}
    </Column>
  );
}

function DirectionLabel({ metricKey, recentValue, previousValue }: KeyedTrend): ReactNode {
  if (recentValue === null || previousValue === null) return null;
  if (formatMetric(metricKey, recentValue) === formatMetric(metricKey, previousValue)) return null;
  const isBetter = isImprovement(metricKey, recentValue - previousValue);
  const color = isBetter ? 'positive' : 'danger';
  return (
    <Row gap={4}>
      <Icon icon={recentValue > previousValue ? TrendingUp : TrendingDown} size={14} color={color} />
      <Text variant="micro" color={color}>
        {isBetter ? 'Better' : 'Worse'}
      </Text>
    </Row>
  );
}

/** Above 1 beats the target, whichever direction is better for the metric. */
function computeTargetRatio({ trend: { metricKey, recentValue }, baseline }: MetricProps): number {
  if (recentValue === null) return 0;
  const ratio = recentValue / baseline[metricKey];
  return METRICS[metricKey].unit === 'percent' ? ratio : 1 / ratio;
}

export function MetricTile({ trend, baseline, onPress }: MetricProps & { onPress(): void }): ReactNode {
  const { metricKey, recentValue } = trend;
  const { label } = METRICS[metricKey];
  const color = useMetricColor(metricKey);
  const targetRatio = computeTargetRatio({ trend, baseline });
  const targetText = `Target ${formatMetric(metricKey, baseline[metricKey])}${targetRatio >= 1 ? ' met' : ''}`;
  return (
    <Card gap={6} style={styles.tile} onPress={onPress}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Row justify="space-between" canWrap gap={4}>
        <Text variant="title">{recentValue === null ? '–' : formatMetric(metricKey, recentValue)}</Text>
        <DirectionLabel {...trend} />
      </Row>
      <Column aria-hidden>
        <ProgressBar
          label={label}
          fraction={TARGET_FRACTION * targetRatio}
          markerFraction={TARGET_FRACTION}
          color={color}
          height={6}
        />
      </Column>
      <Text variant="caption" color="textMuted">
        {recentValue === null ? 'Not tracked' : targetText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%', flexGrow: 1 } });
