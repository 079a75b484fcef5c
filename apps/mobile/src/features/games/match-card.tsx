import {
  buildGameCard,
  computeNassauBets,
  describeBet,
  formatStandingValue,
  type Leaderboard,
  type Standing,
} from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import type { Game, GameOfFormat, Round } from '@golf/domain/rounds';
import { sortBy } from 'es-toolkit/array/sortBy';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Badge, Card, Column, Divider, Icon, Row, Text } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { getSideLabel } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

function NassauBets({ round, game }: { round: Round; game: GameOfFormat<'nassau'> }): ReactNode {
  const card = buildGameCard(round, game);
  return computeNassauBets(card, game).map((bet) => (
    <Column key={`${bet.startIndex}-${bet.endIndex}`} gap={10}>
      {!bet.isPress && <Divider />}
      <Row accessible justify="space-between" canWrap gap={6}>
        <Row gap={6}>
          {bet.isPress && <Icon icon={Zap} size={15} color="textMuted" />}
          <Text variant={bet.isPress ? 'body' : 'bodyStrong'}>{bet.name}</Text>
        </Row>
        <Badge tone={bet.isDecided ? 'positive' : 'neutral'} label={describeBet(card, bet)} />
      </Row>
    </Column>
  ));
}

/** The two sides of a Match Play or Nassau `game`, face to face. */
export function MatchCard({
  round,
  player,
  game,
  leaderboard: { standings, unit },
}: OwnRound & { game: Game; leaderboard: Leaderboard }): ReactNode {
  const sides = sortBy(standings, [({ playerIds }) => game.sides.indexOf(playerIds)]);
  const score =
    unit === 'bets'
      ? sides.map(({ value }) => value ?? 0).join('–')
      : formatStandingValue(getItemAt(standings, 0).value ?? 0, unit);

  function renderSide({ playerIds, detail, rank, isTied }: Standing): ReactNode {
    return (
      <Column accessible flex={1} align="center" gap={4}>
        <SideAvatars round={round} playerIds={playerIds} size={44} />
        <Text variant="bodyStrong" align="center">
          {getSideLabel(round, playerIds, player)}
        </Text>
        <Text variant="caption" color={rank === 1 && !isTied ? 'positive' : 'textMuted'} align="center">
          {detail}
        </Text>
      </Column>
    );
  }

  return (
    <Card gap={10}>
      <Row align="flex-start" gap={4}>
        {renderSide(getItemAt(sides, 0))}
        <Text variant="largeTitle" maxFontSizeMultiplier={1} style={{ marginTop: 4 }}>
          {score}
        </Text>
        {renderSide(getItemAt(sides, 1))}
      </Row>
      {game.format === 'nassau' && <NassauBets round={round} game={game} />}
    </Card>
  );
}
