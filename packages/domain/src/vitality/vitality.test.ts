import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInstantDaysAgo, NOW } from '../../test/progress-builders.ts';
import { CATEGORIES } from '../skills/index.ts';
import {
  computeVitality,
  computeVitalityChanges,
  computeVitalityHistory,
  computeVitalitySeries,
} from './index.ts';

const ROUND = { type: 'round' };
const DRILL = { type: 'drill', category: 'putting', quality: 5 };

/** Ids follow the order given, which decides between events at one instant. */
function replayEvents(...datedEvents) {
  return computeVitalityHistory(
    datedEvents.map(([ageInDays, event], index) => ({
      id: String(index).padStart(4, '0'),
      occurredAt: getInstantDaysAgo(ageInDays),
      ...event,
    })),
  );
}

/** Builds events that leave Putting at `value`, last protected `ageInDays` ago: 100, then decay, then one drill. */
function buildEventsEndingAt(value: number, ageInDays: number) {
  const decayDayCount = (100 - (value - 3)) * 2;
  return [...range(34).map(() => [ageInDays + 7.5 + decayDayCount, DRILL]), [ageInDays, DRILL]];
}

describe('computeVitality', () => {
  it('adds 5 to every category for a first round', () => {
    const vitality = computeVitality(replayEvents([0, ROUND]), NOW);
    expect(CATEGORIES.map((category) => vitality[category].value)).toEqual([5, 5, 5, 5, 5, 5]);
  });

  it.each([
    ['caps a round gain at 79', 77, 0, [ROUND], 79],
    ['lets a drill pass 79', 79, 0, [DRILL], 82],
    ['holds the value until day 8', 50, 7.99, [], 50],
    ['drops 0.5 on day 8', 50, 8, [], 49.5],
    ['drops 1 by day 9', 50, 9, [], 49],
    ['counts whole days only', 50, 9.9, [], 49],
    ['applies decay before a gain', 50, 9, [ROUND], 54],
    ['caps a round gain after decay from above the cap', 80, 11, [ROUND], 79],
    ['leaves a value above 79 unchanged by a round', 90, 0, [ROUND], 90],
    ['caps a drill gain at 100', 99, 0, [DRILL], 100],
    ['applies a drill before a later round', 77, 0, [DRILL, ROUND], 80],
    ['applies a round before a later drill', 77, 0, [ROUND, DRILL], 82],
  ])('%s', (_title, value, ageInDays, events, expected) => {
    const history = replayEvents(
      ...buildEventsEndingAt(value, ageInDays),
      ...events.map((event) => [0, event]),
    );
    expect(computeVitality(history, NOW).putting.value).toBe(expected);
  });

  it('stops decay at 0', () => {
    const step = { eventId: '1', timeMs: Date.parse(getInstantDaysAgo(30)), previousTenths: 0, tenths: 10 };
    expect(computeVitality({ ...replayEvents(), putting: [step] }, NOW).putting.value).toBe(0);
  });

  it('lets a round protect a category above 79', () => {
    const history = replayEvents(...buildEventsEndingAt(90, 12), [5, ROUND]);
    expect(computeVitality(history, NOW).putting).toMatchObject({
      value: 90,
      protectedDayCount: 2,
      isFading: false,
    });
  });

  it('lets a drill protect only its own category', () => {
    const vitality = computeVitality(replayEvents([10, ROUND], [5, DRILL]), NOW);
    expect(CATEGORIES.filter((category) => !vitality[category].isFading)).toEqual(['putting']);
  });

  it('does not depend on the arrival order of events', async () => {
    const event = fc.record({
      id: fc.uuid(),
      type: fc.constantFrom('round', 'drill'),
      occurredAt: fc.integer({ min: 0, max: 40 }).map(getInstantDaysAgo),
      category: fc.constantFrom(...CATEGORIES),
      quality: fc.integer({ min: 1, max: 5 }),
    });
    await fc.assert(
      fc.property(fc.uniqueArray(event, { selector: ({ id }) => id, minLength: 20 }), (events) => {
        expect(computeVitalityHistory(events.toReversed())).toEqual(computeVitalityHistory(events));
      }),
    );
  });
});

describe('computeVitalityChanges', () => {
  it('totals the gains of the given events only', () => {
    const history = replayEvents([1, ROUND], [0, DRILL], [0, { ...DRILL, quality: 2 }]);
    expect(computeVitalityChanges(history, ['0001', '0002'])).toEqual([
      { category: 'putting', gain: 4.2, value: 9.2 },
    ]);
  });
});

describe('computeVitalitySeries', () => {
  it('runs from the day before the first event through the decay', () => {
    const points = computeVitalitySeries(replayEvents([9, ROUND]).putting, NOW, 30);
    expect(points.map(({ value }) => value)).toEqual([0, 5, 5, 5, 5, 5, 5, 5, 5, 4.5, 4]);
  });

  it('starts at the period’s first day for a longer history', () => {
    const [firstPoint] = computeVitalitySeries(replayEvents([32, ROUND]).putting, NOW, 30);
    expect(firstPoint).toEqual({ timeMs: Date.parse(getInstantDaysAgo(30)), value: 5 });
  });
});
