import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import { computePlayerTotals, describePlayOrder, describeProgress } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { Button, Card, Column, Row, Text } from '../../ui/index.ts';
import { getResumeAction, LiveRoundHero } from './live-round-hero.tsx';
import { describeLiveStatus } from './round-text.ts';
import { useOwnRounds } from './use-own-rounds.ts';
import type { OwnRound } from './use-round.ts';

function LiveRoundCard({ round, player }: OwnRound): ReactNode {
  const totals = computePlayerTotals(round, player);
  const hasStarted = totals.holeCount > 0;
  const today = toCalendarDate(useNow());
  return (
    <Card variant="tint">
      <Row canWrap>
        <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
          <Text variant="overline" color="primary">
            {describeLiveStatus(round, hasStarted, today)}
          </Text>
          <Text variant="heading">{round.course.name}</Text>
          <Text color="textMuted">
            {hasStarted ? describeProgress(totals) : describePlayOrder(round.playOrder)}
            {round.players.length > 1 && ` · ${formatCount(round.players.length, 'player')}`}
          </Text>
        </Column>
        <Button size="small" {...getResumeAction(round.id, hasStarted)} />
      </Row>
    </Card>
  );
}

/** A card for each round that the golfer has not ended. Only the first takes `variant`, as a screen has one hero. */
export function LiveRoundCards({ variant }: { variant: 'hero' | 'tint' }): ReactNode {
  return useOwnRounds('live').map((ownRound, index) => {
    const RoundCard = index === 0 && variant === 'hero' ? LiveRoundHero : LiveRoundCard;
    return <RoundCard key={ownRound.round.id} {...ownRound} />;
  });
}
