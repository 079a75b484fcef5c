import {
  findCourseHandicap,
  getCardHoles,
  isRoundMember,
  sumCardHoles,
  type FinishedRound,
  type Player,
  type Round,
} from '../rounds/index.ts';

export type HeadToHeadResult = 'won' | 'tied' | 'lost';

/** A record covers this many of the latest rounds with a friend. */
export const HEAD_TO_HEAD_ROUND_COUNT = 20;

interface FullCard {
  toPar: number;
  courseHandicap: number | null;
}

/** Returns null unless `player` has scored every hole of `round`. */
function findFullCard(round: Round, player: Player): FullCard | null {
  const holes = getCardHoles(round, player);
  const { holeCount, toPar } = sumCardHoles(holes);
  return holeCount === holes.length
    ? { toPar, courseHandicap: findCourseHandicap(round, player, holes) }
    : null;
}

/** Compares net scores when both cards have a handicap, otherwise gross scores. */
function compareCards(own: FullCard, other: FullCard): HeadToHeadResult {
  const receivedStrokes =
    own.courseHandicap === null || other.courseHandicap === null
      ? 0
      : own.courseHandicap - other.courseHandicap;
  const margin = other.toPar - own.toPar + receivedStrokes;
  if (margin === 0) return 'tied';
  return margin > 0 ? 'won' : 'lost';
}

/** Returns the golfer's latest results against each other account in `finishedRounds`, by userId. Both are oldest first. */
export function computeHeadToHeadResults(
  finishedRounds: readonly Pick<FinishedRound, 'round' | 'player' | 'isScramble'>[],
): Map<string, HeadToHeadResult[]> {
  const resultsByUserId = new Map<string, HeadToHeadResult[]>();
  for (const { round, player } of finishedRounds.filter(({ isScramble }) => !isScramble).reverse()) {
    let ownCard: FullCard | null = null;
    for (const opponent of round.players) {
      if (opponent === player || opponent.userId === null || !isRoundMember(opponent)) continue;
      const laterResults = resultsByUserId.get(opponent.userId) ?? [];
      if (laterResults.length === HEAD_TO_HEAD_ROUND_COUNT) continue;
      ownCard ??= findFullCard(round, player);
      const opponentCard = findFullCard(round, opponent);
      if (ownCard && opponentCard)
        resultsByUserId.set(opponent.userId, [compareCards(ownCard, opponentCard), ...laterResults]);
    }
  }
  return resultsByUserId;
}
