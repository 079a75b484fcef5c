import { createGame, findFormatProblem, FORMAT_DETAILS } from '@golf/domain/formats';
import { removeEmptySides, removeGame, saveGame, type Game, type GameFormat } from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Button, Notice, Sheet, Text } from '../../ui/index.ts';
import { toRules, useRuleSets } from '../games/use-rule-sets.ts';
import { ConfirmButton } from './confirm-button.tsx';
import { FormatPicker } from './format-picker.tsx';
import { GameOptions } from './game-options.tsx';
import type { RoundEditor } from './round-editor.ts';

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
  const [game, setGame] = useState(savedGame);
  const [refusal, setRefusal] = useState<string | null>(null);

  // Selects a format that is saved while this sheet is hidden. The sheet's content is unmounted then.
  const ruleSets = useRuleSets();
  const [knownRuleSets, setKnownRuleSets] = useState(ruleSets);
  const newRuleSet = ruleSets.find(({ id }) => !knownRuleSets.some((known) => known.id === id));
  if (newRuleSet && game?.format === 'custom') {
    setKnownRuleSets(ruleSets);
    setGame({ ...game, rules: toRules(newRuleSet) });
  }

  function handleResult(editRefusal: string | null): void {
    if (editRefusal === null) onClose();
    else setRefusal(editRefusal);
  }

  function selectFormat(format: GameFormat): void {
    const problem = findFormatProblem(round, format);
    setRefusal(problem);
    if (problem === null) setGame(createGame(createId(), format, round.players));
  }

  const refusalNotice = refusal !== null && <Notice tone={game ? 'error' : 'warning'} message={refusal} />;
  if (!game) {
    return (
      <Sheet isOpen title="Add a game" footer={refusalNotice} onClose={onClose}>
        <FormatPicker round={round} onSelect={selectFormat} />
      </Sheet>
    );
  }

  const { name, description } = FORMAT_DETAILS[game.format];
  const playedGame = removeEmptySides(game);
  const footer = (
    <>
      {refusalNotice}
      <Button
        label={savedGame ? 'Save' : 'Add game'}
        onPress={() => handleResult(applyEdit(saveGame, { roundId: round.id, game: playedGame }))}
      />
    </>
  );
  return (
    <Sheet isOpen title={name} contentKey={game.id} footer={footer} onClose={onClose}>
      <Text color="textMuted">{description}</Text>
      <GameOptions
        round={round}
        game={game}
        onChange={(changedGame) => {
          setRefusal(null);
          setGame(changedGame);
        }}
      />
      {savedGame ? (
        <ConfirmButton
          label="Remove game"
          warning={round.scores.length > 0 ? 'Its presses, picks and awards are deleted. Scores stay.' : null}
          onConfirm={() => handleResult(applyEdit(removeGame, { roundId: round.id, gameId: game.id }))}
        />
      ) : (
        <Button variant="link" size="small" label="Choose another game" onPress={() => setGame(null)} />
      )}
    </Sheet>
  );
}
