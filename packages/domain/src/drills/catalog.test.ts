import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { CATEGORIES, FAULT_CODES } from '../skills/index.ts';
import {
  DRILLS,
  formatDrillText,
  listDrillsForFault,
  listEligibleDrills,
  RECOVERY_ITEMS,
  type Drill,
} from './index.ts';

const ALL_ITEMS = [...DRILLS, ...RECOVERY_ITEMS];

function findDrillIds(isMatch: (drill: Drill) => unknown) {
  return ALL_ITEMS.filter(isMatch).map((drill) => drill.id);
}

function getConvertibleText({ steps, measure, diagram }: Drill) {
  return [...steps, measure?.label, ...diagram.labels].join(' ');
}

function getFixedText({ name, purpose, equipment, diagram }: Drill) {
  return [name, purpose, ...equipment, diagram.caption].join(' ');
}

it('has at least 150 drills', () => {
  expect(DRILLS.length).toBeGreaterThanOrEqual(150);
});

it.each(['id', 'name', 'purpose', 'steps'] as const)('gives every drill its own %s', (field) => {
  expect(uniq(ALL_ITEMS.map((drill) => String(drill[field])))).toHaveLength(ALL_ITEMS.length);
});

it.each(CATEGORIES)('gives a beginner every kind of drill for %s', (category) => {
  const drills = listEligibleDrills({ level: 'beginner', limitations: [] }).filter(
    (drill) => drill.category === category,
  );

  expect(new Set(drills.map((drill) => drill.kind))).toEqual(new Set(['warmUp', 'skill', 'test']));
});

it.each(CATEGORIES)('adds drills at every level for %s', (category) => {
  const levels = DRILLS.filter((drill) => drill.category === category).map((drill) => drill.levelMin);

  expect(new Set(levels)).toEqual(new Set(['beginner', 'casual', 'regular', 'competitive']));
});

it.each(FAULT_CODES)('has at least three drills for %s', (faultCode) => {
  expect(listDrillsForFault(faultCode, { level: 'casual', limitations: [] }).length).toBeGreaterThanOrEqual(
    3,
  );
});

it('has targets that rise with the level, up to the maximum', () => {
  const invalidDrills = DRILLS.filter(
    ({ measure }) =>
      !measure?.targets.every(
        (target, index) => target > 0 && target <= (measure.targets[index + 1] ?? measure.maximum),
      ),
  );

  expect(invalidDrills).toEqual([]);
});

it('uses no real ball for a swing at home', () => {
  expect(
    findDrillIds(
      ({ intensity, locations, equipment }) =>
        intensity >= 2 &&
        locations.includes('backyard') &&
        equipment.some((entry) => /^(\d+ )?balls?$/i.test(entry)),
    ),
  ).toEqual([]);
});

it('has no swing with a club indoors', () => {
  expect(findDrillIds(({ intensity, locations }) => intensity >= 2 && locations.includes('indoor'))).toEqual(
    [],
  );
});

it('tags every swing for the back', () => {
  expect(
    findDrillIds(({ intensity, contraindications }) => intensity >= 2 && !contraindications.includes('back')),
  ).toEqual([]);
});

it('names no side that depends on handedness', () => {
  expect(
    findDrillIds((drill) => /\b(left|right)\b/i.test(getConvertibleText(drill) + getFixedText(drill))),
  ).toEqual([]);
});

it('leaves no imperial distance in metric text', () => {
  expect(
    findDrillIds((drill) =>
      /[{}]|\b(yards?|yd|ft|inch(es)?|\d+ feet)\b/.test(
        formatDrillText(getConvertibleText(drill), 'meters') + getFixedText(drill),
      ),
    ),
  ).toEqual([]);
});
