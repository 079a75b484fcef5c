import type { TrendPoint } from '@golf/domain/vitality';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services.ts';
import { Row, Text } from '../../ui/index.ts';
import { formatPastDate } from './format-past-date.ts';

interface ChartReadoutProps {
  value: number;
  caption: string;
  isPositive?: boolean;
  /** Replaces `value` and `caption` while a finger is on the chart. */
  scrubbedPoint: TrendPoint | undefined;
  formatValue(value: number): string;
}

/** The large figure above a chart. */
export function ChartReadout({
  value,
  caption,
  isPositive,
  scrubbedPoint,
  formatValue,
}: ChartReadoutProps): ReactNode {
  const { clock } = useServices();
  return (
    <Row align="baseline">
      <Text variant="numeral" maxFontSizeMultiplier={1.1} style={styles.value}>
        {formatValue(scrubbedPoint?.value ?? value)}
      </Text>
      <Text variant="captionStrong" color={isPositive && !scrubbedPoint ? 'positive' : 'textMuted'}>
        {scrubbedPoint ? `on ${formatPastDate(new Date(scrubbedPoint.timeMs), clock.getNow())}` : caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 46, lineHeight: 52, letterSpacing: -1, flexShrink: 0 },
});
