import { courseCardType } from '@golf/domain/courses';
import { deletePracticePlan } from '@golf/domain/practice';
import { deleteTournament, findNextSession, tournamentType, type Tournament } from '@golf/domain/tournaments';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  AiNotice,
  Button,
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Notice,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenHeader,
  SectionHeader,
  Sheet,
} from '../../ui/index.ts';
import { CountdownCard } from './countdown-card.tsx';
import { DreadedHoles } from './dreaded-holes.tsx';
import { PrepDayRow } from './prep-day-row.tsx';
import { formatSessionDay } from './prep-text.ts';
import { SessionCard } from './session-card.tsx';
import { useDreadedHolePlans, useTournamentPrep } from './use-tournament-prep.ts';

function TournamentPrep({ tournament }: { tournament: Tournament }): ReactNode {
  const { id, courseCardId, teeSetId } = tournament;
  const enqueueMutation = useEnqueueMutation();
  const courseCard = useDocument(courseCardType, courseCardId ?? '');
  const holePlans = useDreadedHolePlans(tournament);
  const { today, schedule, context } = useTournamentPrep(tournament, holePlans);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { days } = schedule;
  const nextSession = findNextSession(schedule);
  const openDay = days.find((day) => day.date === openDate);

  function removeTournament(): void {
    setIsDeleting(false);
    navigateBack();
    for (const { savedPlan } of days)
      if (savedPlan?.status === 'planned') enqueueMutation(deletePracticePlan, { id: savedPlan.id });
    enqueueMutation(deleteTournament, { id });
  }

  const summary = (
    <Column gap={12}>
      <CountdownCard tournament={tournament} schedule={schedule} today={today} />
      {tournament.date === today && (
        <Button
          variant="secondary"
          label="Set up the round"
          onPress={() =>
            router.push({ pathname: '/rounds/new', params: { courseCardId: courseCard?.id, teeSetId } })
          }
        />
      )}
      {schedule.isReplanned && (
        <Notice
          tone="positive"
          icon={RefreshCw}
          message="You missed a session, so the plan has been reworked from today."
        />
      )}
      {nextSession && (
        <>
          <SectionHeader
            title={
              nextSession.date === today
                ? 'Today’s session'
                : `Next session: ${formatSessionDay(nextSession.date, today)}`
            }
          />
          <SessionCard day={nextSession} context={context} isToday={nextSession.date === today} />
        </>
      )}
      {days.length > 0 && (
        <>
          <DreadedHoles tournament={tournament} holePlans={holePlans} />
          <SectionHeader title="Day by day" />
        </>
      )}
    </Column>
  );
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit tournament"
      onPress={() => router.push(`/tournaments/new?tournamentId=${id}`)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title="Tournament prep" subtitle={courseCard?.course.name} trailing={editButton} />
      }
      isScrollable={false}
    >
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        getItemType={(day) => (day.sessionIndex === null ? 'rest' : 'session')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <PrepDayRow
            day={item}
            previousDay={days[index - 1]}
            context={context}
            onOpen={() => setOpenDate(item.date)}
          />
        )}
        ListFooterComponent={
          <Column gap={16} style={{ paddingTop: 16 }}>
            {days.length > 0 ? (
              <AiNotice />
            ) : (
              <EmptyState
                illustration="trophy"
                title="How did it go?"
                message="If you didn’t score it here, add the card and your coach will plan from it."
                actions={[{ label: 'Add the round', onPress: () => router.push('/past-round') }]}
              />
            )}
            <Button
              variant="danger"
              size="small"
              label="Delete tournament"
              onPress={() => setIsDeleting(true)}
            />
          </Column>
        }
      />
      {openDay && (
        <Sheet isOpen title={formatSessionDay(openDay.date, today)} onClose={() => setOpenDate(null)}>
          <SessionCard
            day={openDay}
            context={context}
            isToday={openDay.date === today}
            onAct={() => setOpenDate(null)}
          />
        </Sheet>
      )}
      <ConfirmSheet
        isOpen={isDeleting}
        title="Delete this tournament?"
        message="Its schedule goes with it. Sessions you finished stay in your history."
        confirmLabel="Delete"
        onConfirm={removeTournament}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}

export function TournamentScreen(): ReactNode {
  const tournament = useDocument(
    tournamentType,
    useLocalSearchParams<{ tournamentId: string }>().tournamentId,
  );
  return tournament ? <TournamentPrep tournament={tournament} /> : <NotFoundScreen />;
}
