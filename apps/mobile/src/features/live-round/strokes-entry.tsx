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
import { Card, Column, IconButton, Notice, RADIUS, Row, Text, useIsShortWindow } from '../../ui/index.ts';
import { StrokeDots } from '../rounds/stroke-dots.tsx';
import { MAX_CONTROL_TEXT_SCALE, SCORING_CONTROL_SIZE } from './layout-metrics.ts';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { getQuickScores, StrokesKey } from './score-key.tsx';

interface ScoreCaption {
  title: string;
  detail: string | null;
}

function useScoreCaption(score: HoleScore, par: number, receivedStrokeCount: number): ScoreCaption {
  const { blankRound, player } = useLiveRound();
  const { strokes, isPickedUp, playOrderIndex } = score;
  if (isPickedUp) {
    const { countedStrokes } = getItemAt(
      getCardHoles({ ...blankRound, scores: [score] }, player),
      playOrderIndex,
    );
    return { title: 'Picked up', detail: `Counts as ${countedStrokes}` };
  }
  const netPar = par + receivedStrokeCount;
  if (strokes === null)
    return { title: 'Your score', detail: netPar === par ? null : `Net par is ${netPar}` };
  return {
    title: strokes === 1 ? 'Hole in one' : getScoreName(strokes - par),
    detail: netPar === par ? null : `Net ${getScoreName(strokes - netPar).toLowerCase()}`,
  };
}

/** The golfer's own strokes: a stepper that starts from par, and one-tap scores. */
export function StrokesEntry({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { haptics } = useServices();
  const isCompact = useIsShortWindow();
  const { blankRound, player, holes, receivedStrokes } = useLiveRound();
  const { par } = getItemAt(holes, playOrderIndex);
  const [score, changeScore] = useHoleScore(player.id, playOrderIndex);
  const { strokes, isPickedUp } = score;
  const receivedStrokeCount = receivedStrokes[player.id]?.[playOrderIndex] ?? 0;
  const caption = useScoreCaption(score, par, receivedStrokeCount);
  const buttonProps = { variant: 'secondary', size: SCORING_CONTROL_SIZE } as const;
  const authorId = score.fieldEdits.strokes?.authorId;

  function stepStrokes(difference: number): void {
    haptics.playSelection();
    changeScore({ strokes: (strokes ?? par) + difference });
  }

  return (
    <>
      {authorId !== undefined && isHoleScored(score) && !isConfirmedByPlayer(score) && (
        <Notice
          message={`${getSideName(blankRound, [authorId]) || 'Another player'} entered this for you.`}
          action={{ label: 'Confirm', onPress: () => changeScore({ strokes, isPickedUp }) }}
        />
      )}
      <Card gap={4} style={[styles.stepper, isCompact && styles.compactStepper]}>
        <IconButton
          {...buttonProps}
          icon={Minus}
          label="Decrease strokes"
          isDisabled={strokes === 1}
          onPress={() => stepStrokes(-1)}
        />
        <Row flex={1} justify="center" gap={12} accessible aria-live="polite">
          <Text
            variant="numeral"
            color={isHoleScored(score) ? 'text' : 'borderStrong'}
            maxFontSizeMultiplier={1}
            style={isCompact ? styles.compactNumeral : styles.numeral}
          >
            {strokes ?? (isPickedUp ? 'X' : '?')}
          </Text>
          <Column style={styles.caption}>
            <Text variant="subheading" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
              {caption.title}
            </Text>
            {caption.detail !== null && (
              <Row gap={5}>
                <Text
                  variant="captionStrong"
                  color="textMuted"
                  maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
                >
                  {caption.detail}
                </Text>
                <StrokeDots strokeCount={receivedStrokeCount} size={6} />
              </Row>
            )}
          </Column>
        </Row>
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
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: 8, borderRadius: RADIUS.pill },
  compactStepper: { padding: 0, borderWidth: 0 },
  numeral: { fontSize: 56, lineHeight: 60 },
  compactNumeral: { fontSize: 46, lineHeight: 52 },
  caption: { minWidth: 84 },
  tallKeys: { minHeight: 64 },
});
