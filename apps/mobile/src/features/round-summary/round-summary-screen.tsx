import { getCoachLine, selectRoundMoment } from '@golf/domain/coach-voice';
import { computeLeaderboard, getRankedGames } from '@golf/domain/formats';
import {
  getPlayerHoles,
  isBestOnCourse,
  setPlayerWithdrawn,
  type FinishedRound,
  type Round,
} from '@golf/domain/rounds';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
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
  useTheme,
} from '../../ui/index.ts';
import { StrokesLostCard } from '../diagnosis/strokes-lost-card.tsx';
import { PlanComparisonCard } from '../game-plan/plan-comparison-card.tsx';
import { FORMAT_ICONS } from '../games/format-icons.ts';
import { getGameTitle } from '../games/game-text.ts';
import { RoundPlanButton, RoundPlanCard } from '../practice/round-plan-card.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { useOpenHole } from '../rounds/use-open-hole.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { useRouteRound, type OwnRound } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { VitalityChangesCard } from '../vitality/vitality-changes-card.tsx';
import { SummaryActions } from './summary-actions.tsx';
import { SummaryHero } from './summary-hero.tsx';

/** Continues the hero behind the status bar. */
function HeroStatusBar(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ height: top, marginTop: -top, backgroundColor: useTheme().colors.hero }}>
      {useIsFocused() && <StatusBar style="light" />}
    </View>
  );
}

function CoachRemark({ finishedRound }: { finishedRound: FinishedRound }): ReactNode {
  const moment = selectRoundMoment(finishedRound, useFinishedRounds());
  const { coachStyle } = useProfile();
  return (
    <Row gap={12} style={{ paddingVertical: 2 }}>
      <CoachAvatar coachStyle={coachStyle} size={40} />
      <Text>“{getCoachLine(coachStyle, moment, finishedRound.round.id)}”</Text>
    </Row>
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

  function resumeRound(): void {
    if (enqueueMutation(setPlayerWithdrawn, { roundId: round.id, playerId: player.id, isWithdrawn: false }))
      router.dismissTo(`/rounds/${round.id}`);
  }

  return (
    <Screen
      header={<HeroStatusBar />}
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
        holes={finishedRound?.holes ?? getPlayerHoles(round, player)}
        isBestOnCourse={finishedRound !== undefined && isBestOnCourse(finishedRound, finishedRounds)}
      />
      <SyncNotice />
      {!finishedRound && (
        <Notice message="This round isn’t finished, so it doesn’t count toward your stats, handicap or Vitality." />
      )}
      {finishedRound?.isScramble && (
        <Notice message="A Scramble earns Vitality, and stays out of your stats and handicap." />
      )}
      {finishedRound && <CoachRemark finishedRound={finishedRound} />}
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
          <Scorecard round={round} player={player} onSelectHole={openHole} />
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
