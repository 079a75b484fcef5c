import type { GolferRecord } from '../src/diagnosis/index.ts';
import type { HistoryEntry } from '../src/history/index.ts';
import type { DrillLog } from '../src/practice/index.ts';
import { DAY_MS, getItemAt } from '../src/primitives/index.ts';
import {
  addPastRound,
  getFinishedRounds,
  type FinishedRound,
  type HoleScoreChanges,
  type Round,
} from '../src/rounds/index.ts';
import { requireDocument } from '../src/sync/index.ts';
import {
  buildFinishedRound,
  buildProfileSettings,
  buildRoundArgs,
  buildTeeSet,
  USER_ID,
} from './builders.ts';
import { createFakeClock } from './fake-clock.ts';
import { buildDrillLog } from './practice-builders.ts';

type RoundOverrides = Parameters<typeof buildRoundArgs>[1];

/** The fake clock's start time. */
export const NOW = createFakeClock().getNow();

export function getInstantDaysAgo(dayCount: number): string {
  return new Date(NOW.getTime() - dayCount * DAY_MS).toISOString();
}

/** Builds a finished 18-hole round on the default par-72 tees, with each hole's entry from `getScore`. */
export function buildScoredRound(
  getScore: (par: number, index: number) => HoleScoreChanges,
  overrides: RoundOverrides = {},
): Round {
  return buildFinishedRound(
    buildTeeSet().holes.map(({ par }, index) => getScore(par, index)),
    overrides,
  );
}

/** Builds a round of 90 with two putts a hole, apart from `threePuttCount` three-putts. */
export function buildPuttingRound(ageInDays: number, threePuttCount: number): Round {
  return buildScoredRound((_par, index) => ({ strokes: 5, putts: index < threePuttCount ? 3 : 2 }), {
    startedAt: getInstantDaysAgo(ageInDays),
  });
}

export function buildTotalRound(totalStrokes: number, overrides: RoundOverrides = {}): Round {
  const args = buildRoundArgs(USER_ID, overrides);
  return requireDocument(
    addPastRound.applyChange(
      null,
      { ...args, player: getItemAt(args.players, 0), totalStrokes, holeScores: [] },
      { userId: USER_ID, occurredAt: args.startedAt },
    ),
  );
}

/** Converts `rounds` in the order given, whatever their dates. */
export function toFinishedRounds(...rounds: Round[]): FinishedRound[] {
  return rounds.flatMap((round) => getFinishedRounds([round], USER_ID));
}

export function buildDatedEntry(ageInDays: number, overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    type: 'swing',
    text: '',
    categories: [],
    faultCodes: [],
    absentFaultCodes: [],
    mediaKey: null,
    createdAt: getInstantDaysAgo(ageInDays),
    ...overrides,
  };
}

/** Builds a Putting drill log rated 5, which adds 3 Vitality. */
export function buildDatedLog(ageInDays: number, overrides: Partial<DrillLog> = {}): DrillLog {
  return buildDrillLog({ quality: 5, completedAt: getInstantDaysAgo(ageInDays), ...overrides });
}

export function buildGolferRecord(overrides: Partial<GolferRecord> = {}): GolferRecord {
  return {
    profile: buildProfileSettings(),
    finishedRounds: [],
    drillLogs: [],
    historyEntries: [],
    ...overrides,
  };
}
