import { createGame, FORMAT_DETAILS, GAME_FORMATS } from '@golf/domain/formats';
import {
  removeEmptySides,
  removeGame,
  saveGame,
  type Game,
  type GameFormat,
  type Round,
} from '@golf/domain/rounds';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Badge, Button, IconTile, ListCard, ListRow, Notice, Sheet, Text } from '../../ui/index.ts';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { ConfirmButton } from './confirm-button.tsx';
import { GameOptions } from './game-options.tsx';
import type { RoundEditor } from './round-editor.ts';

function FormatList({ round, onSelect }: { round: Round; onSelect(format: GameFormat): void }): ReactNode {
  return (
    <ListCard>
      {GAME_FORMATS.map((format) => {
        const { name, description, minPlayerCount } = FORMAT_DETAILS[format];
        const isPlayable = round.players.length >= minPlayerCount;
        return (
          <ListRow
            key={format}
            title={name}
            subtitle={description}
            leading={
              <IconTile
                icon={FORMAT_ICONS[format]}
                size={40}
                color={isPlayable ? 'accent' : 'textMuted'}
                backgroundColor={isPlayable ? 'hero' : 'surfaceMuted'}
              />
            }
            trailing={!isPlayable && <Badge label={`Needs ${minPlayerCount}`} />}
            onPress={isPlayable ? () => onSelect(format) : undefined}
          />
        );
      })}
    </ListCard>
  );
}

interface GameSheetProps {
  editor: RoundEditor;
  /** Null adds a game. */
  game: Game | null;
  onClose(): void;
}

export function GameSheet({
  editor: { round, applyEdit },
  game: savedGame,
  onClose,
}: GameSheetProps): ReactNode {
  const { createId } = useServices();
  // The sheet hides, and keeps its state, while the format editor is on top.
  const isFocused = useIsFocused();
  const [game, setGame] = useState(savedGame);
  const [refusal, setRefusal] = useState<string | null>(null);

  function handleResult(editRefusal: string | null): void {
    if (editRefusal === null) onClose();
    else setRefusal(editRefusal);
  }

  if (!game) {
    return (
      <Sheet isOpen title="Add a game" onClose={onClose}>
        <FormatList
          round={round}
          onSelect={(format) => setGame(createGame(createId(), format, round.players))}
        />
      </Sheet>
    );
  }

  const { name, description } = FORMAT_DETAILS[game.format];
  const playedGame = removeEmptySides(game);
  const footer = (
    <>
      {refusal !== null && <Notice tone="error" message={refusal} />}
      <Button
        label={savedGame ? 'Save' : 'Add game'}
        onPress={() => handleResult(applyEdit(saveGame, { roundId: round.id, game: playedGame }))}
      />
    </>
  );
  return (
    <Sheet isOpen={isFocused} title={name} footer={footer} onClose={onClose}>
      <Text color="textMuted">{description}</Text>
      <GameOptions
        round={round}
        game={game}
        onChange={(changedGame) => {
          setRefusal(null);
          setGame(changedGame);
        }}
      />
      {!savedGame && (
        <Button variant="link" size="small" label="Choose another game" onPress={() => setGame(null)} />
      )}
      {savedGame && (
        <ConfirmButton
          label="Remove game"
          warning={round.scores.length > 0 ? 'Its presses, picks and awards are deleted. Scores stay.' : null}
          onConfirm={() => handleResult(applyEdit(removeGame, { roundId: round.id, gameId: game.id }))}
        />
      )}
    </Sheet>
  );
}
