import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, type DocumentType } from '../sync/index.ts';
import { CHALLENGER_KINDS } from './loop.ts';
import { findStage, type Stage } from './stages.ts';

const MAX_OUTCOME_COUNT = 100;

/** One entry per ball or hole in the order played, true for a success. */
export const outcomesSchema = z.array(z.boolean()).max(MAX_OUTCOME_COUNT);

/** `name`, `trialCount` and `passMark` are copied from the test, so that a catalog change never rewrites a result. */
const testResultSchema = z.object({
  testId: z.string(),
  name: z.string(),
  trialCount: z.int(),
  passMark: z.int(),
  /** Shorter than `trialCount` when the golfer stopped early. */
  outcomes: outcomesSchema,
});
export type TestResult = z.infer<typeof testResultSchema>;

const stageAttemptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(CHALLENGER_KINDS),
  stageId: z.string().max(60),
  results: z.array(testResultSchema).min(1),
  completedAt: instantSchema,
});
export type StageAttempt = z.infer<typeof stageAttemptSchema>;

export const stageAttemptType: DocumentType<StageAttempt> = {
  name: 'stageAttempt',
  label: 'Stage attempt',
  schema: stageAttemptSchema,
};

/** Divides `outcomes` among the tests of `stage`, in order. */
export function buildTestResults(stage: Stage, outcomes: readonly boolean[]): TestResult[] {
  const remainingOutcomes = [...outcomes];
  return stage.tests.map(({ id, name, trialCount, passMark }) => ({
    testId: id,
    name,
    trialCount,
    passMark,
    outcomes: remainingOutcomes.splice(0, trialCount),
  }));
}

export function countTrials(tests: readonly { trialCount: number }[]): number {
  return tests.reduce((total, test) => total + test.trialCount, 0);
}

export function countSuccesses(...results: readonly TestResult[]): number {
  return results.flatMap((result) => result.outcomes).filter(Boolean).length;
}

export function isTestPassed(result: TestResult): boolean {
  return countSuccesses(result) >= result.passMark;
}

/** A stage is passed when one attempt passes all of its tests. */
export function isAttemptPassed({ results }: StageAttempt): boolean {
  return results.every(isTestPassed);
}

/** An attempt is immutable: saving the same `id` again changes nothing. */
export const saveStageAttempt = defineMutation({
  name: 'saveStageAttempt',
  documentType: stageAttemptType,
  argsSchema: stageAttemptSchema
    .pick({ id: true, kind: true, stageId: true })
    .extend({ outcomes: outcomesSchema.min(1, 'Score at least one ball.') }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(attempt, { outcomes, ...args }, { userId, occurredAt }) {
    const stage = findStage(args.kind, args.stageId);
    if (!stage) throw new MutationRejection('invalid', 'That stage isn’t in this loop.');
    if (outcomes.length > countTrials(stage.tests))
      throw new MutationRejection('invalid', 'That’s more balls than this stage has.');
    return (
      attempt ?? { ...args, userId, results: buildTestResults(stage, outcomes), completedAt: occurredAt }
    );
  },
});
