import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildProfileSettings, USER_ID } from '../../test/builders.ts';
import {
  buildDatedEntry,
  buildDatedLog,
  buildGolferRecord,
  buildScoredRound,
  buildTotalRound,
  NOW,
  toFinishedRounds,
} from '../../test/progress-builders.ts';
import { computeDiagnosis, diagnoseDocuments } from './index.ts';

/** About a 10 handicap: six greens, four up-and-downs and two repeated chips. */
function getSteadyScore(par: number, index: number) {
  const fairway = ['hit', 'left', 'hit', 'right'][index % 4];
  if (index % 3 === 0) return { strokes: par, putts: 2, fairway };
  if ([1, 5, 10, 16].includes(index)) return { strokes: par, putts: 1, fairway };
  return { strokes: par + ([4, 11].includes(index) ? 2 : 1), putts: 2, fairway };
}

function getThreePuttScore(par: number, index: number) {
  return { ...getSteadyScore(par, index), ...(index % 3 === 0 && { strokes: par + 1, putts: 3 }) };
}

function getWildDriveScore(par: number, index: number) {
  return { ...getSteadyScore(par, index), fairway: 'right' };
}

function buildRounds(roundCount: number, getScore) {
  return toFinishedRounds(...range(roundCount).map(() => buildScoredRound(getScore)));
}

function diagnoseGolfer(overrides, roundId?: string) {
  return computeDiagnosis(buildGolferRecord(overrides), NOW, roundId);
}

function getFaultCodes({ priorities }, category: string) {
  return priorities.find((priority) => priority.category === category).faultCodes;
}

describe('with few rounds', () => {
  it.each([
    ['beginner', 'putting'],
    ['competitive', 'approach'],
  ])('starts a %s on %s', (level, expected) => {
    expect(diagnoseGolfer({ profile: buildProfileSettings({ level }) }).topPriority.category).toBe(expected);
  });

  it('says that the sample is small', () => {
    expect(diagnoseGolfer({ finishedRounds: buildRounds(2, getSteadyScore) }).sampleNote).toBe(
      'Only 36 holes with stats so far, so your level and pain points count too.',
    );
  });

  it('puts a pain point before the level’s starting point', () => {
    const historyEntries = [buildDatedEntry(30, { type: 'painPoint', faultCodes: ['nerves'] })];
    expect(diagnoseGolfer({ historyEntries }).topPriority).toMatchObject({
      category: 'mentalGame',
      reason: 'Your pain points include nerves.',
    });
  });

  it('breaks a tie toward the lower Vitality', () => {
    const { priorities } = diagnoseGolfer({ drillLogs: [buildDatedLog(1, { category: 'teeShots' })] });
    expect(priorities.at(-1).category).toBe('teeShots');
  });

  it('takes the baseline from scores until an index exists', () => {
    expect(diagnoseGolfer({ finishedRounds: toFinishedRounds(buildTotalRound(98)) }).baseline.handicap).toBe(
      20,
    );
  });
});

describe('from rounds', () => {
  it('ranks three-putting first, with its evidence', () => {
    expect(diagnoseGolfer({ finishedRounds: buildRounds(3, getThreePuttScore) }).topPriority).toMatchObject({
      category: 'putting',
      faultCodes: ['puttingPace'],
      reason: 'You three-putted 18 of 54 greens, where a 10 handicap three-putts 4.',
    });
  });

  it.each([
    ['right', 'slice'],
    ['left', 'hook'],
  ])('reads right misses of a %s-handed golfer as a %s', (handedness, expected) => {
    const diagnosis = diagnoseGolfer({
      profile: buildProfileSettings({ handedness }),
      finishedRounds: buildRounds(3, getWildDriveScore),
    });
    expect(diagnosis.topPriority).toMatchObject({ category: 'teeShots', faultCodes: [expected] });
  });

  it('uses one round’s stats when given its id', () => {
    const finishedRounds = [...buildRounds(5, getThreePuttScore), ...buildRounds(1, getWildDriveScore)];
    expect(diagnoseGolfer({ finishedRounds }, finishedRounds[5].round.id).topPriority.category).toBe(
      'teeShots',
    );
  });

  it('ignores the stats of rounds before the latest 10', () => {
    const finishedRounds = [...buildRounds(15, getThreePuttScore), ...buildRounds(10, getWildDriveScore)];
    expect(diagnoseGolfer({ finishedRounds }).topPriority.category).toBe('teeShots');
  });

  it('leaves a scramble out of the stats', () => {
    const finishedRounds = buildRounds(1, getThreePuttScore).map((round) => ({ ...round, isScramble: true }));
    expect(diagnoseGolfer({ finishedRounds }).strokesLost).toBeNull();
  });

  it.each([
    [
      'poor closing holes',
      'mentalGame',
      ['lostFocus', 'nerves'],
      (par, index) => ({ strokes: par + (index >= 15 ? 2 : 1) }),
    ],
    [
      'a poor hole after each blow-up',
      'mentalGame',
      ['frustration'],
      (par, index) => ({ strokes: par + ([3, 2][index % 9] ?? 1) }),
    ],
    [
      'blow-ups among pars',
      'courseManagement',
      ['recoveryPlay'],
      (par, index) => ({ strokes: par + (index % 4 === 0 ? 4 : 0) }),
    ],
    [
      'frequent penalties',
      'courseManagement',
      ['riskyTargets'],
      (par, index) => ({ strokes: par + 1, penalties: index % 2 }),
    ],
  ])('reads %s as a %s signal', (_title, category, expected, getScore) => {
    expect(getFaultCodes(diagnoseGolfer({ finishedRounds: buildRounds(5, getScore) }), category)).toEqual(
      expected,
    );
  });

  it.each(['mentalGame', 'courseManagement'])('finds no %s signal in steady scoring', (category) => {
    expect(
      getFaultCodes(diagnoseGolfer({ finishedRounds: buildRounds(5, getSteadyScore) }), category),
    ).toEqual([]);
  });

  it('diagnoses stored documents', () => {
    const profile = { ...buildProfileSettings(), id: USER_ID };
    const documents = {
      profile,
      rounds: [buildScoredRound(getThreePuttScore)],
      drillLogs: [],
      historyEntries: [],
    };
    expect(diagnoseDocuments(documents, NOW).topPriority.category).toBe('putting');
  });
});

