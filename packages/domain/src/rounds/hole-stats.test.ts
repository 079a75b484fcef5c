import { expect, it } from 'vitest';

import { buildFinishedRound, USER_ID } from '../../test/builders.ts';
import {
  createUnplayedScore,
  findFinishedRound,
  getGreenInRegulation,
  getStatMaximums,
  getUpAndDown,
} from './index.ts';

it.each([
  [{ strokes: 4, putts: 2 }, true, null],
  [{ strokes: 4, putts: 1 }, false, true],
  [{ strokes: 5, putts: 2 }, false, false],
  [{ strokes: 5 }, null, null],
  [{ strokes: 5, putts: 1, upAndDown: false }, false, false],
  [{ strokes: 5, putts: 2, greenInRegulation: true }, true, null],
])('infers from %j on a par 4: green %s, up and down %s', (changes, ...expectedStats) => {
  const [hole] = findFinishedRound(buildFinishedRound(Array(9).fill(changes)), USER_ID).holes;

  expect([getGreenInRegulation(hole), getUpAndDown(hole)]).toEqual(expectedStats);
});

it.each([
  [
    { strokes: 5, putts: 2, penalties: 1 },
    { putts: 3, penalties: 2 },
  ],
  [{ strokes: 1 }, { putts: 0, penalties: 0 }],
  [{}, { putts: 10, penalties: 14 }],
])('limits the stats of %j to %j', (values, expectedMaximums) => {
  expect(getStatMaximums({ ...createUnplayedScore('ann', 0), ...values })).toEqual(expectedMaximums);
});
