import {
  computePlayerTotals,
  formatToPar,
  formatTotalStrokes,
  type FinishedRound,
} from '@golf/domain/rounds';
import { computePastScores } from '@golf/domain/strategy';
import type { Tournament } from '@golf/domain/tournaments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  RADIUS,
  SectionHeader,
  useTheme,
} from '../../ui/index.ts';
import { StrokesLostCard } from '../diagnosis/strokes-lost-card.tsx';
import { PlanComparisonCard } from '../game-plan/plan-comparison-card.tsx';
import { HoleMarks } from '../progress/hole-marks.tsx';
import { ScoreMark } from '../rounds/score-mark.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { EventHeading } from './countdown-card.tsx';
import { TournamentFrame } from './tournament-frame.tsx';
import type { TournamentPrep } from './use-tournament-prep.ts';

/** Each dreaded hole's score in `eventRound`, beside the golfer's average there before the event. */
function DreadedHoleScores({
  tournament,
  eventRound,
}: {
  tournament: Tournament;
  eventRound: FinishedRound;
}): ReactNode {
  const finishedRounds = useFinishedRounds().filter(({ round }) => round.playedOn < tournament.date);
  const holes = eventRound.holes.filter(({ holeNumber }) => tournament.dreadedHoles.includes(holeNumber));
  if (holes.length === 0) return null;
  const rows = holes.map((hole) => {
    const pastScores = computePastScores(
      { finishedRounds, courseCardId: eventRound.round.courseCardId },
      hole,
    );
    return (
      <ListRow
        key={hole.playOrderIndex}
        title={`Hole ${hole.holeNumber} · Par ${hole.par}`}
        subtitle={pastScores ? `You averaged ${pastScores.averageStrokes.toFixed(1)} before` : undefined}
        trailing={<ScoreMark {...hole.score} par={hole.par} size={36} />}
      />
    );
  });
  return (
    <>
      <SectionHeader title="The holes you dreaded" />
      <ListCard>{rows}</ListCard>
    </>
  );
}

/** A tournament that is over. Without `eventRound` it asks for the score. */
export function TournamentResult({
  eventRound,
  ...prep
}: TournamentPrep & { eventRound?: FinishedRound }): ReactNode {
  const { colors } = useTheme();
  const { tournament } = prep.context;
  if (!eventRound) {
    const entryPath = `/past-round?playedOn=${tournament.date}&courseCardId=${tournament.courseCardId ?? ''}`;
    const addButton = <Button label="Add the round" onPress={() => router.push(entryPath)} />;
    return (
      <TournamentFrame tournament={tournament} footer={addButton}>
        <Card variant="hero">
          <EventHeading {...prep} tournament={tournament} title="Finished" />
        </Card>
        <EmptyState
          illustration="scorecard"
          title="How did it go?"
          message="Add the card and your coach will plan from it."
        />
      </TournamentFrame>
    );
  }
  const { round, player, holes } = eventRound;
  const score = computePlayerTotals(round, player);
  const title = `You shot ${formatTotalStrokes(score)} (${formatToPar(score.toPar)})`;
  const hasHoleScores = player.totalStrokes === null;
  const footer = <Button label="See the round" onPress={() => router.push(`/rounds/${round.id}/summary`)} />;
  return (
    <TournamentFrame tournament={tournament} footer={footer}>
      <Card variant="hero">
        <EventHeading {...prep} tournament={tournament} title={title} />
        {hasHoleScores && (
          <HoleMarks
            holes={holes}
            style={{ borderRadius: RADIUS.control, backgroundColor: colors.surface }}
          />
        )}
      </Card>
      {hasHoleScores && <DreadedHoleScores tournament={tournament} eventRound={eventRound} />}
      <StrokesLostCard roundId={round.id} />
      <PlanComparisonCard roundId={round.id} />
    </TournamentFrame>
  );
}
