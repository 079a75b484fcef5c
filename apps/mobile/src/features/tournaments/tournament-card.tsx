import {
  describeCountdown,
  findNextSession,
  getSessionPlan,
  type Tournament,
} from '@golf/domain/tournaments';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';

import { Card, Column, Icon, LocationPicture, RADIUS, Row, Text } from '../../ui/index.ts';
import { describePlanSetting } from '../practice/plan-labels.ts';
import { CountdownCard } from './countdown-card.tsx';
import { DateTile } from './date-tile.tsx';
import { formatSessionDay } from './prep-text.ts';
import { useTournamentPrep, type TournamentPrep } from './use-tournament-prep.ts';
import { useUpcomingTournaments } from './use-upcoming-tournaments.ts';

function NextSession({ today, schedule, context }: TournamentPrep): ReactNode {
  const day = findNextSession(schedule);
  const plan = useMemo(() => day && getSessionPlan(context, day), [context, day]);
  if (!day || !plan) return null;
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', padding: 8, borderRadius: 18 }}>
      <LocationPicture
        location={plan.location}
        style={{ width: 64, height: 48, borderRadius: RADIUS.small }}
      />
      <Column flex={1}>
        <Text variant="captionStrong">
          {formatSessionDay(day.date, today)}: {plan.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {describePlanSetting(plan)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Card>
  );
}

interface UpcomingTournamentCardProps {
  tournament: Tournament;
  /** Adds the calendar, on a hero card. */
  isFeatured?: boolean;
}

/** The countdown to `tournament` and its next practice. */
export function UpcomingTournamentCard({ tournament, isFeatured }: UpcomingTournamentCardProps): ReactNode {
  const prep = useTournamentPrep(tournament);
  const openTournament = (): void => router.push(`/tournaments/${tournament.id}`);
  if (isFeatured) {
    return (
      <CountdownCard
        tournament={tournament}
        schedule={prep.schedule}
        today={prep.today}
        onPress={openTournament}
      >
        <NextSession {...prep} />
      </CountdownCard>
    );
  }
  return (
    <Card onPress={openTournament}>
      <Row gap={12}>
        <DateTile date={tournament.date} tone="accent" />
        <Column flex={1}>
          <Text variant="overline" color="textMuted" numberOfLines={2}>
            {tournament.name}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {describeCountdown(prep.schedule.days.length - 1)}
          </Text>
        </Column>
      </Row>
      <NextSession {...prep} />
    </Card>
  );
}

/** The golfer's next tournament. It renders nothing when none is coming up. */
export function TournamentCard(): ReactNode {
  const [tournament] = useUpcomingTournaments();
  return tournament ? <UpcomingTournamentCard tournament={tournament} /> : null;
}
