import { computeDiagnosis, type Diagnosis, type GolferRecord } from '@golf/domain/diagnosis';
import type { ActiveLimitation } from '@golf/domain/drills';
import { historyEntryType, type HistoryEntry } from '@golf/domain/history';
import { drillLogType, type DrillLog } from '@golf/domain/practice';
import {
  getActiveLimitations,
  limitationType,
  profileType,
  type Limitation,
  type Profile,
} from '@golf/domain/profile';
import { getFinishedRounds, roundType, type Round } from '@golf/domain/rounds';
import { bagType, sortClubs, type Club } from '@golf/domain/strategy';
import { tournamentType, type Tournament } from '@golf/domain/tournaments';
import { sortBy } from 'es-toolkit';

import { HttpError } from '../http/errors.ts';
import type { DocumentStore } from '../sync/document-store.ts';

/** These bound the work per question. Older records have next to no effect on the diagnosis. */
const MAX_ROUND_COUNT = 200;
const MAX_DRILL_LOG_COUNT = 2000;
const MAX_ENTRY_COUNT = 200;

export interface GolferDocuments {
  profile: Profile;
  rounds: Round[];
  drillLogs: DrillLog[];
  historyEntries: HistoryEntry[];
  limitations: Limitation[];
  clubs: Club[];
  tournaments: Tournament[];
}

/** What the coach knows about one golfer at `now`. `historyEntries` are oldest first. */
export interface GolferContext extends GolferRecord {
  profile: Profile;
  limitations: ActiveLimitation[];
  /** Longest first. Empty until the golfer saves a bag. */
  clubs: Club[];
  tournaments: Tournament[];
  diagnosis: Diagnosis;
  now: Date;
}

export function buildGolferContext(documents: GolferDocuments, now: Date): GolferContext {
  const { profile, rounds, drillLogs, historyEntries, limitations, clubs, tournaments } = documents;
  const record = {
    profile,
    drillLogs,
    finishedRounds: getFinishedRounds(rounds, profile.id),
    historyEntries: sortBy(historyEntries, ['createdAt']),
  };
  return {
    ...record,
    limitations: getActiveLimitations(limitations),
    clubs: sortClubs(clubs),
    tournaments,
    diagnosis: computeDiagnosis(record, now),
    now,
  };
}

export async function requireProfile(documentStore: DocumentStore, userId: string): Promise<Profile> {
  const profile = await documentStore.findDocument(profileType, userId, userId);
  if (!profile) throw new HttpError(409, 'profileRequired', 'Finish setting up your profile first.');
  return profile;
}

export async function loadGolferContext(
  documentStore: DocumentStore,
  userId: string,
  now: Date,
): Promise<GolferContext> {
  const [profile, rounds, drillLogs, historyEntries, limitations, bag, tournaments] = await Promise.all([
    requireProfile(documentStore, userId),
    documentStore.listDocuments(roundType, userId, MAX_ROUND_COUNT),
    documentStore.listDocuments(drillLogType, userId, MAX_DRILL_LOG_COUNT),
    documentStore.listDocuments(historyEntryType, userId, MAX_ENTRY_COUNT),
    documentStore.listDocuments(limitationType, userId, MAX_ENTRY_COUNT),
    documentStore.findDocument(bagType, userId, userId),
    documentStore.listDocuments(tournamentType, userId, MAX_ENTRY_COUNT),
  ]);
  const clubs = bag?.clubs ?? [];
  return buildGolferContext(
    { profile, rounds, drillLogs, historyEntries, limitations, clubs, tournaments },
    now,
  );
}
