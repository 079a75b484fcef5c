import { describe, expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildTotalRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { buildTournament, buildTournamentEntry } from '../../test/tournament-builders.ts';
import { parseMutationArgs } from '../sync/index.ts';
import { findEventRound, listUpcomingTournaments, saveTournament } from './tournament.ts';

describe('saveTournament', () => {
  it.each([
    [{ date: '2026-05-13' }, 'That date has passed. Pick today or later.'],
    [{ date: '2062-05-14' }, 'Pick a date within the next two years.'],
    [{ name: '  ' }, 'Give the event a name.'],
    [{ dreadedHoles: [1, 2, 3, 4, 5, 6, 7] }, 'Pick up to 6 holes.'],
    [{ practiceLocations: [] }, 'Pick at least one place to practice.'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(() => parseMutationArgs(saveTournament, buildTournamentEntry(overrides))).toThrow(expectedMessage);
  });

  it.each([
    ['keeps', '2026-06-11', '2026-05-14'],
    ['resets', '2026-07-01', '2026-05-20'],
  ])('%s the start of preparation after an edit with the date %s', (_effect, date, expectedStart) => {
    const entry = buildTournamentEntry({ date, savedOn: '2026-05-20' });

    const tournament = saveTournament.applyChange(buildTournament(), entry, {
      userId: USER_ID,
      occurredAt: '2026-05-20T12:00:00.000Z',
    });

    expect(tournament?.startedOn).toBe(expectedStart);
  });
});

describe('listUpcomingTournaments', () => {
  it('lists events from today onward by date', () => {
    const tournaments = ['2026-08-01', '2026-05-19', '2026-05-20'].map((date) => buildTournament({ date }));

    expect(listUpcomingTournaments(tournaments, '2026-05-20').map(({ date }) => date)).toEqual([
      '2026-05-20',
      '2026-08-01',
    ]);
  });
});

describe('findEventRound', () => {
  const tournament = buildTournament({ courseCardId: crypto.randomUUID() });
  const eventDetails = { playedOn: tournament.date, courseCardId: tournament.courseCardId };

  it.each([
    ['on another course', { courseCardId: crypto.randomUUID() }],
    ['of nine holes', { playOrder: [1, 2, 3, 4, 5, 6, 7, 8, 9] }],
    ['on the next day', { playedOn: '2026-06-12' }],
  ])('ignores a later round %s', (_description, overrides) => {
    const finishedRounds = toFinishedRounds(
      buildTotalRound(70, { ...eventDetails, startedAt: '2026-06-11T09:00:00.000Z' }),
      buildTotalRound(64, { ...eventDetails, startedAt: '2026-06-11T23:00:00.000Z', ...overrides }),
    );

    expect(findEventRound(tournament, finishedRounds)?.player.totalStrokes).toBe(70);
  });
});
