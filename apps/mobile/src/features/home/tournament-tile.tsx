import {
  describeCountdown,
  findNextSession,
  getSessionPlan,
  type Tournament,
} from '@golf/domain/tournaments';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Flagstick, Hills, Picture } from '../../ui/index.ts';
import { DateTile } from '../tournaments/date-tile.tsx';
import { formatSessionDay } from '../tournaments/prep-text.ts';
import { useTournamentPrep } from '../tournaments/use-tournament-prep.ts';
import { useUpcomingTournaments } from '../tournaments/use-upcoming-tournaments.ts';
import { HomeTile, TileBanner } from './home-tile.tsx';

function CountdownTile({ tournament }: { tournament: Tournament }): ReactNode {
  const { today, schedule, context } = useTournamentPrep(tournament);
  const nextSession = findNextSession(schedule);
  const plan = useMemo(() => nextSession && getSessionPlan(context, nextSession), [context, nextSession]);
  const background = (
    <Picture>
      <Hills />
      <Flagstick x={116} y={66} scale={0.85} />
    </Picture>
  );
  return (
    <HomeTile
      overline={tournament.name}
      title={describeCountdown(schedule.days.length - 1)}
      caption={
        nextSession && plan
          ? `${formatSessionDay(nextSession.date, today)}: ${plan.title}`
          : 'See your plan for the day.'
      }
      picture={
        <TileBanner background={background}>
          <DateTile date={tournament.date} tone="accent" />
        </TileBanner>
      }
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    />
  );
}

/** The golfer's next tournament. It renders nothing when none is coming up. */
export function TournamentTile(): ReactNode {
  const [tournament] = useUpcomingTournaments();
  return tournament && <CountdownTile tournament={tournament} />;
}
