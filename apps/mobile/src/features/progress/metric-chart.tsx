import { METRICS, type MetricKey } from '@golf/domain/progress';
import { describeBaseline, STATS, type Baseline } from '@golf/domain/stats';
import type { TrendPoint } from '@golf/domain/vitality';
import { useState, type ReactNode } from 'react';

import { CATEGORY_COLORS, Column, Text, useTheme } from '../../ui/index.ts';
import { ChartReadout } from './chart-readout.tsx';
import { formatMetric } from './format-metric.ts';
import { TrendChart } from './trend-chart.tsx';

interface MetricChartProps {
  metricKey: MetricKey;
  /** One per round, oldest first. */
  points: TrendPoint[];
  baseline: Baseline;
}

function useMetricColor(metricKey: MetricKey): string {
  const { colors } = useTheme();
  return metricKey === 'scoreToPar' ? colors.primary : CATEGORY_COLORS[STATS[metricKey].category];
}

export function MetricChart({ metricKey, points, baseline }: MetricChartProps): ReactNode {
  const color = useMetricColor(metricKey);
  const [scrubIndex, setScrubIndex] = useState(-1);
  const latestPoint = points.at(-1);
  if (!latestPoint)
    return (
      <Text color="textMuted">Not tracked in your latest rounds. Mark it as you score to see the trend.</Text>
    );
  const formatValue = (value: number): string => formatMetric(metricKey, value);
  const referenceLabel = `A ${describeBaseline(baseline)} averages ${formatValue(baseline[metricKey])}`;
  return (
    <Column gap={4}>
      <ChartReadout
        value={latestPoint.value}
        caption={METRICS[metricKey].unit === 'percent' ? 'latest round' : 'latest, per 18 holes'}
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
