import { expect, it } from 'vitest';

import { buildAttempt } from '../../test/loop-builders.ts';
import { buildGolferRecord, getInstantDaysAgo } from '../../test/progress-builders.ts';
import { listBreakthroughs } from './breakthroughs.ts';

it('lists only the first pass of a stage', () => {
  const attempts = [
    buildAttempt(2, [-1], getInstantDaysAgo(3)),
    buildAttempt(2, [0], getInstantDaysAgo(2)),
    buildAttempt(2, [1], getInstantDaysAgo(1)),
  ];

  expect(listBreakthroughs(buildGolferRecord(), attempts)).toMatchObject([
    { title: 'Break 90: stage 2 passed', detail: 'No three-putts', occurredAt: getInstantDaysAgo(2) },
  ]);
});
