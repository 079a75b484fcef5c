import { formatToPar, getScoreName, MAX_STROKES, type HoleScoreValues } from '@golf/domain/rounds';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';

import { Row, useIsShortWindow } from '../../ui/index.ts';
import { getQuickScores, ScoreKey } from '../live-round/score-key.tsx';

export type EnteredScore = Pick<HoleScoreValues, 'strokes' | 'isPickedUp'>;

const LOW_SCORES = range(1, 11);
const HIGH_SCORES = range(6, MAX_STROKES + 1);

/** Every score in a fixed position, so that a card can be typed without looking. Only the captions follow `par`. */
export function ScoreKeypad({
  par,
  onEnter,
}: {
  par: number;
  onEnter(score: EnteredScore): void;
}): ReactNode {
  const columnCount = useIsShortWindow() ? 6 : 4;
  const [isShowingHighScores, setIsShowingHighScores] = useState(false);

  function enterScore(score: EnteredScore): void {
    setIsShowingHighScores(false);
    onEnter(score);
  }

  const keys = [
    ...(isShowingHighScores ? HIGH_SCORES : LOW_SCORES).map((strokes) => ({
      text: String(strokes),
      caption: getQuickScores(par).includes(strokes)
        ? getScoreName(strokes - par)
        : formatToPar(strokes - par),
      onPress: () => enterScore({ strokes, isPickedUp: false }),
    })),
    {
      text: isShowingHighScores ? '1–5' : '11+',
      caption: 'More',
      onPress: () => setIsShowingHighScores(!isShowingHighScores),
    },
    {
      text: 'X',
      caption: 'Pickup',
      onPress: () => enterScore({ strokes: null, isPickedUp: true }),
    },
  ];
  return chunk(keys, columnCount).map((rowKeys, rowIndex) => (
    <Row key={rowIndex} gap={6}>
      {rowKeys.map((keyProps) => (
        <ScoreKey
          key={keyProps.text}
          role="button"
          label={`${keyProps.text}, ${keyProps.caption}`}
          isSelected={false}
          {...keyProps}
        />
      ))}
    </Row>
  ));
}
