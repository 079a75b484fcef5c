import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { customEventSchema, gameSchema, wolfChoiceSchema, type Game, type GameOfFormat } from './game.ts';
import { isHoleScored, playOrderIndexSchema } from './hole-score.ts';
import { requireHoleNumber, requireOrganizer } from './round-access.ts';
import { roundType, type Round } from './round.ts';
import { validateRound } from './validate-round.ts';

const gameKeySchema = z.object({ roundId: idSchema, gameId: idSchema });

function requireGame<Format extends 'nassau' | 'wolf' | 'custom'>(
  round: Round,
  gameId: string,
  format: Format,
): GameOfFormat<Format> {
  const game = round.games.find(
    (candidate): candidate is GameOfFormat<Format> => candidate.id === gameId && candidate.format === format,
  );
  if (!game) throw new MutationRejection('notFound', 'That game is no longer in this round.');
  return game;
}

function requireEntrant(game: Game, playerId: string): void {
  if (!game.sides.flat().includes(playerId))
    throw new MutationRejection('notFound', 'That player is not in this game.');
}

/** Team scores must never become personal ones, or the reverse. */
function requireChangeableGame(round: Round, game: Game | undefined): void {
  if (game?.format === 'scramble' && round.scores.some(isHoleScored))
    throw new MutationRejection('conflict', 'A Scramble can’t be added or changed once scoring has started.');
}

function replaceGame(round: Round, game: Game): Round {
  return { ...round, games: round.games.map((other) => (other.id === game.id ? game : other)) };
}

/** Returns the settings of `game` with the records of `storedGame`, which another phone may have added to. */
function keepGameRecords(game: Game, storedGame: Game): Game {
  if (game.format === 'nassau' && storedGame.format === 'nassau')
    return { ...game, pressIndexes: storedGame.pressIndexes };
  if (game.format === 'wolf' && storedGame.format === 'wolf') return { ...game, choices: storedGame.choices };
  if (game.format === 'custom' && storedGame.format === 'custom')
    return { ...game, events: storedGame.events };
  return game;
}

export const saveGame = defineMutation({
  name: 'saveGame',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, game: gameSchema }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { game }, { userId }) {
    const round = requireDocument(document);
    requireOrganizer(round, userId);
    const storedGame = round.games.find(({ id }) => id === game.id);
    if (isEqual(game, storedGame)) return round;
    requireChangeableGame(round, game);
    requireChangeableGame(round, storedGame);
    return validateRound(
      storedGame
        ? replaceGame(round, keepGameRecords(game, storedGame))
        : { ...round, games: [...round.games, game] },
    );
  },
});

export const removeGame = defineMutation({
  name: 'removeGame',
  documentType: roundType,
  argsSchema: gameKeySchema,
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { gameId }, { userId }) {
    const round = requireDocument(document);
    requireOrganizer(round, userId);
    const game = round.games.find(({ id }) => id === gameId);
    requireChangeableGame(round, game);
    return { ...round, games: round.games.filter((other) => other !== game) };
  },
});

export const setPress = defineMutation({
  name: 'setPress',
  documentType: roundType,
  argsSchema: gameKeySchema.extend({ playOrderIndex: playOrderIndexSchema, isPressed: z.boolean() }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { gameId, playOrderIndex, isPressed }) {
    const round = requireDocument(document);
    const game = requireGame(round, gameId, 'nassau');
    requireHoleNumber(round, playOrderIndex);
    if (game.pressRule !== 'manual' || playOrderIndex % 9 === 0)
      throw new MutationRejection('invalid', 'A press can’t be called on this hole.');
    const otherIndexes = game.pressIndexes.filter((index) => index !== playOrderIndex);
    return replaceGame(round, {
      ...game,
      pressIndexes: isPressed ? [...otherIndexes, playOrderIndex] : otherIndexes,
    });
  },
});

export const setWolfChoice = defineMutation({
  name: 'setWolfChoice',
  documentType: roundType,
  argsSchema: gameKeySchema.extend({ choice: wolfChoiceSchema }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { gameId, choice }) {
    const round = requireDocument(document);
    const game = requireGame(round, gameId, 'wolf');
    requireHoleNumber(round, choice.playOrderIndex);
    requireEntrant(game, choice.wolfId);
    if (choice.partnerId !== null) {
      requireEntrant(game, choice.partnerId);
      if (choice.isBlind || choice.partnerId === choice.wolfId)
        throw new MutationRejection('invalid', 'The Wolf picks one other player, or goes alone.');
    }
    const otherChoices = game.choices.filter(
      ({ playOrderIndex }) => playOrderIndex !== choice.playOrderIndex,
    );
    return replaceGame(round, { ...game, choices: [...otherChoices, choice] });
  },
});

export const setCustomEvent = defineMutation({
  name: 'setCustomEvent',
  documentType: roundType,
  argsSchema: gameKeySchema.extend({ event: customEventSchema, isRecorded: z.boolean() }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { gameId, event, isRecorded }) {
    const round = requireDocument(document);
    const game = requireGame(round, gameId, 'custom');
    requireHoleNumber(round, event.playOrderIndex);
    requireEntrant(game, event.playerId);
    if (!game.rules.items.some(({ label }) => label === event.ruleItemLabel))
      throw new MutationRejection('notFound', 'That award or penalty is not in this game.');
    const otherEvents = game.events.filter((other) => !isEqual(other, event));
    return replaceGame(round, { ...game, events: isRecorded ? [...otherEvents, event] : otherEvents });
  },
});
