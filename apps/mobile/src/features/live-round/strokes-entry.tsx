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
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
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

const COMPACT_KEY_COUNT = 4;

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

/** Returns par to triple bogey, shifted as far as is needed to include `strokes`. */
function getCompactScores(par: number, strokes: number): number[] {
  const lowestStrokes = clamp(par, strokes - COMPACT_KEY_COUNT + 1, strokes);
  return range(lowestStrokes, lowestStrokes + COMPACT_KEY_COUNT);
}

/** The golfer's own strokes: a stepper that starts from par, and one-tap scores. A short window joins them in one row. */
export function StrokesEntry({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { haptics } = useServices();
  const isCompact = useIsShortWindow();
  const { blankRound, player, holes, receivedStrokes } = useLiveRound();
  const { par } = getItemAt(holes, playOrderIndex);
  const [score, changeScore] = useHoleScore(player.id, playOrderIndex);
  const { strokes, isPickedUp } = score;
  const receivedStrokeCount = receivedStrokes[player.id]?.[playOrderIndex] ?? 0;
  const caption = useScoreCaption(score, par, receivedStrokeCount);
  const authorId = score.fieldEdits.strokes?.authorId;
  const needsConfirmation = authorId !== undefined && isHoleScored(score) && !isConfirmedByPlayer(score);

  function renderStepButton(step: 1 | -1): ReactNode {
    return (
      <IconButton
        variant="secondary"
        size={SCORING_CONTROL_SIZE}
        icon={step > 0 ? Plus : Minus}
        label={step > 0 ? 'Increase strokes' : 'Decrease strokes'}
        isDisabled={strokes === (step > 0 ? MAX_STROKES : 1)}
        onPress={() => {
          haptics.playSelection();
          changeScore({ strokes: (strokes ?? par) + step });
        }}
      />
    );
  }

  const captionTexts = (
    <>
      <Text variant="subheading" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
        {caption.title}
      </Text>
      {caption.detail !== null && (
        <Row gap={5}>
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
            {caption.detail}
          </Text>
          <StrokeDots strokeCount={receivedStrokeCount} size={6} />
        </Row>
      )}
    </>
  );
  return (
    <>
      {needsConfirmation && (
        <Notice
          message={`${getSideName(blankRound, [authorId]) || 'Another player'} entered this for you.`}
          action={{ label: 'Confirm', onPress: () => changeScore({ strokes, isPickedUp }) }}
        />
      )}
      {isCompact && !needsConfirmation && (
        <Row justify="space-between" accessible aria-live="polite" style={styles.compactCaption}>
          {captionTexts}
        </Row>
      )}
      {!isCompact && (
        <Card gap={4} style={styles.stepper}>
          {renderStepButton(-1)}
          <Row flex={1} justify="center" gap={12} accessible aria-live="polite">
            <Text
              variant="numeral"
              color={isHoleScored(score) ? 'text' : 'borderStrong'}
              maxFontSizeMultiplier={1}
              style={styles.numeral}
            >
              {strokes ?? (isPickedUp ? 'X' : '?')}
            </Text>
            <Column style={styles.caption}>{captionTexts}</Column>
          </Row>
          {renderStepButton(1)}
        </Card>
      )}
      <Row gap={3}>
        {isCompact && renderStepButton(-1)}
        <Row role="radiogroup" aria-label="Strokes" flex={1} gap={isCompact ? 3 : 8}>
          {(isCompact ? getCompactScores(par, strokes ?? par) : getQuickScores(par)).map((option) => (
            <StrokesKey
              key={option}
              strokes={option}
              par={par}
              isSelected={option === strokes}
              onSelect={changeScore}
            />
          ))}
        </Row>
        {isCompact && renderStepButton(1)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: 8, borderRadius: RADIUS.pill },
  numeral: { fontSize: 56, lineHeight: 60 },
  caption: { minWidth: 84 },
  compactCaption: { marginBottom: -4 },
});
