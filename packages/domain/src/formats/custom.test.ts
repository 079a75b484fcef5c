import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  GAME_ID,
  getLeaderboard,
  getSideValues,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { CUSTOM_BASES, customRulesSchema, setCustomEvent } from '../rounds/index.ts';

const items = [
  { label: 'Bingo', points: 1 },
  { label: 'Bango', points: 1 },
  { label: 'Bongo', points: 1 },
  { label: 'Three-putt', points: -1 },
];

function buildEvents(ruleItemLabel, eventCount = 1) {
  return range(eventCount).map((playOrderIndex) => ({
    playerId: PLAYER_IDS[0],
    playOrderIndex,
    ruleItemLabel,
  }));
}

function buildCustomRound(base, events) {
  return buildGroupRound({
    game: { format: 'custom', rules: { name: 'Ours', base, items }, events },
    holes: [[4, 4]],
  });
}

it('totals the awards with their breakdown', () => {
  const events = [...buildEvents('Bingo', 4), ...buildEvents('Bango', 3), ...buildEvents('Bongo', 3)];

  expect(getLeaderboard(buildCustomRound('none', events)).standings[0]).toMatchObject({
    value: 10,
    detail: 'Thru 1 · Bingo ×4 · Bango ×3 · Bongo ×3',
  });
});

it.each(CUSTOM_BASES)('lets an award help on the base %s', (base) => {
  expect(getLeaderboard(buildCustomRound(base, buildEvents('Bingo'))).headline).toBe('Ann leads by 1');
});

it.each(CUSTOM_BASES)('lets a penalty hurt on the base %s', (base) => {
  expect(getLeaderboard(buildCustomRound(base, buildEvents('Three-putt'))).headline).toBe('Bob leads by 1');
});

it.each([
  ['counts an event once when two phones record it', true, [1, 0]],
  ['undoes an event', false, [0, 0]],
])('%s', (_title, isRecorded, expectedPoints) => {
  const [event] = buildEvents('Bingo');

  const round = applyToRound(buildCustomRound('none', [event]), setCustomEvent, {
    gameId: GAME_ID,
    event,
    isRecorded,
  });

  expect(getSideValues(round)).toEqual(expectedPoints);
});

it('refuses two items with the same name', () => {
  const rules = { name: 'Ours', base: 'none', items: [...items, { label: ' bingo ', points: 2 }] };

  expect(() => customRulesSchema.parse(rules)).toThrow('Another item has this name.');
});
