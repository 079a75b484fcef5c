import type { ReactNode } from 'react';

import { Column, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { StrokeDots } from '../rounds/stroke-dots.tsx';

/** The holes of `playOrder`, highlighted where `strokes` has a handicap stroke. */
export function StrokeStrip({ playOrder, strokes }: { playOrder: number[]; strokes: number[] }): ReactNode {
  const { colors } = useTheme();
  const strokeHoleNumbers = playOrder.filter((_holeNumber, index) => strokes[index]);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Holes with strokes: ${strokeHoleNumbers.join(', ') || 'none'}`}
      gap={1.5}
      align="flex-start"
    >
      {playOrder.map((holeNumber, index) => (
        <Column key={index} flex={1} gap={3} align="center">
          <Column
            style={{
              alignSelf: 'stretch',
              paddingVertical: 4,
              borderRadius: RADIUS.small / 2,
              backgroundColor: strokes[index] ? colors.primary : colors.surfaceMuted,
            }}
          >
            <Text
              variant="micro"
              color={strokes[index] ? 'onPrimary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1}
              style={{ fontSize: 10 }}
            >
              {holeNumber}
            </Text>
          </Column>
          <StrokeDots strokeCount={strokes[index] ?? 0} />
        </Column>
      ))}
    </Row>
  );
}
