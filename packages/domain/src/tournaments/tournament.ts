import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import {
  calendarDateSchema,
  countCalendarDays,
  createTextSchema,
  formatCount,
  idSchema,
} from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import { MAX_PRACTICE_MINUTES, MIN_PRACTICE_MINUTES, PRACTICE_LOCATIONS } from '../skills/index.ts';
import { holeNumberSchema } from '../strategy/index.ts';
import { defineDeleteMutation, defineMutation, type DocumentType, type Mutation } from '../sync/index.ts';
import { COURSE_FEATURE_IDS } from './course-features.ts';

export const MAX_DREADED_HOLE_COUNT = 6;
export const MAX_LEAD_DAY_COUNT = 731;

const tournamentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: createTextSchema(60).min(1, 'Give the event a name.'),
  date: calendarDateSchema,
  /** The day on which preparation began. */
  startedOn: calendarDateSchema,
  courseCardId: idSchema.nullable(),
  teeSetId: idSchema.nullable(),
  features: z.array(z.enum(COURSE_FEATURE_IDS)).max(COURSE_FEATURE_IDS.length),
  dreadedHoles: z
    .array(holeNumberSchema)
    .max(MAX_DREADED_HOLE_COUNT, `Pick up to ${MAX_DREADED_HOLE_COUNT} holes.`),
  /** The most that one day's practice can take. */
  practiceMinutes: z.int().min(MIN_PRACTICE_MINUTES).max(MAX_PRACTICE_MINUTES),
  practiceLocations: z
    .array(z.enum(PRACTICE_LOCATIONS))
    .min(1, 'Pick at least one place to practice.')
    .max(PRACTICE_LOCATIONS.length),
});
export type Tournament = z.infer<typeof tournamentSchema>;

export const tournamentType: DocumentType<Tournament> = {
  name: 'tournament',
  label: 'Tournament',
  schema: tournamentSchema,
};

/** `savedOn` is today in the golfer's time zone, which the server cannot know. */
export const tournamentEntrySchema = tournamentSchema
  .omit({ userId: true, startedOn: true })
  .extend({ savedOn: calendarDateSchema })
  .refine(({ date, savedOn }) => date >= savedOn, {
    path: ['date'],
    message: 'That date has passed. Pick today or later.',
  })
  .refine(({ date, savedOn }) => countCalendarDays(savedOn, date) <= MAX_LEAD_DAY_COUNT, {
    path: ['date'],
    message: 'Pick a date within the next two years.',
  });
export type TournamentEntry = z.infer<typeof tournamentEntrySchema>;

export const saveTournament = defineMutation({
  name: 'saveTournament',
  documentType: tournamentType,
  argsSchema: tournamentEntrySchema,
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (tournament, { savedOn, ...entry }, { userId }) => ({
    ...entry,
    userId,
    dreadedHoles: uniq(entry.dreadedHoles).sort((first, second) => first - second),
    // A new date starts the phases again.
    startedOn: tournament?.date === entry.date ? tournament.startedOn : savedOn,
  }),
});

export const deleteTournament = defineDeleteMutation('deleteTournament', tournamentType);

export const tournamentMutations: Mutation[] = [saveTournament, deleteTournament];

/** Returns the `tournaments` on or after `today`, the soonest first. */
export function listUpcomingTournaments(tournaments: readonly Tournament[], today: string): Tournament[] {
  return sortBy(
    tournaments.filter(({ date }) => date >= today),
    ['date', 'name'],
  );
}

/** Returns the round played on the day of `tournament`. Of several, it prefers the event's course, then more holes. */
export function findEventRound(
  tournament: Tournament,
  finishedRounds: readonly FinishedRound[],
): FinishedRound | undefined {
  const sameDayRounds = finishedRounds.filter(({ round }) => round.playedOn === tournament.date);
  return sortBy(sameDayRounds, [
    ({ round }) => Number(round.courseCardId === tournament.courseCardId),
    ({ holes }) => holes.length,
  ]).at(-1);
}

export function describeCountdown(daysToGo: number): string {
  if (daysToGo === 0) return 'Today';
  return daysToGo === 1 ? 'Tomorrow' : `${formatCount(daysToGo, 'day')} to go`;
}
