import { DAY_MS, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { addPastRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import type { TestAccount } from '@golf/server/test/test-account';

/** Adds a round of 90, all bogeys with six three-putts, that `golfer` played `ageInDays` ago. */
export async function addBogeyRound(golfer: TestAccount, ageInDays: number): Promise<void> {
  const startDate = new Date(Date.now() - ageInDays * DAY_MS);
  const args = buildRoundArgs(golfer.userId, {
    startedAt: startDate.toISOString(),
    playedOn: toCalendarDate(startDate),
  });
  await golfer.applyMutation(addPastRound, {
    ...args,
    player: getItemAt(args.players, 0),
    totalStrokes: null,
    holeScores: getItemAt(args.course.teeSets, 0).holes.map(({ par }, index) => ({
      strokes: par + 1,
      putts: index % 3 === 0 ? 3 : 2,
    })),
  });
}
