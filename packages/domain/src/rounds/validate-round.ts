import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getCourseHoleCount } from '../courses/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { MutationRejection } from '../sync/index.ts';
import { findSidesProblem } from './game-sides.ts';
import { MAX_GAME_COUNT } from './game.ts';
import { createPlayOrder } from './play-order.ts';
import { MAX_PLAYER_COUNT, type Round } from './round.ts';

function hasDuplicates(values: readonly string[]): boolean {
  return uniq(values).length < values.length;
}

function findPlayOrderProblem({ course, playOrder }: Round): string | null {
  const consecutiveHoles = createPlayOrder({
    courseHoleCount: getCourseHoleCount(course),
    holeCount: playOrder.length,
    startHoleNumber: getItemAt(playOrder, 0),
  });
  const firstNine = consecutiveHoles.slice(0, 9);
  const isValid = isEqual(playOrder, consecutiveHoles) || isEqual(playOrder, [...firstNine, ...firstNine]);
  return isValid ? null : 'Choose holes from this card.';
}

function findPlayersProblem({ course, players }: Round): string | null {
  if (players.length > MAX_PLAYER_COUNT) return `A round takes at most ${MAX_PLAYER_COUNT} players.`;
  if (players.some((player) => !course.teeSets.some(({ id }) => id === player.teeSetId)))
    return 'Choose tees from this card.';
  if (
    hasDuplicates(players.map(({ id }) => id)) ||
    hasDuplicates(players.flatMap(({ userId }) => userId ?? []))
  )
    return 'That player is already in this round.';
  return null;
}

function findGamesProblem({ games, players }: Round): string | null {
  if (games.length > MAX_GAME_COUNT) return `A round takes at most ${MAX_GAME_COUNT} games.`;
  if (hasDuplicates(games.map(({ id }) => id))) return 'That game is already in this round.';
  if (games.length > 1 && games.some(({ format }) => format === 'scramble'))
    return 'A Scramble has one score per team, so it is played without other games.';
  const entrantIds = games.flatMap(({ sides }) => sides.flat());
  if (
    difference(
      entrantIds,
      players.map(({ id }) => id),
    ).length > 0
  )
    return 'Only players in this round can be in its games.';
  return games.map(findSidesProblem).find((problem) => problem !== null) ?? null;
}

/** Returns `round`, or rejects the mutation when its parts contradict each other. */
export function validateRound(round: Round): Round {
  const problem = findPlayOrderProblem(round) ?? findPlayersProblem(round) ?? findGamesProblem(round);
  if (problem !== null) throw new MutationRejection('invalid', problem);
  return round;
}
