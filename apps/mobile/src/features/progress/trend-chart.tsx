import { getItemAt } from '@golf/domain/primitives';
import type { TrendPoint } from '@golf/domain/vitality';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stop } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';

import { useServices } from '../../services/services.ts';
import { Row, Text, useTheme } from '../../ui/index.ts';
import { formatPastDate } from './format-past-date.ts';

const PLOT_HEIGHT = 132;
const PLOT_GUTTER = 10;
/** The library reserves this much below the plot. */
const AXIS_HEIGHT = 40;
const END_DOT_SIZE = 14;
/** Without a delay the cursor would capture every scroll that starts on the chart. */
const SCRUB_DELAY_MS = 120;
const RANGE_PADDING_FRACTION = 0.15;

interface TrendChartProps {
  /** Summarizes the trend for screen readers. */
  label: string;
  /** At least two, oldest first. They are drawn at equal intervals. */
  points: TrendPoint[];
  color: string;
  /** Defaults to the extent of `points` and `referenceValue`. */
  valueRange?: { min: number; max: number };
  /** Drawn as a dashed line, and explained by `referenceLabel`. */
  referenceValue?: number;
  referenceLabel?: string;
  /** Receives the index under the finger, or -1 on release. The library keeps the first function that it is given. */
  onScrub(pointIndex: number): void;
}

function computeValueRange(values: number[]): { min: number; max: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0.5, (max - min) * RANGE_PADDING_FRACTION);
  return { min: min - padding, max: max + padding };
}

export const TrendChart = memo(function TrendChart({
  label,
  points,
  color,
  valueRange,
  referenceValue,
  referenceLabel,
  onScrub,
}: TrendChartProps): ReactNode {
  const { colors } = useTheme();
  const { clock, haptics } = useServices();
  const [width, setWidth] = useState(0);
  const data = useMemo(() => points.map(({ timeMs, value }) => ({ timestamp: timeMs, value })), [points]);
  const lastPoint = getItemAt(points, points.length - 1);
  const range =
    valueRange ?? computeValueRange([...points.map(({ value }) => value), referenceValue ?? lastPoint.value]);
  const lastPointY =
    PLOT_GUTTER + ((range.max - lastPoint.value) / (range.max - range.min)) * (PLOT_HEIGHT - 2 * PLOT_GUTTER);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart.Provider data={data} yRange={range} onCurrentIndexChange={onScrub}>
            <LineChart
              width={width - END_DOT_SIZE / 2}
              height={PLOT_HEIGHT + AXIS_HEIGHT}
              yGutter={PLOT_GUTTER}
            >
              <LineChart.Path
                color={color}
                pathProps={{ isTransitionEnabled: false, strokeLinecap: 'round' }}
              >
                <LineChart.Gradient>
                  <Stop offset="0%" stopColor={color} stopOpacity={0.26} />
                  <Stop offset="75%" stopColor={color} stopOpacity={0} />
                </LineChart.Gradient>
                {referenceValue !== undefined && (
                  <LineChart.HorizontalLine
                    at={{ value: referenceValue }}
                    color={colors.borderStrong}
                    lineProps={{ strokeWidth: 1 }}
                  />
                )}
              </LineChart.Path>
              <LineChart.CursorCrosshair
                color={color}
                size={12}
                minDurationMs={SCRUB_DELAY_MS}
                onActivated={haptics.playSelection}
              />
            </LineChart>
          </LineChart.Provider>
        )}
        <View
          style={[
            styles.endDot,
            { top: lastPointY - END_DOT_SIZE / 2, backgroundColor: color, borderColor: colors.surface },
          ]}
        />
      </View>
      <Row justify="space-between">
        {[getItemAt(points, 0), lastPoint].map(({ timeMs }, index) => (
          <Text key={index} variant="micro" color="textMuted">
            {formatPastDate(new Date(timeMs), clock.getNow())}
          </Text>
        ))}
      </Row>
      {referenceLabel !== undefined && (
        <Row gap={8} justify="center" style={styles.legend}>
          <Row gap={3}>
            {[0, 1, 2].map((index) => (
              <View key={index} style={[styles.dash, { backgroundColor: colors.borderStrong }]} />
            ))}
          </Row>
          <Text variant="caption" color="textMuted">
            {referenceLabel}
          </Text>
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 6, overflow: 'hidden' },
  endDot: {
    position: 'absolute',
    right: 0,
    width: END_DOT_SIZE,
    height: END_DOT_SIZE,
    borderRadius: END_DOT_SIZE / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  legend: { marginTop: 6 },
  dash: { width: 4, height: 1.5 },
});
