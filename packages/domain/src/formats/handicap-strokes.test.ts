import { sum } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildCourse, buildTeeSet } from '../../test/builders.ts';
import { buildGroupRound } from '../../test/group-builders.ts';
import { computeCardStrokes, computeNetStrokes } from './handicap-strokes.ts';

/** Unrated tees make each course handicap equal its index. */
const mensTee = buildTeeSet({ rating: null });

function getStrokes(game, players, teeSets = [mensTee]) {
  return Object.values(
    computeCardStrokes(buildGroupRound({ game, players, course: buildCourse({ teeSets }) })),
  );
}

function buildPlayers(...handicapIndexes) {
  return handicapIndexes.map((handicapIndex) => ({ handicapIndex }));
}

function buildWomensTee(changesByIndex) {
  return buildTeeSet({
    rating: null,
    holes: mensTee.holes.map((hole, index) => ({ ...hole, ...changesByIndex[index] })),
  });
}

it('gives a 20 one stroke on indexes 1 to 15 in a match against a 5', () => {
  expect(getStrokes({ format: 'matchPlay' }, buildPlayers(20, 5))).toEqual([
    [1, 1, 0, 1, 1, 1, 1, 1, 1, 1, 1, 0, 1, 1, 0, 1, 1, 1],
    Array(18).fill(0),
  ]);
});

it('allocates by the stroke index of the player’s own tees', () => {
  const womensTee = buildWomensTee({ 6: { strokeIndex: 13 }, 4: { strokeIndex: 3 } });
  const players = [{ handicapIndex: 10 }, { handicapIndex: 10, teeSetId: womensTee.id }];

  const strokes = getStrokes({ format: 'strokePlay', allowancePercent: 100 }, players, [mensTee, womensTee]);

  expect(strokes.map((strokesByHole) => strokesByHole[6])).toEqual([1, 0]);
});

it('adds the difference in par for a match from different tees', () => {
  const womensTee = buildWomensTee({ 3: { par: 5 } });
  const players = [{ handicapIndex: 10 }, { handicapIndex: 10, teeSetId: womensTee.id }];

  expect(getStrokes({ format: 'matchPlay' }, players, [mensTee, womensTee]).map(sum)).toEqual([0, 1]);
});

it('applies the allowance before rounding the course handicap', () => {
  const teeSet = buildTeeSet({ rating: { courseRating: 72, slopeRating: 125 } });

  expect(getStrokes({ format: 'bestBall' }, buildPlayers(8.6, 10.3), [teeSet]).map(sum)).toEqual([8, 10]);
});

it('plays a four-ball match at 90% of the difference from the lowest', () => {
  expect(getStrokes({ format: 'nassau' }, buildPlayers(4, 14, 24, 34)).map(sum)).toEqual([0, 9, 18, 27]);
});

it('gives a Scramble pair 35% of the lower handicap plus 15% of the higher', () => {
  expect(getStrokes({ format: 'scramble' }, buildPlayers(40, 20)).map(sum)).toEqual([13, 13]);
});

it('marks no strokes for a gross game', () => {
  expect(getStrokes({ format: 'skins', isNet: false }, buildPlayers(20, 5))).toEqual([]);
});

it('marks full handicaps on a round without games', () => {
  expect(getStrokes(undefined, buildPlayers(20, -2)).map(sum)).toEqual([20, -2]);
});

it.each([
  ['no game', undefined, 70],
  ['a Nassau off the lowest handicap', { format: 'nassau' }, 70],
  ['gross Skins', { format: 'skins', isNet: false }, 70],
  ['Stroke Play at 95%', { format: 'strokePlay' }, 71],
  ['a gross Scramble', { format: 'scramble', isNet: false }, null],
])('computes the net score of a 20 who shoots 90 with %s', (_title, game, expected) => {
  const round = buildGroupRound({
    game,
    players: buildPlayers(20, 12),
    course: buildCourse({ teeSets: [mensTee] }),
    holes: Array(18).fill([5, 5]),
  });

  expect(computeNetStrokes(round, round.players[0])).toBe(expected);
});

it('computes no net score without a handicap', () => {
  const round = buildGroupRound({ holes: [[5]] });

  expect(computeNetStrokes(round, round.players[0])).toBeNull();
});
