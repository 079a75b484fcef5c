import { takeWhile } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildDailyAnswer, buildPracticeAnswer } from '../../test/rules-builders.ts';
import { addCalendarDays, toCalendarDate } from '../primitives/index.ts';
import { computeLongestRulesStreak, computeRulesStreak, getDailyQuestion } from './index.ts';

afterEach(() => vi.unstubAllEnvs());

const twoCorrectDays = [buildDailyAnswer('2027-01-07'), buildDailyAnswer('2027-01-08')];

function getLocalDate(instant: string, timeZone: string) {
  vi.stubEnv('TZ', timeZone);
  return toCalendarDate(new Date(instant));
}

function buildAnswerAt(instant: string, timeZone: string) {
  return buildDailyAnswer(getLocalDate(instant, timeZone), 'correct', new Date(instant).toISOString());
}

it('is 0 without answers', () => {
  expect(computeRulesStreak([], '2027-01-08')).toBe(0);
});

it('resets to 0 on a wrong answer', () => {
  expect(computeRulesStreak([...twoCorrectDays, buildDailyAnswer('2027-01-09', 'wrong')], '2027-01-09')).toBe(
    0,
  );
});

it('ignores practice answers', () => {
  const practiceAnswer = buildPracticeAnswer(
    getDailyQuestion('2027-01-08'),
    'wrong',
    '2027-01-08T01:00:00.000Z',
  );

  expect(computeRulesStreak([...twoCorrectDays, practiceAnswer], '2027-01-08')).toBe(2);
});

describe('midnight', () => {
  it('counts answers a minute either side as two days', () => {
    const answers = ['2027-01-08T23:59-06:00', '2027-01-09T00:01-06:00'].map((instant) =>
      buildAnswerAt(instant, 'America/Chicago'),
    );

    expect(computeRulesStreak(answers, '2027-01-09')).toBe(2);
  });

  it.each([
    ['2027-01-09T23:59:59-06:00', 2],
    ['2027-01-10T00:00:00-06:00', 0],
  ])('with January 9 unanswered, the streak at %s is %i', (instant, expectedStreak) => {
    expect(computeRulesStreak(twoCorrectDays, getLocalDate(instant, 'America/Chicago'))).toBe(expectedStreak);
  });

  it('continues over a midnight that daylight saving skips', () => {
    const answers = ['2026-09-05T12:00Z', '2026-09-06T12:00Z', '2026-09-07T12:00Z'].map((instant) =>
      buildAnswerAt(instant, 'America/Santiago'),
    );

    expect(computeRulesStreak(answers, '2026-09-07')).toBe(3);
  });
});

describe('a missed day', () => {
  const answers = [...twoCorrectDays, buildDailyAnswer('2027-01-10')];

  it('restarts the streak at 1', () => {
    expect(computeRulesStreak(answers, '2027-01-10')).toBe(1);
  });

  it('keeps the longest streak', () => {
    expect(computeLongestRulesStreak(answers)).toBe(2);
  });
});

describe('a time zone change', () => {
  it('continues when consecutive local days are 55 hours apart', () => {
    const answers = [
      buildAnswerAt('2027-01-08T07:00+09:00', 'Asia/Tokyo'),
      buildAnswerAt('2027-01-09T21:00-08:00', 'America/Los_Angeles'),
    ];

    expect(computeRulesStreak(answers, '2027-01-09')).toBe(2);
  });

  it('keeps the latest answer when the local date moves back', () => {
    const answers = [...twoCorrectDays, buildAnswerAt('2027-01-09T08:00+13:00', 'Pacific/Auckland')];

    expect(computeRulesStreak(answers, getLocalDate('2027-01-08T20:00-10:00', 'Pacific/Honolulu'))).toBe(3);
  });

  it('counts a date once when it is answered in two zones', () => {
    const answers = [
      buildAnswerAt('2027-01-09T08:00+13:00', 'Pacific/Auckland'),
      buildAnswerAt('2027-01-09T20:00-10:00', 'Pacific/Honolulu'),
    ];

    expect(computeRulesStreak(answers, '2027-01-09')).toBe(1);
  });
});

describe('two devices', () => {
  it.each([
    ['wrong', 'correct', 0],
    ['correct', 'wrong', 3],
  ] as const)(
    'counts a %s answer over a later %s one that synced first',
    (firstOutcome, laterOutcome, expectedStreak) => {
      const answers = [
        ...twoCorrectDays,
        buildDailyAnswer('2027-01-09', laterOutcome, '2027-01-09T18:00:00.000Z'),
        buildDailyAnswer('2027-01-09', firstOutcome, '2027-01-09T08:00:00.000Z'),
      ];

      expect(computeRulesStreak(answers, '2027-01-09')).toBe(expectedStreak);
    },
  );

  it('agree on simultaneous answers in either arrival order', () => {
    const answers = [buildDailyAnswer('2027-01-09', 'correct'), buildDailyAnswer('2027-01-09', 'wrong')];

    expect(computeRulesStreak(answers, '2027-01-09')).toBe(
      computeRulesStreak(answers.toReversed(), '2027-01-09'),
    );
  });
});

it('equals the run of correct days up to yesterday, for any history', async () => {
  const newestFirstOutcomes = fc.array(fc.constantFrom('correct', 'correct', 'wrong', 'unanswered'));
  await fc.assert(
    fc.property(newestFirstOutcomes, (outcomes) => {
      const answers = outcomes.flatMap((outcome, index) =>
        outcome === 'unanswered' ? [] : [buildDailyAnswer(addCalendarDays('2027-01-02', -index), outcome)],
      );

      expect(computeRulesStreak(answers, '2027-01-03')).toBe(
        takeWhile(outcomes, (outcome) => outcome === 'correct').length,
      );
    }),
  );
});
