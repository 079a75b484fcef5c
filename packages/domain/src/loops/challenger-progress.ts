import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { findConflictingLimitations, type ActiveLimitation } from '../drills/index.ts';
import type { PlanPriority } from '../practice/index.ts';
import type { ChallengerKind } from './loop.ts';
import { countSuccesses, isAttemptPassed, isTestPassed, type StageAttempt } from './stage-attempt.ts';
import { listStages, type Stage } from './stages.ts';

export interface StageProgress {
  stage: Stage;
  /** Newest first. */
  attempts: StageAttempt[];
  firstPass: StageAttempt | undefined;
  /** The last stage is locked until the others are passed. They can be taken in any order. */
  isLocked: boolean;
  /** The limitations that rule the stage out. */
  conflicts: ActiveLimitation[];
  /** The limitations that the stage's `uprightVariant` works around. */
  accommodatedLimitations: ActiveLimitation[];
}

function classifyLimitations(
  stage: Stage,
  limitations: readonly ActiveLimitation[],
): Pick<StageProgress, 'conflicts' | 'accommodatedLimitations'> {
  const conflicts = findConflictingLimitations(stage, limitations);
  const isVariantAllowed =
    stage.uprightVariant && findConflictingLimitations(stage.uprightVariant, limitations).length === 0;
  return isVariantAllowed
    ? { conflicts: [], accommodatedLimitations: conflicts }
    : { conflicts, accommodatedLimitations: [] };
}

/** Returns the state of each stage of `kind`, from `allAttempts` and the active `limitations`. */
export function computeChallengerProgress(
  kind: ChallengerKind,
  allAttempts: readonly StageAttempt[],
  limitations: readonly ActiveLimitation[],
): StageProgress[] {
  const entries = listStages(kind).map((stage) => {
    const attempts = orderBy(
      allAttempts.filter((attempt) => attempt.kind === kind && attempt.stageId === stage.id),
      ['completedAt', 'id'],
      ['desc'],
    );
    return {
      stage,
      attempts,
      firstPass: attempts.findLast(isAttemptPassed),
      ...classifyLimitations(stage, limitations),
    };
  });
  const isQualified = entries.slice(0, -1).every(({ firstPass }) => firstPass);
  return entries.map((entry) => ({ ...entry, isLocked: entry === entries.at(-1) && !isQualified }));
}

/** Returns the first stage of `progress` without a pass. */
export function findNextStage(progress: readonly StageProgress[]): StageProgress | undefined {
  return progress.find(({ firstPass }) => !firstPass);
}

/** Returns a plan priority for each test of `attempt` that fell short, the largest shortfall first. */
export function listAttemptPriorities(stage: Stage, attempt: StageAttempt): PlanPriority[] {
  const failedResults = attempt.results.filter((result) => !isTestPassed(result));
  return sortBy(failedResults, [(result) => countSuccesses(result) / result.passMark]).map((result) => ({
    category: stage.category,
    faultCodes: stage.tests.find(({ id }) => id === result.testId)?.faultCodes ?? [],
    reason: `${result.name}: you made ${countSuccesses(result)} and needed ${result.passMark}.`,
  }));
}

/** Returns plan priorities that prepare for every test of `stage`. */
export function listStagePriorities({ category, title, tests }: Stage): PlanPriority[] {
  return [
    {
      category,
      faultCodes: tests.flatMap((test) => test.faultCodes),
      reason: `It prepares you for “${title}.”`,
    },
  ];
}
