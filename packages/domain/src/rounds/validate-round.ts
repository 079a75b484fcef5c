import { isEqual, uniq } from 'es-toolkit';

import { getCourseHoleCount } from '../courses/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { MutationRejection } from '../sync/index.ts';
import { createPlayOrder } from './play-order.ts';
import type { Round } from './round.ts';

function hasDuplicates(values: readonly string[]): boolean {
  return uniq(values).length < values.length;
}

function findRoundProblem({ course, playOrder, players }: Round): string | null {
  const expectedPlayOrder = createPlayOrder({
    courseHoleCount: getCourseHoleCount(course),
    holeCount: playOrder.length,
    startHoleNumber: getItemAt(playOrder, 0),
  });
  if (!isEqual(playOrder, expectedPlayOrder)) return 'Choose holes from this card, in order.';
  if (players.some((player) => !course.teeSets.some(({ id }) => id === player.teeSetId)))
    return 'Choose tees from this card.';
  if (
    hasDuplicates(players.map(({ id }) => id)) ||
    hasDuplicates(players.flatMap(({ userId }) => userId ?? []))
  )
    return 'That player is already in this round.';
  return null;
}

/** Returns `round`, or rejects the mutation when its parts contradict each other. */
export function validateRound(round: Round): Round {
  const problem = findRoundProblem(round);
  if (problem !== null) throw new MutationRejection('invalid', problem);
  return round;
}
