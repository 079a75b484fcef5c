import { requireDocument } from '../src/sync/index.ts';
import { saveTournament, type Tournament, type TournamentEntry } from '../src/tournaments/index.ts';
import { USER_ID } from './builders.ts';

/** Builds an event on 11 June 2026, entered 28 days earlier. */
export function buildTournamentEntry(overrides: Partial<TournamentEntry> = {}): TournamentEntry {
  return {
    id: crypto.randomUUID(),
    name: 'Club Championship',
    date: '2026-06-11',
    savedOn: '2026-05-14',
    courseCardId: null,
    teeSetId: null,
    features: [],
    dreadedHoles: [],
    practiceMinutes: 30,
    practiceLocations: ['backyard', 'range', 'puttingGreen', 'shortGameArea'],
    ...overrides,
  };
}

export function buildTournament(overrides: Partial<TournamentEntry> = {}): Tournament {
  const entry = buildTournamentEntry(overrides);
  return requireDocument(
    saveTournament.applyChange(null, entry, {
      userId: USER_ID,
      occurredAt: `${entry.savedOn}T12:00:00.000Z`,
    }),
  );
}
