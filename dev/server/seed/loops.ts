import { saveStageAttempt, setLoopActive } from '@golf/domain/loops';
import { DAY_MS } from '@golf/domain/primitives';
import { buildAttemptArgs } from '@golf/domain/test/loop-builders';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';

/** The putting stages are passed and the short game is not, which matches the seeded rounds. */
const ATTEMPTS = [
  { ageInDays: 40, stageNumber: 1, margins: [-1, 0] },
  { ageInDays: 33, stageNumber: 1, margins: [2, 1] },
  { ageInDays: 19, stageNumber: 2, margins: [0, 1] },
  { ageInDays: 13, stageNumber: 3, margins: [-3, -1] },
  { ageInDays: 6, stageNumber: 3, margins: [-2, 1] },
];

export async function seedLoops({ clock }: JobContext, golfer: TestAccount): Promise<void> {
  await golfer.applyMutation(setLoopActive, { kind: 'break90', isActive: true });
  for (const { ageInDays, stageNumber, margins } of ATTEMPTS) {
    const completedAt = new Date(clock.getNow().getTime() - ageInDays * DAY_MS);
    await golfer.applyMutation(
      saveStageAttempt,
      buildAttemptArgs('break90', stageNumber, margins),
      completedAt,
    );
  }
}
