import { range, sum, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildGroupRound,
  enterHoles,
  getLeaderboard,
  getSideValues,
  PICKUP,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { createPlayOrder } from '../rounds/index.ts';
import { GAME_FORMATS } from './catalog.ts';
import { buildGameCard } from './game-card.ts';
import { computeSkins } from './skins.ts';

function generateArray(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

function buildWolfChoices(offsets, playerCount) {
  return offsets.map((offset, playOrderIndex) => ({
    playOrderIndex,
    wolfId: PLAYER_IDS[playOrderIndex % playerCount],
    partnerId: offset % playerCount === 0 ? null : PLAYER_IDS[(playOrderIndex + offset) % playerCount],
    isBlind: offset === 0,
  }));
}

const scenarioArbitrary = fc.integer({ min: 3, max: 5 }).chain((playerCount) =>
  fc.record({
    players: generateArray(fc.record({ handicapIndex: fc.integer({ min: -4, max: 54 }) }), playerCount),
    holes: generateArray(generateArray(fc.constantFrom(3, 4, 4, 5, 5, 6, 9, PICKUP), playerCount), 18),
    playOrder: fc
      .integer({ min: 1, max: 18 })
      .map((startHoleNumber) => createPlayOrder({ courseHoleCount: 18, holeCount: 18, startHoleNumber })),
    choices: generateArray(fc.nat(playerCount), 18).map((offsets) => buildWolfChoices(offsets, playerCount)),
  }),
);

function buildScenarioRound(format, { choices, ...options }) {
  return buildGroupRound({ ...options, game: { format, choices, pressRule: 'automatic' } });
}

it('conserves skins', async () => {
  await fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const round = buildScenarioRound('skins', scenario);

      const { results, carryoverCount } = computeSkins(buildGameCard(round, round.games[0]));

      expect(sumBy(results, (result) => result.value) + carryoverCount).toBe(18);
    }),
  );
});

it('sums Wolf points to zero', async () => {
  await fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      expect(sum(getSideValues(buildScenarioRound('wolf', scenario)))).toBe(0);
    }),
  );
});

it.each(GAME_FORMATS)('gives the same %s standings for any order of entry', async (format) => {
  await fc.assert(
    fc.property(
      scenarioArbitrary,
      fc.shuffledSubarray(range(18), { minLength: 18 }),
      (scenario, entryOrder) => {
        const shuffledRound = entryOrder.reduce(
          (round, index) => enterHoles(round, [scenario.holes[index]], index),
          buildScenarioRound(format, { ...scenario, holes: [] }),
        );

        expect(getLeaderboard(shuffledRound)).toEqual(getLeaderboard(buildScenarioRound(format, scenario)));
      },
    ),
    { numRuns: 20 },
  );
});
