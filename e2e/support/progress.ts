import { DAY_MS, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { addPastRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import type { TestAccount } from '@golf/server/test/test-account';

/** Adds one round a week for `golfer`, entered as the totals in `scores`, oldest first. */
export async function addWeeklyTotals(golfer: TestAccount, scores: number[]): Promise<void> {
  for (const [index, totalStrokes] of scores.entries()) {
    const startDate = new Date(Date.now() - (scores.length - index) * 7 * DAY_MS);
    const args = buildRoundArgs(golfer.userId, {
      startedAt: startDate.toISOString(),
      playedOn: toCalendarDate(startDate),
    });
    await golfer.applyMutation(addPastRound, {
      ...args,
      player: getItemAt(args.players, 0),
      totalStrokes,
      holeScores: [],
    });
  }
}
