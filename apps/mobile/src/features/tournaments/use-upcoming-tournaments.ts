import { toCalendarDate } from '@golf/domain/primitives';
import {
  findEventRound,
  listUpcomingTournaments,
  tournamentType,
  type Tournament,
} from '@golf/domain/tournaments';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

/** Returns the tournaments still to be played, the soonest first. Today's is left out once its round is finished. */
export function useUpcomingTournaments(): Tournament[] {
  const finishedRounds = useFinishedRounds();
  const tournaments = listUpcomingTournaments(useDocuments(tournamentType), toCalendarDate(useNow()));
  return tournaments.filter((tournament) => !findEventRound(tournament, finishedRounds));
}
