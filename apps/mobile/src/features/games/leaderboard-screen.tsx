import { computeLeaderboard, getRankedGames, isMatchUnit } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Icon,
  IconButton,
  NotFoundScreen,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useOpenHole } from '../rounds/use-current-hole.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { useRouteRound, useRouteRoundId } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { FORMAT_ICONS } from './format-icons.ts';
import { GameGrid } from './game-grid.tsx';
import { GameSelector } from './game-selector.tsx';
import { getGameTitle } from './game-text.ts';
import { MatchScore } from './match-score.tsx';
import { NassauBets } from './nassau-bets.tsx';
import { StandingsList } from './standings-list.tsx';

export function LeaderboardScreen(): ReactNode {
  const ownRound = useRouteRound();
  const openHole = useOpenHole(useRouteRoundId());
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  if (!ownRound) return <NotFoundScreen />;

  const { round, player } = ownRound;
  const games = getRankedGames(round);
  const game = games.find(({ id }) => id === gameId) ?? getItemAt(games, 0);
  const leaderboard = computeLeaderboard(round, game);
  const isPlainCard = game.format === 'strokePlay' || game.format === 'scramble';
  return (
    <Screen
      header={
        <ScreenHeader
          title="Leaderboard"
          subtitle={`${leaderboard.isFinal ? 'Final' : 'Live'} · ${round.course.name}`}
          trailing={
            <IconButton
              icon={Share}
              label="Share results"
              onPress={() => router.push(`/rounds/${round.id}/results?gameId=${game.id}`)}
            />
          }
        />
      }
      footer={
        player.status === 'live' && (
          <Button label="Back to scoring" onPress={() => router.dismissTo(`/rounds/${round.id}`)} />
        )
      }
    >
      <SyncNotice offlineMessage="No signal. Scores from other phones may be behind." />
      <GameSelector
        games={games}
        selectedGameId={game.id}
        onSelect={(id) => router.setParams({ gameId: id })}
      />
      <Card variant="hero">
        <Row gap={6} style={{ marginBottom: -8 }}>
          <Icon icon={FORMAT_ICONS[game.format]} size={16} color="accent" />
          <Text variant="overline" color="accent">
            {getGameTitle(game)}
          </Text>
        </Row>
        <Text role="heading" variant="heading" color="onHero" maxFontSizeMultiplier={1.2}>
          {leaderboard.headline}
        </Text>
        {isMatchUnit(leaderboard.unit) ? (
          <MatchScore {...ownRound} game={game} leaderboard={leaderboard} />
        ) : (
          <StandingsList key={game.id} {...ownRound} leaderboard={leaderboard} />
        )}
      </Card>
      {game.format === 'nassau' && <NassauBets round={round} game={game} />}
      {!isPlainCard && <GameGrid {...ownRound} leaderboard={leaderboard} />}
      <SectionHeader title="Scorecard" />
      <Scorecard round={{ ...round, games: [game] }} player={player} onSelectHole={openHole} />
    </Screen>
  );
}
