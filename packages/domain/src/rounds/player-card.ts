import type { TeeSet } from '../courses/index.ts';
import { compareStrings, convertDistance, getItemAt } from '../primitives/index.ts';
import { findScrambleTeam } from './game-sides.ts';
import { createUnplayedScore, isHoleScored, type HoleScore } from './hole-score.ts';
import { findAccountPlayer, type Player, type Round } from './round.ts';

export interface PlayerHole {
  playOrderIndex: number;
  holeNumber: number;
  par: number;
  strokeIndex: number | null;
  distanceYards: number | null;
  score: HoleScore;
}

/** One golfer's finished round: the input to Vitality, statistics and the handicap. */
export interface FinishedRound {
  round: Round;
  player: Player;
  teeSet: TeeSet;
  finishedAt: string;
  /** The 9 or 18 holes that count, in play order. All are unplayed when `player.totalStrokes` is set. */
  holes: PlayerHole[];
  /** A scramble earns Vitality and stays out of the handicap and personal statistics. */
  isScramble: boolean;
}

export function getPlayerTeeSet(round: Round, player: Player): TeeSet {
  const teeSet = round.course.teeSets.find(({ id }) => id === player.teeSetId);
  if (!teeSet) throw new Error(`teeSetId ${player.teeSetId} is not in round ${round.id}`);
  return teeSet;
}

/** Returns every hole of `round` in play order, as seen from the tees of `player`. */
export function getPlayerHoles(round: Round, player: Player): PlayerHole[] {
  const teeSet = getPlayerTeeSet(round, player);
  const scoresByIndex: HoleScore[] = [];
  for (const score of round.scores) {
    if (score.playerId === player.id) scoresByIndex[score.playOrderIndex] = score;
  }
  return round.playOrder.map((holeNumber, playOrderIndex) => {
    const { par, strokeIndex, distance } = getItemAt(teeSet.holes, holeNumber - 1);
    return {
      playOrderIndex,
      holeNumber,
      par,
      strokeIndex,
      distanceYards: distance === null ? null : convertDistance(distance, round.course.distanceUnit, 'yards'),
      score: scoresByIndex[playOrderIndex] ?? createUnplayedScore(player.id, playOrderIndex),
    };
  });
}

/** Returns all `holes` when every one is scored, otherwise a fully scored nine, otherwise null. */
export function findCompleteHoles(holes: PlayerHole[]): PlayerHole[] | null {
  const candidates = [holes, holes.slice(0, 9), holes.slice(9)];
  return (
    candidates.find(
      (candidate) => candidate.length > 0 && candidate.every((hole) => isHoleScored(hole.score)),
    ) ?? null
  );
}

/** Rounds are immutable, so finishing one round does not rebuild the cards of all the others. */
const finishedCardsByRound = new WeakMap<Round, FinishedRound>();

/** Returns the finished card of the account `userId` in `round`, or null when there is none. */
export function findFinishedRound(round: Round, userId: string): FinishedRound | null {
  const cachedCard = finishedCardsByRound.get(round);
  if (cachedCard?.player.userId === userId) return cachedCard;
  const player = findAccountPlayer(round, userId);
  if (player?.status !== 'finished' || player.finishedAt === null) return null;
  const playerHoles = getPlayerHoles(round, player);
  const holes = player.totalStrokes === null ? findCompleteHoles(playerHoles) : playerHoles;
  if (holes === null) return null;
  const card: FinishedRound = {
    round,
    player,
    teeSet: getPlayerTeeSet(round, player),
    finishedAt: player.finishedAt,
    holes,
    isScramble: findScrambleTeam(round.games, player.id) !== undefined,
  };
  finishedCardsByRound.set(round, card);
  return card;
}

/** Returns the finished rounds of the account `userId`, oldest first. */
export function getFinishedRounds(rounds: readonly Round[], userId: string): FinishedRound[] {
  return rounds
    .flatMap((round) => findFinishedRound(round, userId) ?? [])
    .sort(
      (first, second) =>
        compareStrings(first.finishedAt, second.finishedAt) ||
        compareStrings(first.round.id, second.round.id),
    );
}
