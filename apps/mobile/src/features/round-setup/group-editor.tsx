import { computeCardStrokes, getGameName } from '@golf/domain/formats';
import {
  canOrganizeRound,
  findAccountPlayer,
  MAX_GAME_COUNT,
  MAX_PLAYER_COUNT,
  type Game,
  type Player,
} from '@golf/domain/rounds';
import { sum } from 'es-toolkit/math/sum';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Card, IconTile, Row, SectionHeader, Text } from '../../ui/index.ts';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { describeScoring, describeSides } from '../games/game-text.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { GameSheet } from './game-sheet.tsx';
import { PlayerLineup } from './player-lineup.tsx';
import { PlayerSheet } from './player-sheet.tsx';
import type { RoundEditor } from './round-editor.ts';

interface GameTileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress?(): void;
}

function GameTile({ icon, title, detail, onPress }: GameTileProps): ReactNode {
  return (
    <Card
      variant="tint"
      gap={6}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: '40%', padding: 14 }}
      onPress={onPress}
    >
      <Row gap={8} canWrap>
        <IconTile icon={icon} size={32} color="onPrimary" backgroundColor="primary" />
        <Text variant="subheading" maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Card>
  );
}

/** The players and games of a round, with the strokes that follow from them. */
export function GroupEditor({ playersNote, ...editor }: RoundEditor & { playersNote?: string }): ReactNode {
  const { round } = editor;
  const { userId } = useAccount();
  const [sheet, setSheet] = useState<{ player: Player | null } | { game: Game | null } | null>(null);
  const ownPlayer = findAccountPlayer(round, userId);
  const isOrganizer = canOrganizeRound(round, userId);
  const hasGames = round.games.length > 0;
  const canAddPlayer = isOrganizer && round.players.length < MAX_PLAYER_COUNT;
  const canAddGame =
    isOrganizer && round.games.length < MAX_GAME_COUNT && round.games[0]?.format !== 'scramble';
  const hasStrokes = hasGames && Object.values(computeCardStrokes(round)).some(sum);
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
      <Row canWrap gap={8} align="stretch">
        {round.games.map((game) => (
          <GameTile
            key={game.id}
            icon={FORMAT_ICONS[game.format]}
            title={getGameName(game)}
            detail={`${describeScoring(game)} · ${describeSides(round, game)}`}
            onPress={isOrganizer ? () => setSheet({ game }) : undefined}
          />
        ))}
        {canAddGame && !hasGames && (
          <GameTile
            icon={Plus}
            title="Add a game"
            detail="Skins, Nassau, Wolf, Stableford and more"
            onPress={addGame}
          />
        )}
      </Row>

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
