import { expect, it } from 'vitest';

import {
  buildDatedEntry,
  buildPuttingRound,
  getInstantDaysAgo,
  toFinishedRounds,
} from '../../test/progress-builders.ts';
import { buildTimeline } from './timeline.ts';

it('merges every source, newest first', () => {
  const timeline = buildTimeline({
    finishedRounds: toFinishedRounds(buildPuttingRound(2.5, 1)),
    historyEntries: ['voice', 'painPoint', 'lessonNote', 'swing'].map((type, age) =>
      buildDatedEntry(age, { type }),
    ),
    plans: [
      { id: 'done', completedAt: getInstantDaysAgo(0.5) },
      { id: 'open', completedAt: null },
    ],
    breakthroughs: [{ id: 'best', occurredAt: getInstantDaysAgo(9) }],
  });
  expect(timeline.map(({ type }) => type)).toEqual([
    'voice',
    'practice',
    'painPoint',
    'lessonNote',
    'round',
    'swing',
    'breakthrough',
  ]);
});
