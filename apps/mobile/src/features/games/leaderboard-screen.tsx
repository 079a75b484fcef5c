import {
  computeLeaderboard,
  computeReceivedStrokes,
  getGameName,
  getRankedGames,
} from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import type { Game } from '@golf/domain/rounds';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Chip,
  Column,
  Icon,
  IconButton,
  NotFoundScreen,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../ui/index.ts';
import { useOpenHole } from '../rounds/use-open-hole.ts';
import { Scorecard } from '../rounds/scorecard.tsx';
import { useRouteRound, useRouteRoundId } from '../rounds/use-round.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { FORMAT_ICONS } from './format-icons.ts';
import { GameGrid } from './game-grid.tsx';
import { getGameTitle } from './game-text.ts';
import { MatchCard } from './match-card.tsx';
import { StandingsCard } from './standings-card.tsx';

const MAX_SEGMENT_COUNT = 3;

function GameSelector({ games, selectedGameId }: { games: Game[]; selectedGameId: string }): ReactNode {
  const options = games.map((game) => ({ value: game.id, label: getGameName(game) }));
  const selectGame = (gameId: string): void => router.setParams({ gameId });
  if (games.length === 1) return null;
  if (games.length <= MAX_SEGMENT_COUNT)
    return (
      <SegmentedControl
        variant="tabs"
        label="Game"
        options={options}
        value={selectedGameId}
        onChange={selectGame}
      />
    );
  return (
    <Row role="radiogroup" aria-label="Game" canWrap gap={6}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedGameId}
          onPress={() => selectGame(value)}
        />
      ))}
    </Row>
  );
}

export function LeaderboardScreen(): ReactNode {
  const ownRound = useRouteRound();
  const openHole = useOpenHole(useRouteRoundId());
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  if (!ownRound) return <NotFoundScreen />;

  const { round, player } = ownRound;
  const games = getRankedGames(round);
  const game = games.find(({ id }) => id === gameId) ?? getItemAt(games, 0);
  const leaderboard = computeLeaderboard(round, game);
  const isMatch = game.format === 'matchPlay' || game.format === 'nassau';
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
              onPress={() => router.push(`/rounds/${round.id}/results`)}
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
      <GameSelector games={games} selectedGameId={game.id} />
      <Card variant="hero">
        <Row>
          <Column flex={1} gap={2}>
            <Text variant="overline" color="accent">
              {getGameTitle(game)}
            </Text>
            <Text role="heading" variant="heading" color="onHero">
              {leaderboard.headline}
            </Text>
          </Column>
          <Icon icon={FORMAT_ICONS[game.format]} size={30} color="accent" />
        </Row>
      </Card>
      {isMatch ? (
        <MatchCard {...ownRound} game={game} leaderboard={leaderboard} />
      ) : (
        <StandingsCard key={game.id} {...ownRound} leaderboard={leaderboard} />
      )}
      {!isPlainCard && <GameGrid {...ownRound} leaderboard={leaderboard} />}
      <SectionHeader title="Scorecard" />
      <Scorecard
        {...ownRound}
        receivedStrokes={computeReceivedStrokes(round, game)}
        onSelectHole={openHole}
      />
    </Screen>
  );
}
