import { expect, it } from 'vitest';

import { buildFinishedRound, buildTeeSet, USER_ID } from '../../test/builders.ts';
import { getFinishedRounds } from '../rounds/index.ts';
import { listRecapPrompts } from './recap-prompts.ts';

/** Returns the prompts for a round of pars, with `firstScore` on hole 1. */
function listPromptTexts(firstScore) {
  const scores = buildTeeSet().holes.map(({ par }, index) => (index === 0 ? firstScore : { strokes: par }));
  const [{ holes }] = getFinishedRounds([buildFinishedRound(scores)], USER_ID);
  return listRecapPrompts(holes).map((prompt) => prompt.text);
}

it.each([
  [{ strokes: 4, fairway: 'left' }, 'You missed 1 fairway. What did the ball do?'],
  [{ strokes: 5, putts: 3 }, 'You three-putted 1 green. Pace or line?'],
  [{ strokes: 8 }, 'You took 8 on hole 1. What happened?'],
  [{ strokes: 5 }, 'Which shot would you like back?'],
])('responds to %o with "%s"', (firstScore, expectedText) => {
  expect(listPromptTexts(firstScore)).toContain(expectedText);
});

it('asks general questions without a round', () => {
  expect(listRecapPrompts([]).map((prompt) => prompt.text)).toEqual([
    'Where did your tee shots go?',
    'How were your chips and putts?',
    'Which shot would you like back?',
  ]);
});
