import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  buildDatedEntry,
  buildDatedLog,
  buildGolferRecord,
  buildScoredRound,
  buildTotalRound,
  getInstantDaysAgo,
  NOW,
  toFinishedRounds,
} from '../../test/progress-builders.ts';
import { getVitalityHistory } from '../diagnosis/index.ts';
import {
  buildTimeline,
  computeDrillEffects,
  computeMetricChange,
  computeMetricTrend,
  listBreakthroughs,
  listRecurringFaults,
} from './index.ts';

function buildSwayEntries(agesInDays: number[]) {
  return agesInDays.map((age) => buildDatedEntry(age, { faultCodes: ['sway'] }));
}

function buildSwayFreeEntries(agesInDays: number[]) {
  return agesInDays.map((age) => buildDatedEntry(age, { absentFaultCodes: ['sway'] }));
}

function buildPuttingRound(ageInDays: number, threePuttCount: number) {
  return buildScoredRound((_par, index) => ({ strokes: 5, putts: index < threePuttCount ? 3 : 2 }), {
    startedAt: getInstantDaysAgo(ageInDays),
  });
}

function measureDrills(drillLogs) {
  return computeDrillEffects(drillLogs, getVitalityHistory({ finishedRounds: [], drillLogs }), NOW);
}

function listTitles(overrides) {
  return listBreakthroughs(buildGolferRecord(overrides), []).map(({ title }) => title);
}

describe('listRecurringFaults', () => {
  it.each([
    ['three separate days', buildSwayEntries([50, 20, 1]), ['sway']],
    ['three entries on two days', buildSwayEntries([20, 1, 1]), []],
    ['a third day outside the 60', buildSwayEntries([61, 20, 1]), []],
    ['a fault cleared since', [...buildSwayEntries([50, 40, 30]), ...buildSwayFreeEntries([3, 2, 1])], []],
    [
      'a fault that returned after clearing',
      [...buildSwayEntries([50, 40, 1]), ...buildSwayFreeEntries([9, 8, 7])],
      ['sway'],
    ],
  ])('handles %s', (_title, entries, expected) => {
    expect(listRecurringFaults(entries, NOW).map(({ faultCode }) => faultCode)).toEqual(expected);
  });
});

describe('listBreakthroughs', () => {
  it.each([
    ['absent from three later analyses', buildSwayFreeEntries([4, 3, 2, 1]), ['Sway cleared']],
    ['absent from two', buildSwayFreeEntries([2, 1]), []],
    ['not measured by the third', [...buildSwayFreeEntries([3, 2]), buildDatedEntry(1)], []],
    ['seen again in between', [...buildSwayFreeEntries([4, 2, 1]), ...buildSwayEntries([3])], []],
  ])('handles a fault %s', (_title, laterEntries, expected) => {
    expect(listTitles({ historyEntries: [...buildSwayEntries([10]), ...laterEntries] })).toEqual(expected);
  });

  it('reports a score that beats every earlier one', () => {
    const rounds = [92, 95, 88, 88].map((totalStrokes) => buildTotalRound(totalStrokes));
    expect(listTitles({ finishedRounds: toFinishedRounds(...rounds) })).toEqual(['Best round yet: 88']);
  });

  it('does not compare a nine with full rounds', () => {
    const finishedRounds = toFinishedRounds(
      buildTotalRound(92),
      buildTotalRound(44, { playOrder: range(1, 10) }),
    );
    expect(listTitles({ finishedRounds })).toEqual([]);
  });

  it('reports only the first round without a three-putt', () => {
    const finishedRounds = toFinishedRounds(
      buildPuttingRound(3, 2),
      buildPuttingRound(2, 0),
      buildPuttingRound(1, 0),
    );
    expect(listTitles({ finishedRounds })).toEqual(['First round with no three-putts']);
  });

  it('reports a drill’s personal best', () => {
    const drillLogs = [buildDatedLog(2, { result: 5 }), buildDatedLog(1, { result: 7 })];
    expect(listTitles({ drillLogs })).toEqual([expect.stringContaining('Personal best: 7 of')]);
  });
});

describe('drill effectiveness', () => {
  it('averages the Vitality change over each finished 14-day window', () => {
    // From 0: +3, +3 five days later, and 1 of decay. From 3: +3, and 3.5 of decay.
    const [effect] = measureDrills([buildDatedLog(40), buildDatedLog(35), buildDatedLog(1)]);
    expect(effect).toMatchObject({ vitalityChange: 2.25, isProvisional: false });
  });

  it('marks a drill without a finished window as provisional', () => {
    expect(measureDrills([buildDatedLog(1)])).toMatchObject([{ vitalityChange: 3, isProvisional: true }]);
  });

  it('leaves out a skipped drill', () => {
    expect(measureDrills([buildDatedLog(20, { isSkipped: true, quality: null })])).toEqual([]);
  });

  it('compares the matching stat in the 14 days on each side', () => {
    const [effect] = measureDrills([buildDatedLog(20)]);
    const rounds = toFinishedRounds(
      buildPuttingRound(40, 9),
      buildPuttingRound(25, 5),
      buildPuttingRound(15, 2),
    );
    expect(computeMetricChange(effect, rounds)).toEqual({ metricKey: 'putts', change: -3, sampleCount: 1 });
  });

  it('has no stat change without an earlier round', () => {
    const [effect] = measureDrills([buildDatedLog(20)]);
    expect(computeMetricChange(effect, toFinishedRounds(buildPuttingRound(15, 2)))).toBeNull();
  });
});

describe('computeMetricTrend', () => {
  it('compares the latest 10 rounds with the 10 before', () => {
    const rounds = range(25).map((index) => buildTotalRound(100 - index));
    expect(computeMetricTrend('scoreToPar', toFinishedRounds(...rounds))).toMatchObject({
      recentValue: 8.5,
      previousValue: 18.5,
    });
  });

  it('scales a nine to 18 holes', () => {
    const rounds = toFinishedRounds(buildTotalRound(45, { playOrder: range(1, 10) }));
    expect(computeMetricTrend('scoreToPar', rounds).recentValue).toBe(18);
  });

  it('has no point for a round that did not track the stat', () => {
    const rounds = toFinishedRounds(
      buildScoredRound(() => ({ strokes: 5 })),
      buildPuttingRound(1, 2),
    );
    expect(computeMetricTrend('putts', rounds).points.map(({ value }) => value)).toEqual([38]);
  });
});

describe('buildTimeline', () => {
  it('merges every source, newest first', () => {
    const timeline = buildTimeline({
      finishedRounds: toFinishedRounds(buildPuttingRound(2.5, 1)),
      historyEntries: ['voice', 'painPoint', 'lessonNote', 'swing'].map((type, age) =>
        buildDatedEntry(age, { type }),
      ),
      plans: [
        { id: 'done', completedAt: getInstantDaysAgo(0.5) },
        { id: 'open', completedAt: null },
      ],
      breakthroughs: [{ id: 'best', occurredAt: getInstantDaysAgo(9) }],
    });
    expect(timeline.map(({ type }) => type)).toEqual([
      'voice',
      'practice',
      'painPoint',
      'lessonNote',
      'round',
      'swing',
      'breakthrough',
    ]);
  });
});
