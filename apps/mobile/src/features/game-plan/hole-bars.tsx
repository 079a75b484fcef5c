import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme, type ColorName } from '../../ui/index.ts';

const ZERO_BAR_HEIGHT = 3;
const CHART_HEIGHT = 44;

interface HoleBarsProps {
  bars: readonly { holeNumber: number; value: number; color: ColorName }[];
  /** The smallest range of values that fills the height, so that a small difference looks small. */
  minRange: number;
}

/** A numbered bar for each hole, downward for a negative value. It is decorative: the text beside it states the finding. */
export function HoleBars({ bars, minRange }: HoleBarsProps): ReactNode {
  const { colors } = useTheme();
  const values = bars.map(({ value }) => value);
  const minValue = Math.min(0, ...values);
  const heightPerUnit = CHART_HEIGHT / Math.max(minRange, Math.max(0, ...values) - minValue);
  return (
    <Row aria-hidden gap={3} align="flex-end">
      {bars.map(({ holeNumber, value, color }, index) => (
        <Column key={index} flex={1} gap={3} style={styles.hole}>
          <View
            style={{
              height: ZERO_BAR_HEIGHT + Math.abs(value) * heightPerUnit,
              marginBottom: (Math.min(0, value) - minValue) * heightPerUnit,
              borderRadius: 4,
              backgroundColor: colors[color],
            }}
          />
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1} style={styles.holeNumber}>
            {holeNumber}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  hole: { maxWidth: 38 },
  holeNumber: { fontSize: 9, marginHorizontal: -2, textAlign: 'center' },
});
