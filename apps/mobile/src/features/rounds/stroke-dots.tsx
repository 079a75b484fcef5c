import { formatCount } from '@golf/domain/primitives';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, useTheme } from '../../ui/index.ts';

export function describeReceivedStrokes(strokeCount: number): string {
  if (strokeCount === 0) return 'no strokes';
  return `${strokeCount > 0 ? 'gets' : 'gives'} ${formatCount(Math.abs(strokeCount), 'stroke')}`;
}

/** One dot per handicap stroke received. A stroke given back by a plus handicap is hollow. */
export function StrokeDots({ strokeCount, size = 4 }: { strokeCount: number; size?: number }): ReactNode {
  const { primary } = useTheme().colors;
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: primary,
    backgroundColor: strokeCount > 0 ? primary : undefined,
  };
  return (
    <Row aria-hidden gap={2}>
      {range(Math.abs(strokeCount)).map((index) => (
        <View key={index} style={dotStyle} />
      ))}
    </Row>
  );
}