describe('from history entries', () => {
  const finishedRounds = buildRounds(10, getSteadyScore);

  it('cites only the latest recap of a category', () => {
    const historyEntries = [
      buildDatedEntry(3, { type: 'voice', faultCodes: ['frustration'] }),
      buildDatedEntry(0, { type: 'voice', faultCodes: ['frustration', 'nerves'] }),
    ];
    const { evidence } = diagnoseGolfer({ finishedRounds, historyEntries }).topPriority;
    expect(evidence.filter(({ source }) => source === 'history')).toMatchObject([
      { text: 'Your recap mentioned frustration and nerves.' },
    ]);
  });

  it.each([
    ['swing', 'quickTempo', 'Your swing video showed rushed tempo.'],
    ['voice', 'frustration', 'Your recap mentioned frustration.'],
    ['lessonNote', 'greenReading', 'Your lesson notes mention green reading.'],
  ])('puts a new %s entry ahead of ten steady rounds', (type, faultCode, expected) => {
    const historyEntries = [buildDatedEntry(0, { type, faultCodes: [faultCode] })];
    expect(diagnoseGolfer({ finishedRounds, historyEntries }).topPriority.reason).toBe(expected);
  });

  it('keeps a large measured loss ahead of a new entry', () => {
    const historyEntries = [buildDatedEntry(0, { faultCodes: ['sway'] })];
    expect(
      diagnoseGolfer({ finishedRounds: buildRounds(10, getThreePuttScore), historyEntries }).topPriority
        .category,
    ).toBe('putting');
  });

  it('cites the diagnosed round before a recap of the same category', () => {
    const round = buildScoredRound(getThreePuttScore);
    const historyEntries = [buildDatedEntry(0, { type: 'voice', faultCodes: ['puttingPace'] })];
    const { topPriority } = diagnoseGolfer(
      { finishedRounds: toFinishedRounds(round), historyEntries },
      round.id,
    );
    expect(topPriority.reason).toMatch(/^You three-putted 6 of 18 greens/);
  });

  it('drops a fault that a later swing no longer shows', () => {
    const historyEntries = [
      buildDatedEntry(2, { faultCodes: ['sway'] }),
      buildDatedEntry(1, { absentFaultCodes: ['sway'] }),
    ];
    expect(getFaultCodes(diagnoseGolfer({ historyEntries }), 'approach')).toEqual([]);
  });

  it('ignores an entry older than 90 days', () => {
    expect(
      getFaultCodes(
        diagnoseGolfer({ historyEntries: [buildDatedEntry(91, { faultCodes: ['sway'] })] }),
        'approach',
      ),
    ).toEqual([]);
  });
});

describe('Vitality of a record', () => {
  it('gives a skipped drill no protection', () => {
    const drillLogs = [buildDatedLog(9), buildDatedLog(1, { isSkipped: true, quality: null })];
    expect(diagnoseGolfer({ drillLogs }).vitality.putting).toMatchObject({ value: 2, isFading: true });
  });

  it('counts a past round at the date it was played', () => {
    const finishedRounds = toFinishedRounds(buildTotalRound(90, { startedAt: '2026-05-04T09:00:00.000Z' }));
    expect(diagnoseGolfer({ finishedRounds }).vitality.putting.value).toBe(3.5);
  });
});
