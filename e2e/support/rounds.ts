import { randomUUID } from 'node:crypto';

import { courseCardType, saveCourseCard } from '@golf/domain/courses';
import { createGame } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import { createRound, getRoundDates, setHoleScore, type Game, type GameFormat } from '@golf/domain/rounds';
import { buildCourse, buildRoundArgs, buildTeeSet } from '@golf/domain/test/builders';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { PLAYER_IDS, toScoreChanges, type HoleEntry } from '@golf/domain/test/group-builders';
import type { JobContext } from '@golf/server/src/context';
import { createTestMember, type TestAccount } from '@golf/server/test/test-account';
import { createTestFriend } from '@golf/server/test/test-friends';
import type { Locator, Page } from '@playwright/test';

const PLAYERS = [
  { name: 'Alex Morgan', handicapIndex: 14.2 },
  { name: 'Jordan Lee', handicapIndex: 9.1 },
  { name: 'Priya', handicapIndex: 18.4 },
  { name: 'Marco', handicapIndex: 22 },
  { name: 'Bartholomew', handicapIndex: -1.5 },
  { name: 'Sam', handicapIndex: 28 },
];

export interface RoundOptions {
  /** One entry per player for each hole, entered by the organizer. */
  holes?: HoleEntry[][];
  playerCount?: number;
  games?: (Partial<Game> & { format: GameFormat })[];
  courseName?: string;
}

export interface StartedRound {
  organizer: TestAccount;
  /** Invited as the second player of a group. */
  friend: TestAccount;
  roundId: string;
}

/** Creates a member with one Course Card that has Blue, White and Red tees. */
export async function createGolferWithCard(server: JobContext): Promise<TestAccount> {
  const golfer = await createTestMember(server, { displayName: 'Alex Morgan' });
  const teeSets = ['Blue', 'White', 'Red'].map((name) => buildTeeSet({ name }));
  await golfer.applyMutation(saveCourseCard, buildCourseCardArgs({ course: buildCourse({ teeSets }) }));
  return golfer;
}

/** Starts a round today for Alex, then Jordan (a friend), then guests. */
export async function startRound(
  server: JobContext,
  {
    holes = [],
    playerCount = holes[0]?.length ?? 1,
    games = [],
    courseName = 'Pine Hollow',
  }: RoundOptions = {},
): Promise<StartedRound> {
  const organizer = await createGolferWithCard(server);
  const friend = await createTestFriend(server, organizer, 'Jordan Lee');
  const args = buildRoundArgs(organizer.userId, {
    ...getRoundDates(server.clock.getNow()),
    courseCardId: getItemAt(await organizer.listDocuments(courseCardType), 0).id,
    course: buildCourse({ name: courseName }),
  });
  const players = PLAYERS.slice(0, playerCount).map((player, index) => ({
    ...getItemAt(args.players, 0),
    ...player,
    id: getItemAt(PLAYER_IDS, index),
    userId: [organizer, friend][index]?.userId ?? null,
  }));
  await organizer.applyMutation(createRound, {
    ...args,
    players,
    games: games.map((game) => ({ ...createGame(randomUUID(), game.format, players), ...game }) as Game),
  });
  for (const [playOrderIndex, entries] of holes.entries()) {
    for (const [index, entry] of entries.entries()) {
      const playerId = getItemAt(PLAYER_IDS, index);
      await organizer.applyMutation(setHoleScore, {
        roundId: args.id,
        playerId,
        playOrderIndex,
        changes: toScoreChanges(entry),
      });
    }
  }
  return { organizer, friend, roundId: args.id };
}

export async function tapRadio(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export function getScoreRow(page: Page, playerName: string): Locator {
  return page.getByRole('group', { name: `Score for ${playerName}` });
}
