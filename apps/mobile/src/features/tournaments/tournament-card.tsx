import { toCalendarDate } from '@golf/domain/primitives';
import {
  describeCountdown,
  findNextSession,
  getSessionPlan,
  listUpcomingTournaments,
  tournamentType,
  type Tournament,
} from '@golf/domain/tournaments';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { Card, Column, Divider, Icon, Row, Text } from '../../ui/index.ts';
import { DateTile } from './date-tile.tsx';
import { formatSessionDay, summarizeSession } from './prep-text.ts';
import { useTournamentPrep } from './use-tournament-prep.ts';

/** The countdown to `tournament` and its next practice. */
export function UpcomingTournamentCard({ tournament }: { tournament: Tournament }): ReactNode {
  const { today, schedule, context } = useTournamentPrep(tournament);
  const nextSession = findNextSession(schedule);
  const plan = useMemo(() => nextSession && getSessionPlan(context, nextSession), [context, nextSession]);
  return (
    <Card onPress={() => router.push(`/tournaments/${tournament.id}`)}>
      <Row gap={12}>
        <DateTile date={tournament.date} caption="month" tone="accent" />
        <Column flex={1}>
          <Text variant="overline" color="textMuted" numberOfLines={2}>
            {tournament.name}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {describeCountdown(schedule.days.length - 1)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      {nextSession && plan && (
        <>
          <Divider />
          <Row>
            <Icon icon={Dumbbell} size={18} color="primary" />
            <Column flex={1}>
              <Text variant="captionStrong">
                {formatSessionDay(nextSession.date, today)}: {plan.title}
              </Text>
              <Text variant="caption" color="textMuted">
                {summarizeSession(plan)}
              </Text>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}

/** The golfer's next tournament, for Home. It renders nothing when none is coming up. */
export function TournamentCard(): ReactNode {
  const [tournament] = listUpcomingTournaments(useDocuments(tournamentType), toCalendarDate(useNow()));
  return tournament ? <UpcomingTournamentCard tournament={tournament} /> : null;
}
