import { getGameName } from '@golf/domain/formats';
import {
  canOrganizeRound,
  MAX_GAME_COUNT,
  MAX_PLAYER_COUNT,
  type Game,
  type Player,
} from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { SectionHeader, Text } from '../../ui/index.ts';
import { describeScoring, describeSides } from '../games/game-text.ts';
import { FormatRow } from './format-row.tsx';
import { GameSheet } from './game-sheet.tsx';
import { PlayerLineup } from './player-lineup.tsx';
import { PlayerSheet } from './player-sheet.tsx';
import type { RoundEditor } from './round-editor.ts';
import { StrokesSection } from './strokes-section.tsx';

/** The players and games of a round, with the strokes that follow from them. */
export function GroupEditor({ playersNote, ...editor }: RoundEditor & { playersNote?: string }): ReactNode {
  const { round } = editor;
  const { userId } = useAccount();
  const [sheet, setSheet] = useState<{ player: Player | null } | { game: Game | null } | null>(null);
  const isOrganizer = canOrganizeRound(round, userId);
  const hasGames = round.games.length > 0;
  const canAddPlayer = isOrganizer && round.players.length < MAX_PLAYER_COUNT;
  const canAddGame =
    isOrganizer && round.games.length < MAX_GAME_COUNT && round.games[0]?.format !== 'scramble';
  const addPlayer = (): void => setSheet({ player: null });
  const addGame = (): void => setSheet({ game: null });

  return (
    <>
      <SectionHeader
        title="Players"
        action={canAddPlayer ? { label: 'Add a player', onPress: addPlayer } : undefined}
      />
      <PlayerLineup round={round} onSelect={(player) => setSheet({ player })} />
      {playersNote !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {playersNote}
        </Text>
      )}

      {hasGames && (
        <SectionHeader
          title="Games"
          action={canAddGame ? { label: 'Add a game', onPress: addGame } : undefined}
        />
      )}
      {round.games.map((game) => (
        <FormatRow
          key={game.id}
          format={game.format}
          title={getGameName(game)}
          detail={`${describeScoring(game)} · ${describeSides(round, game)}`}
          onPress={isOrganizer ? () => setSheet({ game }) : undefined}
        />
      ))}
      {canAddGame && !hasGames && (
        <FormatRow
          format="matchPlay"
          title="Add a game"
          detail="Skins, Nassau, Wolf and more"
          onPress={addGame}
        />
      )}

      <StrokesSection round={round} />
      {sheet && 'player' in sheet && (
        <PlayerSheet editor={editor} player={sheet.player} onClose={() => setSheet(null)} />
      )}
      {sheet && 'game' in sheet && (
        <GameSheet editor={editor} game={sheet.game} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
