import { getItemAt } from '@golf/domain/primitives';
import {
  getCardHoles,
  getScoreName,
  getSideName,
  isConfirmedByPlayer,
  isHoleScored,
  MAX_STROKES,
  type HoleScore,
} from '@golf/domain/rounds';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services.ts';
import { Card, Column, IconButton, Notice, Row, Text } from '../../ui/index.ts';
import { StrokeDots } from '../rounds/stroke-dots.tsx';
import { MAX_CONTROL_TEXT_SCALE, SCORING_CONTROL_SIZE, useIsCompact } from './layout-metrics.ts';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { getQuickScores, StrokesKey } from './score-key.tsx';

function useScoreCaption(score: HoleScore, par: number, receivedStrokeCount: number): string {
  const { blankRound, player } = useLiveRound();
  if (score.isPickedUp) {
    const { countedStrokes } = getItemAt(
      getCardHoles({ ...blankRound, scores: [score] }, player),
      score.playOrderIndex,
    );
    return `Picked up · counts as ${countedStrokes}`;
  }
  if (score.strokes === null)
    return receivedStrokeCount === 0 ? 'Tap your score' : `Your net par is ${par + receivedStrokeCount}`;
  if (score.strokes === 1) return 'Hole in one';
  const grossName = getScoreName(score.strokes - par);
  const netName = getScoreName(score.strokes - receivedStrokeCount - par).toLowerCase();
  return receivedStrokeCount === 0 ? grossName : `${grossName} · net ${netName}`;
}

/** The golfer's own strokes: a stepper that starts from par, and one-tap scores. */
export function StrokesEntry({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  const { blankRound, player, holes, receivedStrokes } = useLiveRound();
  const { par } = getItemAt(holes, playOrderIndex);
  const [score, changeScore] = useHoleScore(player.id, playOrderIndex);
  const { strokes, isPickedUp } = score;
  const receivedStrokeCount = receivedStrokes[player.id]?.[playOrderIndex] ?? 0;
  const caption = useScoreCaption(score, par, receivedStrokeCount);
  const buttonProps = { variant: 'secondary', size: isCompact ? SCORING_CONTROL_SIZE : 68 } as const;
  const authorId = score.fieldEdits.strokes?.authorId;

  function stepStrokes(difference: number): void {
    haptics.playSelection();
    changeScore({ strokes: (strokes ?? par) + difference });
  }

  return (
    <>
      <Card gap={4} style={[styles.stepper, isCompact && styles.compactStepper]}>
        <IconButton
          {...buttonProps}
          icon={Minus}
          label="Decrease strokes"
          isDisabled={strokes === 1}
          onPress={() => stepStrokes(-1)}
        />
        <Column flex={1} align="center" accessible aria-live="polite">
          <Text
            variant="numeral"
            color={isHoleScored(score) ? 'text' : 'borderStrong'}
            maxFontSizeMultiplier={1}
            style={isCompact && styles.compactNumeral}
          >
            {strokes ?? (isPickedUp ? 'X' : '?')}
          </Text>
          <Row gap={5}>
            <StrokeDots strokeCount={receivedStrokeCount} size={6} />
            <Text
              variant="captionStrong"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
            >
              {caption}
            </Text>
          </Row>
        </Column>
        <IconButton
          {...buttonProps}
          icon={Plus}
          label="Increase strokes"
          isDisabled={strokes === MAX_STROKES}
          onPress={() => stepStrokes(1)}
        />
      </Card>
      <Row
        role="radiogroup"
        aria-label="Strokes"
        gap={isCompact ? 6 : 8}
        align="stretch"
        style={!isCompact && styles.tallKeys}
      >
        {getQuickScores(par).map((option) => (
          <StrokesKey
            key={option}
            strokes={option}
            par={par}
            isSelected={option === strokes}
            onSelect={changeScore}
          />
        ))}
      </Row>
      {authorId !== undefined && isHoleScored(score) && !isConfirmedByPlayer(score) && (
        <Notice
          message={`${getSideName(blankRound, [authorId]) || 'Another player'} entered this for you.`}
          action={{ label: 'Confirm', onPress: () => changeScore({ strokes, isPickedUp }) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 140, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  compactStepper: { minHeight: 86, paddingVertical: 2, paddingBottom: 6, paddingHorizontal: 10 },
  compactNumeral: { fontSize: 52, lineHeight: 54 },
  tallKeys: { minHeight: 64 },
});
