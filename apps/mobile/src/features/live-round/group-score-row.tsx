import { getItemAt } from '@golf/domain/primitives';
import {
  computePlayerTotals,
  formatToPar,
  getPlayerHoles,
  getSideName,
  getSidePlayers,
  isHoleScored,
  MAX_STROKES,
  type HoleScore,
  type Player,
} from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useState, type ReactNode } from 'react';

import { Column, Row, Text } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { getSideLabel } from '../rounds/round-text.ts';
import { describeReceivedStrokes, StrokeDots } from '../rounds/stroke-dots.tsx';
import { useRoundValue } from '../rounds/use-round.ts';
import { MAX_CONTROL_TEXT_SCALE } from './layout-metrics.ts';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { NumberSheet } from './number-sheet.tsx';
import { getQuickScores, ScoreKey, StrokesKey } from './score-key.tsx';

/** Returns who entered `score`, and whether that stops the golfer from changing it. */
function useAuthorship(score: HoleScore, playerIds: string[]): { note: string | null; isLocked: boolean } {
  const { blankRound, player } = useLiveRound();
  const authorId = score.fieldEdits.strokes?.authorId;
  if (authorId === undefined || !isHoleScored(score)) return { note: null, isLocked: false };
  if (authorId === player.id) return { note: 'Entered by you', isLocked: false };
  const authorName = getSideName(blankRound, [authorId]) || 'another player';
  const [isOwnSide, isConfirmed] = [playerIds.includes(player.id), playerIds.includes(authorId)];
  if (isConfirmed) return { note: `Confirmed by ${authorName}`, isLocked: !isOwnSide };
  return {
    note: isOwnSide ? `By ${authorName} · tap it to confirm` : `Entered by ${authorName}`,
    isLocked: false,
  };
}

function RunningScore({ player }: { player: Player }): ReactNode {
  const totals = useRoundValue(useLiveRound().blankRound.id, (round) => computePlayerTotals(round, player));
  if (!totals || totals.holeCount === 0) return null;
  return (
    <Text
      variant="captionStrong"
      color={totals.toPar < 0 ? 'underPar' : 'textMuted'}
      maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      style={{ flexShrink: 0 }}
    >
      {formatToPar(totals.toPar)}
    </Text>
  );
}

/** One-tap scoring for a player, or for a Scramble team. */
export function GroupScoreRow({
  playerIds,
  playOrderIndex,
}: {
  playerIds: string[];
  playOrderIndex: number;
}): ReactNode {
  const { blankRound, player, receivedStrokes } = useLiveRound();
  const sidePlayers = getSidePlayers(blankRound, playerIds);
  const firstPlayer = getItemAt(sidePlayers, 0);
  const { par } = getItemAt(getPlayerHoles(blankRound, firstPlayer), playOrderIndex);
  const [score, changeScore] = useHoleScore(firstPlayer.id, playOrderIndex);
  const { note, isLocked } = useAuthorship(score, playerIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const sideName = getSideName(blankRound, playerIds);
  const strokeCount = receivedStrokes[firstPlayer.id]?.[playOrderIndex] ?? 0;
  const quickScores = getQuickScores(par);
  const isOtherScore = isHoleScored(score) && !quickScores.some((strokes) => strokes === score.strokes);
  const hasLeft =
    !isHoleScored(score) &&
    !playerIds.includes(player.id) &&
    sidePlayers.every(({ status }) => status === 'abandoned');
  const strokesNote = strokeCount === 0 ? null : upperFirst(describeReceivedStrokes(strokeCount));

  return (
    <Column role="group" aria-label={`Score for ${sideName}`} gap={3}>
      <Row gap={6}>
        <SideAvatars round={blankRound} playerIds={playerIds} size={24} />
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
          {getSideLabel(blankRound, playerIds, player)}
        </Text>
        <RunningScore player={firstPlayer} />
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={{ flexGrow: 1 }}
        >
          {hasLeft ? 'Left the round' : (note ?? strokesNote)}
        </Text>
        {!hasLeft && <StrokeDots strokeCount={strokeCount} size={6} />}
      </Row>
      {!hasLeft && (
        <Row gap={5}>
          {quickScores.map((strokes) => (
            <StrokesKey
              key={strokes}
              strokes={strokes}
              par={par}
              isSelected={strokes === score.strokes}
              isDisabled={isLocked && strokes !== score.strokes}
              onSelect={changeScore}
            />
          ))}
          <ScoreKey
            role="button"
            text={isOtherScore ? String(score.strokes ?? 'X') : '···'}
            caption="Other"
            label="Other score"
            isSelected={isOtherScore}
            isDisabled={isLocked && !isOtherScore}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      {isSheetOpen && (
        <NumberSheet
          title={`Strokes for ${sideName}`}
          options={range(1, MAX_STROKES + 1)}
          value={score.strokes}
          actions={[
            { label: 'Picked up', onPress: () => changeScore({ isPickedUp: true }) },
            { label: 'Clear', onPress: () => changeScore({ strokes: null }) },
          ]}
          onSelect={(strokes) => changeScore({ strokes })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
