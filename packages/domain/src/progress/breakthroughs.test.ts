import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildAttempt } from '../../test/loop-builders.ts';
import {
  buildDatedEntry,
  buildDatedLog,
  buildGolferRecord,
  buildPuttingRound,
  buildTotalRound,
  getInstantDaysAgo,
  toFinishedRounds,
} from '../../test/progress-builders.ts';
import { listBreakthroughs } from './breakthroughs.ts';

function listTitles(overrides) {
  return listBreakthroughs(buildGolferRecord(overrides), []).map(({ title }) => title);
}

it('lists only the first pass of a stage', () => {
  const attempts = [
    buildAttempt(2, [-1], getInstantDaysAgo(3)),
    buildAttempt(2, [0], getInstantDaysAgo(2)),
    buildAttempt(2, [1], getInstantDaysAgo(1)),
  ];

  expect(listBreakthroughs(buildGolferRecord(), attempts)).toMatchObject([
    { title: 'Break 90: stage 2 passed', detail: 'No three-putts', occurredAt: getInstantDaysAgo(2) },
  ]);
});

it('reports a cleared fault', () => {
  const historyEntries = [
    buildDatedEntry(10, { faultCodes: ['sway'] }),
    ...[3, 2, 1].map((ageInDays) => buildDatedEntry(ageInDays, { absentFaultCodes: ['sway'] })),
  ];
  expect(listTitles({ historyEntries })).toEqual(['Sway cleared']);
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
