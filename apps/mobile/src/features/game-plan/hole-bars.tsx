import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row, Text, useTheme, type ColorName } from '../../ui/index.ts';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

interface HoleBarsProps {
  bars: readonly { holeNumber: number; value: number; color: ColorName }[];
}

/** A numbered bar for each hole. It is decorative: the text beside it states the finding. */
export function HoleBars({ bars }: HoleBarsProps): ReactNode {
  const { colors } = useTheme();
  const values = bars.map(({ value }) => value);
  const baseValue = Math.min(0, ...values);
  const heightPerUnit = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (Math.max(...values) - baseValue || 1);
  return (
    <Row aria-hidden gap={3} align="flex-end">
      {bars.map(({ holeNumber, value, color }, index) => (
        <Column key={index} flex={1} gap={3}>
          <View
            style={{
              height: MIN_BAR_HEIGHT + (value - baseValue) * heightPerUnit,
              borderRadius: 4,
              backgroundColor: colors[color],
            }}
          />
          <Text
            variant="micro"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1}
            style={{ fontSize: 9, marginHorizontal: -2 }}
          >
            {holeNumber}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
