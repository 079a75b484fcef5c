import { range, uniq } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';

import { addCalendarDays } from '../primitives/index.ts';
import { getDailyQuestion, RULES_QUESTIONS } from './index.ts';

afterEach(() => vi.unstubAllEnvs());

function listQuestions(startDate: string, dayCount: number) {
  return range(dayCount).map((dayOffset) => getDailyQuestion(addCalendarDays(startDate, dayOffset)));
}

it.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London'])(
  'gives the same question for a date in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(getDailyQuestion('2026-05-14').id).toBe('touching-the-red-line');
  },
);

it.each(['2025-11-20', '2027-03-01'])('asks every question once before any repeats, from %s', (startDate) => {
  expect(uniq(listQuestions(startDate, RULES_QUESTIONS.length))).toHaveLength(RULES_QUESTIONS.length);
});

it('changes topic every day', () => {
  const topics = listQuestions('2027-01-01', RULES_QUESTIONS.length + 1).map(({ topic }) => topic);

  expect(topics.filter((topic, index) => topic === topics[index + 1])).toEqual([]);
});
