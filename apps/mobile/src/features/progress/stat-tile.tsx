import { isImprovement } from '@golf/domain/progress';
import { formatStatValue, STATS, type Baseline, type StatKey } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CategoryIcon, Column, ProgressBar, Row, Text, useTheme } from '../../ui/index.ts';
import type { StatTrend } from './progress-data.ts';

const MAX_TILE_TEXT_SCALE = 1.2;
/** Where the larger of the value and the baseline sits on the bar. */
const MAX_BAR_FRACTION = 0.85;

/** The bar's length is `value` and its marker is `baselineValue`, so too many putts overshoot the marker. */
function BaselineGauge({
  statKey,
  value,
  baselineValue,
}: {
  statKey: StatKey;
  value: number;
  baselineValue: number;
}): ReactNode {
  const { colors } = useTheme();
  const baselineText = formatStatValue(statKey, baselineValue);
  const isEqual = formatStatValue(statKey, value) === baselineText;
  const isBehind = !isEqual && isImprovement(statKey, baselineValue - value);
  const color = isBehind ? 'danger' : 'positive';
  const advice = value > baselineValue ? 'Cut to' : 'Raise to';
  const result = isEqual ? 'Matches' : 'Beats';
  const scale = MAX_BAR_FRACTION / Math.max(value, baselineValue);
  return (
    <>
      <Column aria-hidden>
        <ProgressBar
          label={STATS[statKey].label}
          fraction={value * scale}
          markerFraction={baselineValue * scale}
          color={colors[color]}
        />
      </Column>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
        {isBehind ? advice : result} {baselineText}
      </Text>
    </>
  );
}

interface StatTileProps {
  trend: StatTrend;
  baseline: Baseline;
  onPress(): void;
}

export function StatTile({ trend, baseline, onPress }: StatTileProps): ReactNode {
  const { statKey, recentValue, previousValue } = trend;
  const { label, category } = STATS[statKey];
  return (
    <Card gap={6} style={styles.tile} onPress={onPress}>
      <Row gap={6}>
        <CategoryIcon category={category} size={16} />
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {label}
        </Text>
      </Row>
      <Row justify="space-between" align="baseline" canWrap gap={4}>
        <Text variant="title" maxFontSizeMultiplier={1}>
          {formatStatValue(statKey, recentValue)}
        </Text>
        {previousValue !== null && (
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            was {formatStatValue(statKey, previousValue)}
          </Text>
        )}
      </Row>
      {recentValue === null ? (
        <Text variant="caption" color="textMuted">
          Not tracked
        </Text>
      ) : (
        <BaselineGauge statKey={statKey} value={recentValue} baselineValue={baseline[statKey]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%', flexGrow: 1, padding: 14 } });
