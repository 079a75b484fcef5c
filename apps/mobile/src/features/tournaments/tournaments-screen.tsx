import { toCalendarDate } from '@golf/domain/primitives';
import { listUpcomingTournaments, tournamentType } from '@golf/domain/tournaments';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { DateTile } from './date-tile.tsx';
import { formatEventDate } from './prep-text.ts';
import { UpcomingTournamentCard } from './tournament-card.tsx';

export function TournamentsScreen(): ReactNode {
  const tournaments = useDocuments(tournamentType);
  const today = toCalendarDate(useNow());
  const requireMembership = useRequireMembership();
  const upcomingTournaments = listUpcomingTournaments(tournaments, today);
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
      {upcomingTournaments.map((tournament) => (
        <UpcomingTournamentCard key={tournament.id} tournament={tournament} />
      ))}
      {pastTournaments.length > 0 && (
        <>
          <SectionHeader title="Past events" />
          <ListCard>
            {pastTournaments.map(({ id, name, date }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={formatEventDate(date, today)}
                leading={<DateTile date={date} caption="month" tone="neutral" />}
                onPress={() => router.push(`/tournaments/${id}`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
