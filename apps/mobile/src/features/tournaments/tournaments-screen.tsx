import { toCalendarDate } from '@golf/domain/primitives';
import { computePlayerTotals, formatToPar, formatTotalStrokes } from '@golf/domain/rounds';
import { findEventRound, tournamentType, type Tournament } from '@golf/domain/tournaments';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import {
  Button,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { DateTile } from './date-tile.tsx';
import { formatEventDate } from './prep-text.ts';
import { UpcomingTournamentCard } from './tournament-card.tsx';
import { useUpcomingTournaments } from './use-upcoming-tournaments.ts';

function PastTournamentRow({ tournament, today }: { tournament: Tournament; today: string }): ReactNode {
  const eventRound = findEventRound(tournament, useFinishedRounds());
  const score = eventRound && computePlayerTotals(eventRound.round, eventRound.player);
  const result = score ? (
    <Column align="center">
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {formatTotalStrokes(score)}
      </Text>
      <Text variant="micro" color="textMuted">
        {formatToPar(score.toPar)}
      </Text>
    </Column>
  ) : null;
  return (
    <ListRow
      title={tournament.name}
      subtitle={`${formatEventDate(tournament.date, today)}${score ? '' : ' · No score'}`}
      leading={<DateTile date={tournament.date} tone="neutral" />}
      trailing={result}
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    />
  );
}

export function TournamentsScreen(): ReactNode {
  const tournaments = useDocuments(tournamentType);
  const today = toCalendarDate(useNow());
  const requireMembership = useRequireMembership();
  const upcomingTournaments = useUpcomingTournaments();
  const pastTournaments = orderBy(difference(tournaments, upcomingTournaments), ['date'], ['desc']);
  const addButton = (
    <Button
      icon={Plus}
      label="Add a tournament"
      onPress={() => requireMembership(() => router.push('/tournaments/new'))}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Tournaments" />} footer={addButton}>
      {upcomingTournaments.length === 0 && (
        <EmptyState
          illustration="trophy"
          title="Got a big round coming?"
          message="Give us the date and the holes you dread. You get a plan for every day from now to the first tee."
        />
      )}
      {upcomingTournaments.map((tournament, index) => (
        <UpcomingTournamentCard key={tournament.id} tournament={tournament} isFeatured={index === 0} />
      ))}
      {pastTournaments.length > 0 && (
        <>
          <SectionHeader title="Past events" />
          <ListCard>
            {pastTournaments.map((tournament) => (
              <PastTournamentRow key={tournament.id} tournament={tournament} today={today} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
