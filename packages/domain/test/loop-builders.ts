import { range } from 'es-toolkit';

import { listStages, saveStageAttempt, type ChallengerKind, type StageAttempt } from '../src/loops/index.ts';
import { getItemAt } from '../src/primitives/index.ts';
import { requireDocument } from '../src/sync/index.ts';
import { USER_ID } from './builders.ts';

type AttemptArgs = Parameters<typeof saveStageAttempt.getDocumentId>[0];

/** Builds a complete attempt with evenly spread successes. `margins` has each test's score relative to its pass mark. */
export function buildAttemptArgs(
  kind: ChallengerKind,
  stageNumber: number,
  margins: readonly number[] = [],
): AttemptArgs {
  const stage = getItemAt(listStages(kind), stageNumber - 1);
  const outcomes = stage.tests.flatMap(({ passMark, trialCount }, testIndex) => {
    const successCount = passMark + (margins[testIndex] ?? 0);
    return range(trialCount).map((index) => (index * successCount) % trialCount < successCount);
  });
  return { id: crypto.randomUUID(), kind, stageId: stage.id, outcomes };
}

/** Builds a saved attempt at a stage of Break 90. */
export function buildAttempt(
  stageNumber: number,
  margins: readonly number[] = [],
  occurredAt = '2026-05-10T09:00:00.000Z',
): StageAttempt {
  return requireDocument(
    saveStageAttempt.applyChange(null, buildAttemptArgs('break90', stageNumber, margins), {
      userId: USER_ID,
      occurredAt,
    }),
  );
}
