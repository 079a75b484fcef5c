import { isImprovement } from '@golf/domain/progress';
import { formatStatValue, STATS, type Baseline } from '@golf/domain/stats';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CATEGORY_COLORS, CategoryIcon, Icon, Row, Text } from '../../ui/index.ts';
import { BaselineBars } from './baseline-bars.tsx';
import type { StatTrend } from './progress-data.ts';

const MAX_TILE_TEXT_SCALE = 1.2;

function DirectionLabel({ statKey, recentValue, previousValue }: StatTrend): ReactNode {
  if (recentValue === null || previousValue === null) return null;
  const previousText = formatStatValue(statKey, previousValue);
  if (formatStatValue(statKey, recentValue) === previousText) return null;
  const isBetter = isImprovement(statKey, recentValue - previousValue);
  const color = isBetter ? 'positive' : 'danger';
  return (
    <Row gap={4}>
      <Icon icon={recentValue > previousValue ? TrendingUp : TrendingDown} size={14} color={color} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
        {isBetter ? 'Better' : 'Worse'}: was {previousText}
      </Text>
    </Row>
  );
}

interface StatTileProps {
  trend: StatTrend;
  baseline: Baseline;
  onPress(): void;
}

export function StatTile({ trend, baseline, onPress }: StatTileProps): ReactNode {
  const { statKey, recentValue } = trend;
  const { label, category } = STATS[statKey];
  const isBehind = recentValue !== null && isImprovement(statKey, baseline[statKey] - recentValue);
  return (
    <Card gap={6} style={styles.tile} onPress={onPress}>
      <Row gap={6}>
        <CategoryIcon category={category} size={16} />
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {label}
        </Text>
      </Row>
      {recentValue === null ? (
        <Text variant="caption" color="textMuted">
          Not tracked
        </Text>
      ) : (
        <>
          <Row justify="space-between" align="baseline" canWrap gap={4}>
            <Text variant="title" maxFontSizeMultiplier={1}>
              {formatStatValue(statKey, recentValue)}
            </Text>
            <Text variant="micro" color={isBehind ? 'danger' : 'positive'} maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
              {isBehind ? 'Behind' : 'Ahead'}
            </Text>
          </Row>
          <BaselineBars statKey={statKey} value={recentValue} baseline={baseline} color={CATEGORY_COLORS[category]} />
          <DirectionLabel {...trend} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%', flexGrow: 1, padding: 14 } });
