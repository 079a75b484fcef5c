import { formatStandingValue } from '@golf/domain/formats';
import type { ReactNode } from 'react';

import { Column, OBJECT_COLORS, Text } from '../../ui/index.ts';

export const PENALTY_COLOR = '#FFB4A8';

/** The signed `points` of an award or penalty, on a disc. */
export function PointsBadge({ points, size = 32 }: { points: number; size?: number }): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 1.5,
        borderColor: OBJECT_COLORS.forest,
        backgroundColor: points > 0 ? OBJECT_COLORS.lime : PENALTY_COLOR,
      }}
    >
      <Text
        variant="subheading"
        color="onAccent"
        aria-live="polite"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.42 }}
      >
        {formatStandingValue(points, 'signedPoints')}
      </Text>
    </Column>
  );
}
