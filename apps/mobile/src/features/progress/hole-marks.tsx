import type { PlayerHole } from '@golf/domain/rounds';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Column, Row } from '../../ui/index.ts';
import { ScoreMark } from '../rounds/score-mark.tsx';

interface HoleMarksProps {
  holes: PlayerHole[];
  size?: number;
  style?: ViewStyle;
}

/** The scores of `holes` in their circles and squares, nine to a row. */
export function HoleMarks({ holes, size, style }: HoleMarksProps): ReactNode {
  return (
    <Column gap={6} style={[{ padding: 10 }, style]}>
      {chunk(holes, 9).map((nine, index) => (
        <Row key={index} gap={0} justify="space-between">
          {nine.map(({ playOrderIndex, par, score }) => (
            <ScoreMark
              key={playOrderIndex}
              strokes={score.strokes}
              isPickedUp={score.isPickedUp}
              par={par}
              size={size}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
