import { sumBy } from 'es-toolkit/math/sumBy';

import { getItemAt } from '../primitives/index.ts';
import type { CustomBase, GameOfFormat } from '../rounds/index.ts';
import type { GameCard } from './game-card.ts';
import { computeSkins } from './skins.ts';
import { computeStablefordResult } from './stableford.ts';
import { buildFieldLeaderboard, describeThru, sumValues, type Leaderboard } from './standings.ts';
import { computeStrokeResult, hasIncompleteCard } from './stroke-play.ts';

/** Returns each side's value per hole before awards and penalties. */
function computeBaseValues(card: GameCard, base: CustomBase): (number | null)[][] {
  switch (base) {
    case 'none':
      return card.sides.map(({ holes }) => holes.flat().map((hole) => (hole.netStrokes === null ? null : 0)));
    case 'strokePlay':
      return card.sides.map((side) => computeStrokeResult(card, side).holeValues);
    case 'stableford':
      return card.sides.map((side) => computeStablefordResult(side).holeValues);
    case 'skins':
      return computeSkins(card).results.map((result) => result.holeValues);
  }
}

export function scoreCustom(card: GameCard, { rules, events }: GameOfFormat<'custom'>): Leaderboard {
  const isStrokePlay = rules.base === 'strokePlay';
  // An award always helps, so it takes strokes off.
  const direction = isStrokePlay ? -1 : 1;
  const pointsByLabel = new Map(rules.items.map(({ label, points }) => [label, points]));
  const baseValuesBySide = computeBaseValues(card, rules.base);

  const results = card.sides.map((side, sideIndex) => {
    const baseValues = getItemAt(baseValuesBySide, sideIndex);
    const sideEvents = events.filter(({ playerId }) => side.playerIds.includes(playerId));
    const holeValues = baseValues.map((baseValue, index) => {
      const holeEvents = sideEvents.filter(({ playOrderIndex }) => playOrderIndex === index);
      const points = sumBy(holeEvents, ({ ruleItemLabel }) => pointsByLabel.get(ruleItemLabel) ?? 0);
      return holeEvents.length === 0 ? baseValue : (baseValue ?? 0) + direction * points;
    });
    const breakdown = rules.items.flatMap(({ label }) => {
      const eventCount = sideEvents.filter(({ ruleItemLabel }) => ruleItemLabel === label).length;
      return eventCount > 0 ? `${label} ×${eventCount}` : [];
    });
    return {
      playerIds: side.playerIds,
      name: side.name,
      holeValues,
      value: isStrokePlay && hasIncompleteCard(card, side) ? null : sumValues(holeValues),
      detail: [describeThru(baseValues), ...breakdown].join(' · '),
    };
  });
  return buildFieldLeaderboard(card, isStrokePlay ? 'toPar' : 'points', results);
}
