import { DAY_MS } from '@golf/domain/primitives';
import type { SwingClub } from '@golf/domain/swings';
import type { JobContext } from '@golf/server/src/context';
import { storeSwing } from '@golf/server/test/store-swing';
import {
  buildSyntheticClip,
  measureSyntheticClip,
  type SyntheticClip,
} from '@golf/server/test/synthetic-analysis';
import type { TestAccount } from '@golf/server/test/test-account';

const DEMO_SWINGS: { ageDays: number; club: SwingClub; clip: SyntheticClip }[] = [
  {
    ageDays: 38,
    club: 'midIron',
    clip: buildSyntheticClip({ hipThrust: 31, postureLossDegrees: 20, backswingMs: 720 }),
  },
  {
    ageDays: 20,
    club: 'midIron',
    clip: buildSyntheticClip({ hipThrust: 27, postureLossDegrees: 15, backswingMs: 810 }),
  },
  {
    ageDays: 9,
    club: 'driver',
    clip: buildSyntheticClip({ view: 'faceOn', hipSway: 10, backswingMs: 1000 }),
  },
  { ageDays: 3, club: 'midIron', clip: buildSyntheticClip({ hipThrust: 21, postureLossDegrees: 9 }) },
];

/** Adds swings without video, measured from synthetic poses by the real analysis. */
export async function seedSwings(context: JobContext, golfer: TestAccount): Promise<void> {
  for (const { ageDays, club, clip } of DEMO_SWINGS) {
    await storeSwing(context, golfer.userId, {
      club,
      view: clip.view,
      result: await measureSyntheticClip(clip),
      createdAt: new Date(context.clock.getNow().getTime() - ageDays * DAY_MS).toISOString(),
    });
  }
}
