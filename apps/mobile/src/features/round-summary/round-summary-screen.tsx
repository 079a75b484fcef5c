import { getCoachLine, selectRoundMoment } from '@golf/domain/coach-voice';
import { computeLeaderboard, getRankedGames } from '@golf/domain/formats';
import {
  getCardHoles,
  isBestOnCourse,
  setPlayerWithdrawn,
  type FinishedRound,
  type Round,
} from '@golf/domain/rounds';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  CoachAvatar,
  IconTile,
  ListCard,
  ListRow,
  NotFoundScreen,
  Notice,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { StrokesLostCard } from '../diagnosis/strokes-lost-card.tsx';
import { PlanComparisonCard } from '../game-plan/plan-comparison-card.tsx';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { getGameTitle } from '../games/game-text.ts';
import { RoundPlanButton, RoundPlanCard } from '../practice/round-plan-card.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { useOpenHole } from '../rounds/use-current-hole.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { ScoringCard } from '../rounds/scoring-card.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { useRouteRound, type OwnRound } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { VitalityChangesCard } from '../vitality/vitality-changes-card.tsx';
import { SummaryActions } from './summary-actions.tsx';
import { SummaryHeader } from './summary-header.tsx';
import { SummaryHero } from './summary-hero.tsx';

const RECAP_ACTION = {
  variant: 'secondary',
  size: 'small',
  icon: Mic,
  label: 'Tell your coach how it went',
  onPress: () => router.push('/coaching-inputs'),
} as const;

function CoachRemark({ finishedRound }: { finishedRound: FinishedRound }): ReactNode {
  const moment = selectRoundMoment(finishedRound, useFinishedRounds());
  const { coachStyle } = useProfile();
  return (
    <Card style={{ padding: 12 }}>
      <Row gap={12}>
        <CoachAvatar coachStyle={coachStyle} size={40} />
        <Text>“{getCoachLine(coachStyle, moment, finishedRound.round.id)}”</Text>
      </Row>
      <Button {...RECAP_ACTION} />
    </Card>
  );
}

function GameResults({ round }: { round: Round }): ReactNode {
  if (round.players.length === 1 && round.games.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Games"
        action={{ label: 'Share results', onPress: () => router.push(`/rounds/${round.id}/results`) }}
      />
      <ListCard>
        {getRankedGames(round).map((game) => (
          <ListRow
            key={game.id}
            title={computeLeaderboard(round, game).headline}
            subtitle={getGameTitle(game)}
            leading={<IconTile icon={FORMAT_ICONS[game.format]} size={40} />}
            onPress={() => router.push(`/rounds/${round.id}/leaderboard?gameId=${game.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function RoundSummary({ round, player }: OwnRound): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const openHole = useOpenHole(round.id);
  const finishedRounds = useFinishedRounds();
  const finishedRound = finishedRounds.find((candidate) => candidate.round.id === round.id);
  const holes = getCardHoles(round, player, finishedRound?.holes);

  function resumeRound(): void {
    if (enqueueMutation(setPlayerWithdrawn, { roundId: round.id, playerId: player.id, isWithdrawn: false }))
      router.dismissTo(`/rounds/${round.id}`);
  }

  return (
    <Screen
      header={<SummaryHeader round={round} player={player} />}
      footer={
        finishedRound ? (
          <RoundPlanButton roundId={round.id} />
        ) : (
          <Button label="Resume this round" onPress={resumeRound} />
        )
      }
    >
      <SummaryHero
        round={round}
        player={player}
        holes={holes}
        isBestOnCourse={finishedRound !== undefined && isBestOnCourse(finishedRound, finishedRounds)}
      />
      <SyncNotice />
      {!finishedRound && (
        <Notice message="This round isn’t finished, so it doesn’t count toward your stats, handicap or Vitality." />
      )}
      {finishedRound?.isScramble && (
        <Notice message="A Scramble earns Vitality, and stays out of your stats and handicap." />
      )}
      {finishedRound ? <CoachRemark finishedRound={finishedRound} /> : <Button {...RECAP_ACTION} />}
      <GameResults round={round} />
      {finishedRound && (
        <>
          <StrokesLostCard roundId={round.id} />
          <VitalityChangesCard eventIds={[round.id]} />
          <PlanComparisonCard roundId={round.id} />
          <RoundPlanCard roundId={round.id} />
        </>
      )}
      {player.totalStrokes === null && (
        <>
          <SectionHeader
            title="Scorecard"
            action={{ label: 'Full card', onPress: () => router.push(`/rounds/${round.id}/scorecard`) }}
          />
          <ScoringCard holes={holes} />
          <Scorecard round={round} player={player} hasStats onSelectHole={openHole} />
        </>
      )}
      <SummaryActions round={round} player={player} />
    </Screen>
  );
}

export function RoundSummaryScreen(): ReactNode {
  const ownRound = useRouteRound();
  return ownRound ? <RoundSummary {...ownRound} /> : <NotFoundScreen />;
}
