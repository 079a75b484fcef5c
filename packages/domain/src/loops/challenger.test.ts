import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildAttempt, buildAttemptArgs } from '../../test/loop-builders.ts';
import { computeChallengerProgress, findNextStage, listAttemptPriorities } from './challenger-progress.ts';
import { CHALLENGER_KINDS } from './loop.ts';
import { buildTestResults, countTrials, isAttemptPassed, saveStageAttempt } from './stage-attempt.ts';
import { listStages, suggestChallengerKind } from './stages.ts';

const context = { userId: USER_ID, occurredAt: '2026-05-12T09:00:00.000Z' };

it.each([
  ['break100', [5, 4, 15, 2, 3, 6, 6, 9, 2, 7]],
  ['break90', [6, 5, 16, 3, 4, 6, 7, 12, 4, 2, 2, 7]],
  ['break80', [7, 6, 17, 4, 5, 6, 7, 13, 8, 3, 3, 6]],
])('derives the pass marks of %s', (kind, expectedMarks) => {
  expect(listStages(kind).flatMap(({ tests }) => tests.map(({ passMark }) => passMark))).toEqual(
    expectedMarks,
  );
});

it.each([
  [112, 'break100'],
  [100, 'break100'],
  [94, 'break90'],
  [89, 'break80'],
  [74, undefined],
])('suggests for an average of %i the loop %s', (averageScore, expectedKind) => {
  expect(suggestChallengerKind(averageScore)).toBe(expectedKind);
});

describe('an attempt', () => {
  it('passes at exactly the pass marks', () => {
    expect(isAttemptPassed(buildAttempt(1, [0, 0]))).toBe(true);
  });

  it('fails when one test is short, whatever the total', () => {
    expect(isAttemptPassed(buildAttempt(1, [4, -1]))).toBe(false);
  });

  it('is unchanged by a second save', () => {
    const attempt = buildAttempt(1, [-1]);

    expect(
      saveStageAttempt.applyChange(attempt, { ...buildAttemptArgs('break90', 1), id: attempt.id }, context),
    ).toEqual(attempt);
  });

  it.each([
    [{ outcomes: Array(25).fill(true) }, 'more balls'],
    [{ kind: 'break100', stageId: 'recovery' }, 'isn’t in this loop'],
  ])('is rejected when it does not fit the stage (%#)', (overrides, expectedMessage) => {
    expect(() =>
      saveStageAttempt.applyChange(null, { ...buildAttemptArgs('break90', 1), ...overrides }, context),
    ).toThrow(expectedMessage);
  });

  it('keeps every outcome in order', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...CHALLENGER_KINDS.flatMap((kind) => listStages(kind))),
        fc.array(fc.boolean(), { maxLength: 30, size: 'max' }),
        (stage, allOutcomes) => {
          const outcomes = allOutcomes.slice(0, countTrials(stage.tests));

          expect(buildTestResults(stage, outcomes).flatMap((result) => result.outcomes)).toEqual(outcomes);
        },
      ),
    );
  });

  it('gives plan priorities for its failed tests, the largest shortfall first', () => {
    const priorities = listAttemptPriorities(listStages('break90')[0], buildAttempt(1, [-1, -4]));

    expect(priorities.map(({ reason }) => reason)).toEqual([
      'Par savers: you made 1 and needed 5.',
      'Short putts: you made 5 and needed 6.',
    ]);
  });
});

describe('progress', () => {
  it('keeps a stage passed after a later failure', () => {
    const passedAttempt = buildAttempt(1);

    const [firstStage] = computeChallengerProgress(
      'break90',
      [passedAttempt, buildAttempt(1, [-1], context.occurredAt)],
      [],
    );

    expect(firstStage.firstPass).toBe(passedAttempt);
  });

  it('ignores attempts in another loop', () => {
    expect(computeChallengerProgress('break80', [buildAttempt(1)], [])[0].attempts).toEqual([]);
  });

  it.each([
    [[1, 2, 3, 5, 6], true],
    [[1, 2, 3, 4, 5, 6], false],
  ])('after stages %j has the last stage locked: %s', (stageNumbers, expected) => {
    const attempts = stageNumbers.map((stageNumber) => buildAttempt(stageNumber));

    expect(computeChallengerProgress('break90', attempts, []).at(-1).isLocked).toBe(expected);
  });

  it.each([
    ['shoulder', 1, ['short-putts', 'lag-putts']],
    ['back', 1, ['short-putts', 'lag-putts']],
    ['back', 3, []],
    ['neck', 1, []],
    ['ankle', 1, ['short-putts', 'lag-putts', 'short-game']],
  ])('leaves open for a sore %s of severity %i the stages %j', (area, severity, expectedStageIds) => {
    const progress = computeChallengerProgress('break90', [], [{ area, severity }]);

    expect(progress.filter(({ conflicts }) => conflicts.length === 0).map(({ stage }) => stage.id)).toEqual(
      expectedStageIds,
    );
  });

  it.each([
    ['back', 1],
    ['shoulder', 0],
  ])('uses the upright variant for a sore %s: %i', (area, expectedCount) => {
    const [firstStage] = computeChallengerProgress('break90', [], [{ area, severity: 1 }]);

    expect(firstStage.accommodatedLimitations).toHaveLength(expectedCount);
  });

  it('returns to a skipped stage', () => {
    expect(
      findNextStage(computeChallengerProgress('break90', [buildAttempt(1), buildAttempt(3)], [])).stage.id,
    ).toBe('lag-putts');
  });
});
