import { computeCardStrokes, getGameName } from '@golf/domain/formats';
import { formatHandicapIndex } from '@golf/domain/profile';
import {
  canOrganizeRound,
  findAccountPlayer,
  MAX_GAME_COUNT,
  MAX_PLAYER_COUNT,
  type Game,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { sum } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Badge, IconTile, ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { describeScoring, describeSides } from '../games/game-text.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { describeTees } from '../rounds/round-text.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { GameSheet } from './game-sheet.tsx';
import { PlayerSheet } from './player-sheet.tsx';
import type { RoundEditor } from './round-editor.ts';

function PlayerBadge({ player }: { player: Player }): ReactNode {
  if (player.status === 'abandoned') return <Badge tone="warning" label="Left" />;
  if (player.userId === null) return <Badge label="Guest" />;
  if (player.inviteStatus === 'declined') return <Badge tone="warning" label="Declined" />;
  return player.inviteStatus === 'invited' && <Badge tone="positive" label="Invited" />;
}

function describePlayer(round: Round, player: Player): string {
  const handicap =
    player.handicapIndex === null ? 'No handicap' : `Index ${formatHandicapIndex(player.handicapIndex)}`;
  return `${describeTees(round, player)} · ${handicap}`;
}

/** The players and games of a round, with the strokes that follow from them. */
export function GroupEditor(editor: RoundEditor): ReactNode {
  const { round } = editor;
  const { userId } = useAccount();
  const [sheet, setSheet] = useState<{ player: Player | null } | { game: Game | null } | null>(null);
  const ownPlayer = findAccountPlayer(round, userId);
  const isOrganizer = canOrganizeRound(round, userId);
  const canAddGame = round.games.length < MAX_GAME_COUNT && round.games[0]?.format !== 'scramble';
  const hasStrokes = round.games.length > 0 && Object.values(computeCardStrokes(round)).some(sum);

  return (
    <>
      <SectionHeader title="Players" />
      <ListCard>
        {round.players.map((player) => (
          <ListRow
            key={player.id}
            title={player === ownPlayer ? 'You' : player.name}
            subtitle={describePlayer(round, player)}
            leading={<SideAvatars round={round} playerIds={[player.id]} size={40} />}
            trailing={<PlayerBadge player={player} />}
            onPress={isOrganizer || player === ownPlayer ? () => setSheet({ player }) : undefined}
          />
        ))}
        {isOrganizer && round.players.length < MAX_PLAYER_COUNT && (
          <ListRow
            title="Add a player"
            leading={<IconTile icon={UserPlus} size={40} />}
            onPress={() => setSheet({ player: null })}
          />
        )}
      </ListCard>

      {(isOrganizer || round.games.length > 0) && (
        <>
          <SectionHeader title="Games" />
          <ListCard>
            {round.games.map((game) => (
              <ListRow
                key={game.id}
                title={getGameName(game)}
                subtitle={`${describeScoring(game)} · ${describeSides(round, game)}`}
                leading={
                  <IconTile
                    icon={FORMAT_ICONS[game.format]}
                    size={40}
                    color="accent"
                    backgroundColor="hero"
                  />
                }
                onPress={isOrganizer ? () => setSheet({ game }) : undefined}
              />
            ))}
            {isOrganizer && canAddGame && (
              <ListRow
                title="Add a game"
                subtitle={round.games.length === 0 ? 'Skins, Nassau, Stableford and more' : undefined}
                leading={<IconTile icon={Plus} size={40} />}
                onPress={() => setSheet({ game: null })}
              />
            )}
          </ListCard>
        </>
      )}

      {hasStrokes && ownPlayer && (
        <>
          <SectionHeader title="Who gets strokes" />
          <Scorecard round={round} player={ownPlayer} hasDetails />
        </>
      )}
      {sheet && 'player' in sheet && (
        <PlayerSheet editor={editor} player={sheet.player} onClose={() => setSheet(null)} />
      )}
      {sheet && 'game' in sheet && (
        <GameSheet editor={editor} game={sheet.game} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
