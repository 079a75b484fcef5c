import { LEVEL_LABELS, LEVELS, type Level } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { Column, Contours, PictureTile, Row, Text, useIsShortWindow, useTheme } from '../../ui/index.ts';
import { ScoreMark } from '../rounds/score-mark.tsx';

/** `holeScores` are typical scores on three par 4s. */
const LEVEL_DETAILS: Record<Level, { scoreRange: string; holeScores: number[]; description: string }> = {
  beginner: {
    scoreRange: 'New',
    holeScores: [8, 7, 9],
    description: 'New to golf, or yet to score a round.',
  },
  casual: { scoreRange: '100s', holeScores: [6, 5, 6], description: 'A few rounds a year.' },
  regular: { scoreRange: '80s–90s', holeScores: [5, 4, 5], description: 'Out on the course most months.' },
  competitive: {
    scoreRange: '70s',
    holeScores: [4, 3, 4],
    description: 'Single figures, or playing in events.',
  },
};

function LevelPicture({ level }: { level: Level }): ReactNode {
  const { scoreRange, holeScores } = LEVEL_DETAILS[level];
  return (
    <Column
      flex={1}
      gap={6}
      align="center"
      justify="center"
      style={{ backgroundColor: useTheme().colors.hero }}
    >
      <Contours />
      <Text variant="title" color="accent" maxFontSizeMultiplier={1}>
        {scoreRange}
      </Text>
      <Row aria-hidden gap={6}>
        {holeScores.map((strokes, index) => (
          <ScoreMark key={index} strokes={strokes} par={4} color="onHero" />
        ))}
      </Row>
    </Column>
  );
}

export function LevelPicker({ value, onChange }: { value: Level; onChange(level: Level): void }): ReactNode {
  const pictureHeight = useIsShortWindow() ? 96 : 136;
  return (
    <Row role="radiogroup" aria-label="Level" align="stretch" canWrap>
      {LEVELS.map((level) => (
        <PictureTile
          key={level}
          title={LEVEL_LABELS[level]}
          description={LEVEL_DETAILS[level].description}
          picture={<LevelPicture level={level} />}
          pictureHeight={pictureHeight}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Row>
  );
}
