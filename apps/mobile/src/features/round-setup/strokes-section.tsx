import { computeReceivedStrokes, getScoringSides } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import { getSideName, type Round } from '@golf/domain/rounds';
import { sum } from 'es-toolkit/math/sum';
import { capitalize } from 'es-toolkit/string/capitalize';
import { useState, type ReactNode } from 'react';

import { Column, ListCard, Row, SectionHeader, Text } from '../../ui/index.ts';
import { GameSelector } from '../games/game-selector.tsx';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { describeReceivedStrokes } from '../rounds/stroke-dots.tsx';
import { StrokeStrip } from './stroke-strip.tsx';

/** The handicap strokes of each game of `round` that has any. */
export function StrokesSection({ round }: { round: Round }): ReactNode {
  const [gameId, setGameId] = useState<string | null>(null);
  const games = round.games.filter((game) =>
    Object.values(computeReceivedStrokes(round, game)).flat().some(Boolean),
  );
  const selectedGame = games.find(({ id }) => id === gameId) ?? games[0];
  if (!selectedGame) return null;

  const strokesByPlayerId = computeReceivedStrokes(round, selectedGame);
  return (
    <>
      <SectionHeader title="Who gets strokes" />
      <GameSelector games={games} selectedGameId={selectedGame.id} onSelect={setGameId} />
      <ListCard>
        {getScoringSides(round).map((playerIds) => {
          const strokes = strokesByPlayerId[getItemAt(playerIds, 0)];
          if (!strokes) return null;
          const strokeCount = sum(strokes);
          return (
            <Column key={playerIds.join()} gap={8} style={{ paddingVertical: 10 }}>
              <Row>
                <SideAvatars round={round} playerIds={playerIds} size={30} />
                <Text variant="bodyStrong" style={{ flex: 1 }}>
                  {getSideName(round, playerIds)}
                </Text>
                <Text variant="captionStrong" color={strokeCount === 0 ? 'textMuted' : 'primary'}>
                  {capitalize(describeReceivedStrokes(strokeCount))}
                </Text>
              </Row>
              {strokeCount !== 0 && <StrokeStrip playOrder={round.playOrder} strokes={strokes} />}
            </Column>
          );
        })}
      </ListCard>
    </>
  );
}
