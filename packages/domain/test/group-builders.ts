import { computeLeaderboard, createGame, type Leaderboard } from '../src/formats/index.ts';
import { getItemAt } from '../src/primitives/index.ts';
import {
  saveGame,
  setHoleScore,
  type Game,
  type GameFormat,
  type HoleScoreChanges,
  type PlayerSetup,
  type Round,
} from '../src/rounds/index.ts';
import { parseMutationArgs, requireDocument, type Mutation } from '../src/sync/index.ts';
import { buildCourse, buildLiveRound, USER_ID } from './builders.ts';

export const FRIEND_USER_ID = '00000000-0000-4000-8000-000000000002';
export const GAME_ID = '00000000-0000-4000-8000-00000000aaaa';
export const PICKUP = 'pickup';

const PLAYER_NAMES = ['Ann', 'Bob', 'Cy', 'Di', 'Ed', 'Flo'];
export const PLAYER_IDS = PLAYER_NAMES.map((_name, index) => `00000000-0000-4000-8000-00000000010${index}`);

/** Strokes, a pickup, or null for an unplayed hole. */
export type HoleEntry = number | typeof PICKUP | null;

export function toScoreChanges(entry: HoleEntry): HoleScoreChanges {
  return entry === PICKUP ? { isPickedUp: true } : { strokes: entry };
}

/** Applies `mutation` to `round` as the account `userId`. `roundId` is filled in. */
export function applyToRound<Args>(
  round: Round,
  mutation: Mutation<Args, Round>,
  args: Omit<Args, 'roundId'>,
  userId = USER_ID,
): Round {
  const parsedArgs = parseMutationArgs(mutation, { ...args, roundId: round.id });
  return requireDocument(mutation.applyChange(round, parsedArgs, { userId, occurredAt: round.startedAt }));
}

export function enterScore(
  round: Round,
  playerIndex: number,
  playOrderIndex: number,
  entry: HoleEntry,
  userId = USER_ID,
): Round {
  const playerId = getItemAt(PLAYER_IDS, playerIndex);
  return applyToRound(
    round,
    setHoleScore,
    { playerId, playOrderIndex, changes: toScoreChanges(entry) },
    userId,
  );
}

/** Enters `holes`, each with one entry per player, from the hole at `startIndex`. */
export function enterHoles(round: Round, holes: HoleEntry[][], startIndex = 0): Round {
  let scoredRound = round;
  for (const [offset, entries] of holes.entries()) {
    for (const [playerIndex, entry] of entries.entries()) {
      if (entry !== null) scoredRound = enterScore(scoredRound, playerIndex, startIndex + offset, entry);
    }
  }
  return scoredRound;
}

interface GroupRoundOptions extends Partial<Pick<Round, 'course' | 'playOrder'>> {
  holes?: HoleEntry[][];
  playerCount?: number;
  players?: Partial<PlayerSetup>[];
  game?: Partial<Game> & { format: GameFormat };
}

/** Builds a live round of Ann (`USER_ID`) and guests. A player who is given a `userId` has accepted. */
export function buildGroupRound({
  holes = [],
  players = [],
  playerCount = Math.max(players.length, holes[0]?.length ?? 0) || 2,
  course = buildCourse(),
  game,
  ...overrides
}: GroupRoundOptions = {}): Round {
  const setups = PLAYER_IDS.slice(0, playerCount).map((id, index) => ({
    id,
    userId: index === 0 ? USER_ID : null,
    name: getItemAt(PLAYER_NAMES, index),
    teeSetId: getItemAt(course.teeSets, 0).id,
    handicapIndex: null,
    ...players[index],
  }));
  let round = buildLiveRound([], { ...overrides, course, players: setups });
  round = { ...round, players: round.players.map((player) => ({ ...player, inviteStatus: 'accepted' })) };
  if (game)
    round = applyToRound(round, saveGame, {
      game: { ...createGame(GAME_ID, game.format, setups), ...game } as Game,
    });
  return enterHoles(round, holes);
}

export function getLeaderboard(round: Round): Leaderboard {
  return computeLeaderboard(round, getItemAt(round.games, 0));
}

/** Returns the leaderboard value of each side of the first game, in the order of its sides. */
export function getSideValues(round: Round): (number | null | undefined)[] {
  const { standings } = getLeaderboard(round);
  return getItemAt(round.games, 0).sides.map(
    (side) => standings.find(({ playerIds }) => playerIds === side)?.value,
  );
}
