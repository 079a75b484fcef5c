import { expect, it } from 'vitest';

import { buildGroupRound } from '../../test/group-builders.ts';
import { describePlayerRange, findFormatProblem } from './catalog.ts';

it.each([
  ['stableford', 'Solo or any group'],
  ['skins', '2 or more players'],
  ['nassau', '2 to 4 players'],
  ['wolf', '3 to 5 players'],
])('describes the players of %s as "%s"', (format, expected) => {
  expect(describePlayerRange(format)).toBe(expected);
});

it.each([
  ['wolf', { playerCount: 3 }, null],
  ['wolf', { playerCount: 2 }, 'Wolf needs 3 players. Add 1 more first.'],
  ['scramble', { playerCount: 2 }, null],
  [
    'scramble',
    { game: { format: 'skins' } },
    'A Scramble is the only game of its round. Remove the others first.',
  ],
  ['scramble', { holes: [[4, 5]] }, 'A Scramble can’t be added once scoring has started.'],
])('checks %s in the round %j', (format, roundOptions, expected) => {
  expect(findFormatProblem(buildGroupRound(roundOptions), format)).toBe(expected);
});
