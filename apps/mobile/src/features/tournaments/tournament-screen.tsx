import { courseCardType } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import {
  findEventRound,
  findNextSession,
  getSessionPlan,
  listRehearsedHoles,
  PREP_PHASE_TEXTS,
  tournamentType,
  type Tournament,
} from '@golf/domain/tournaments';
import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState, type ReactNode } from 'react';

import { useDocument } from '../../sync/hooks.ts';
import { Button, Column, NotFoundScreen, Notice, SectionHeader, Text } from '../../ui/index.ts';
import { PlanCard } from '../practice/plan-card.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { CountdownCard } from './countdown-card.tsx';
import { DreadedHoles } from './dreaded-holes.tsx';
import { formatSessionDay } from './prep-text.ts';
import { SessionActions } from './session-actions.tsx';
import { TournamentFrame } from './tournament-frame.tsx';
import { TournamentResult } from './tournament-result.tsx';
import { useHolePlanner } from './use-hole-planner.ts';
import { useTournamentPrep, type TournamentPrep } from './use-tournament-prep.ts';

function UpcomingTournament({ today, schedule, context }: TournamentPrep): ReactNode {
  const { tournament } = context;
  const courseCardId = useDocument(courseCardType, tournament.courseCardId ?? '')?.id;
  const planDreadedHole = useHolePlanner(tournament);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const day =
    schedule.days.find(({ date, sessionIndex }) => date === selectedDate && sessionIndex !== null) ??
    findNextSession(schedule) ??
    getItemAt(schedule.days, schedule.days.length - 1);
  const plan = useMemo(() => getSessionPlan(context, day), [context, day]);
  const dayName = formatSessionDay(day.date, today);
  // Showing this hole also plans it, which leaves at most one more for the start of the session.
  const [firstRehearsedHole] = listRehearsedHoles(tournament, day);
  const phaseTexts = PREP_PHASE_TEXTS[day.phase];

  const footer = (
    <>
      <Text variant="captionStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
        {dayName}: {plan.title}
      </Text>
      <SessionActions
        day={day}
        context={context}
        isToday={day.date === today}
        planDreadedHole={planDreadedHole}
      />
    </>
  );
  return (
    <TournamentFrame tournament={tournament} footer={footer}>
      <CountdownCard
        tournament={tournament}
        schedule={schedule}
        today={today}
        selectedDate={day.date}
        onSelect={setSelectedDate}
      >
        {tournament.date === today && (
          <Button
            variant="accent"
            label="Set up the round"
            onPress={() =>
              router.push({
                pathname: '/rounds/new',
                params: { courseCardId, teeSetId: tournament.teeSetId },
              })
            }
          />
        )}
      </CountdownCard>
      {schedule.isReplanned && (
        <Notice
          tone="positive"
          icon={RefreshCw}
          message="You missed a session, so the plan has been reworked from today."
        />
      )}
      <Column gap={2}>
        <SectionHeader title={`${dayName} · ${phaseTexts.label}`} />
        <Text variant="caption" color="textMuted">
          {phaseTexts.purpose}
        </Text>
      </Column>
      <PlanCard plan={plan} />
      <DreadedHoles
        key={firstRehearsedHole}
        initialHoleNumber={firstRehearsedHole}
        tournament={tournament}
        planDreadedHole={planDreadedHole}
      />
    </TournamentFrame>
  );
}

function SavedTournament({ tournament }: { tournament: Tournament }): ReactNode {
  const prep = useTournamentPrep(tournament);
  const eventRound = findEventRound(tournament, useFinishedRounds());
  const isOver = eventRound !== undefined || tournament.date < prep.today;
  return isOver ? <TournamentResult {...prep} eventRound={eventRound} /> : <UpcomingTournament {...prep} />;
}

export function TournamentScreen(): ReactNode {
  const tournament = useDocument(
    tournamentType,
    useLocalSearchParams<{ tournamentId: string }>().tournamentId,
  );
  return tournament ? <SavedTournament tournament={tournament} /> : <NotFoundScreen />;
}
