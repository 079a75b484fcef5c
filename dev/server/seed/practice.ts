import { randomUUID } from 'node:crypto';

import { findDrill, getDrillTarget } from '@golf/domain/drills';
import { saveHistoryEntry } from '@golf/domain/history';
import {
  createPracticePlan,
  finishPracticePlan,
  generatePracticePlan,
  saveDrillLog,
  type PlanDraft,
  type PlanRequest,
} from '@golf/domain/practice';
import { DAY_MS, MINUTE_MS, toCalendarDate } from '@golf/domain/primitives';
import { endLimitation, saveLimitation } from '@golf/domain/profile';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';
import { clamp } from 'es-toolkit';

import { createRandomGenerator } from './simulate-hole.ts';

const RANDOM_SEED = 7;
const SEASON_DAYS = 130;
const LEVEL = 'regular';

type Routine = Pick<PlanRequest, 'minutes' | 'location' | 'priorities'> & { agesInDays: number[] };

const CHIPPING_ROUTINE: Routine = {
  minutes: 20,
  location: 'backyard',
  agesInDays: [120, 88],
  priorities: [
    { category: 'shortGame', faultCodes: ['chipDistance'], reason: 'You rarely get up and down.' },
  ],
};

/** Putting and the long game get most of the work, which matches the trend of the seeded rounds. */
const ROUTINES: Routine[] = [
  CHIPPING_ROUTINE,
  {
    minutes: 20,
    location: 'puttingGreen',
    agesInDays: [128, 121, 114, 100, 94, 86, 12, 1],
    priorities: [
      { category: 'putting', faultCodes: ['puttingPace'], reason: 'Three-putts are costing you.' },
    ],
  },
  {
    minutes: 25,
    location: 'range',
    agesInDays: [106, 79, 26],
    priorities: [
      { category: 'teeShots', faultCodes: ['slice'], reason: 'Your pain points include a slice.' },
    ],
  },
  {
    minutes: 25,
    location: 'range',
    agesInDays: [109, 65, 4],
    priorities: [{ category: 'approach', faultCodes: ['fatShot'], reason: 'You are missing greens short.' }],
  },
];

async function savePlan(
  golfer: TestAccount,
  routine: Routine,
  createdAt: Date,
  scheduledOn: string | null,
): Promise<PlanDraft & { id: string }> {
  const plan = { ...generatePracticePlan({ ...routine, level: LEVEL, limitations: [] }), id: randomUUID() };
  await golfer.applyMutation(
    createPracticePlan,
    { ...plan, source: 'planner', sourceId: null, ignoresLimitations: false, scheduledOn },
    createdAt,
  );
  return plan;
}

/** Completes `routine` at `startTime`. `getForm` returns each result as a fraction of its target. */
async function seedSession(
  golfer: TestAccount,
  routine: Routine,
  startTime: Date,
  getForm: () => number,
): Promise<void> {
  const plan = await savePlan(golfer, routine, startTime, null);
  let time = startTime;
  for (const { drillId, minutes } of plan.items) {
    const drill = findDrill(drillId);
    if (!drill?.measure) throw new Error(`drillId ${drillId} has no measure`);
    const form = getForm();
    time = new Date(time.getTime() + minutes * MINUTE_MS);
    await golfer.applyMutation(
      saveDrillLog,
      {
        id: randomUUID(),
        planId: plan.id,
        drillId,
        minutes,
        category: drill.category,
        isSkipped: false,
        quality: clamp(Math.round(form * 4), 1, 5),
        result: Math.min(drill.measure.maximum, Math.round(form * getDrillTarget(drill.measure, LEVEL))),
      },
      time,
    );
  }
  await golfer.applyMutation(finishPracticePlan, { id: plan.id }, time);
}

/** Adds a season of improving sessions, a plan for tomorrow, early pain points and a healed injury. */
export async function seedPractice({ clock }: JobContext, golfer: TestAccount): Promise<void> {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const getPastTime = (ageInDays: number): Date => new Date(clock.getNow().getTime() - ageInDays * DAY_MS);

  for (const routine of ROUTINES) {
    for (const ageInDays of routine.agesInDays) {
      await seedSession(
        golfer,
        routine,
        getPastTime(ageInDays),
        () => 1 - (0.5 * ageInDays) / SEASON_DAYS + 0.25 * getRandom(),
      );
    }
  }
  await savePlan(golfer, CHIPPING_ROUTINE, getPastTime(1), toCalendarDate(getPastTime(-1)));

  await golfer.applyMutation(
    saveHistoryEntry,
    {
      id: randomUUID(),
      type: 'painPoint',
      text: 'Slice, Putting pace',
      categories: ['teeShots', 'putting'],
      faultCodes: ['slice', 'puttingPace'],
      mediaKey: null,
    },
    getPastTime(SEASON_DAYS),
  );

  const id = randomUUID();
  await golfer.applyMutation(saveLimitation, {
    id,
    area: 'wrist',
    severity: 1,
    startedOn: toCalendarDate(getPastTime(78)),
  });
  await golfer.applyMutation(endLimitation, { id, endedOn: toCalendarDate(getPastTime(70)) });
}
