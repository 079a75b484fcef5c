import { formatStatValue, type Baseline, type StatKey } from '@golf/domain/stats';
import type { ReactNode } from 'react';

import { Column, ProgressBar, Row, Text, useTheme } from '../../ui/index.ts';

/** A full track would read as 100%. */
const MAX_BAR_FRACTION = 0.85;

interface BaselineBarsProps {
  statKey: StatKey;
  value: number;
  baseline: Baseline;
}

/** Two bars on one scale from zero, so the longer is always the larger value, whichever is better. */
export function BaselineBars({ statKey, value, baseline }: BaselineBarsProps): ReactNode {
  const { colors } = useTheme();
  const baselineValue = baseline[statKey];
  const baselineLabel = baseline.handicap === 0 ? 'Scratch' : `${baseline.handicap} handicap`;
  const bars = [
    { label: 'You', value, color: colors.primary, textColor: 'text' },
    { label: baselineLabel, value: baselineValue, color: colors.borderStrong, textColor: 'textMuted' },
  ] as const;
  return bars.map((bar) => (
    <Column key={bar.label} accessible gap={2}>
      <Row justify="space-between" align="baseline" gap={4}>
        <Text variant="micro" color={bar.textColor} maxFontSizeMultiplier={1.1}>
          {bar.label}
        </Text>
        <Text
          variant="captionStrong"
          color={bar.textColor}
          maxFontSizeMultiplier={1.2}
          style={{ flexShrink: 0 }}
        >
          {formatStatValue(statKey, bar.value)}
        </Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar
          label={bar.label}
          fraction={(MAX_BAR_FRACTION * bar.value) / Math.max(value, baselineValue)}
          color={bar.color}
        />
      </Column>
    </Column>
  ));
}
