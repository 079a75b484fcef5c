import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import { computePlayerTotals, describePlayOrder, describeProgress } from '@golf/domain/rounds';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { Button, Card, Column, Row, Text } from '../../ui/index.ts';
import { formatDay } from '../practice/format-day.ts';
import { useOwnRounds } from './use-own-rounds.ts';
import type { OwnRound } from './use-round.ts';

const VARIANT_COLORS = {
  hero: { overline: 'accent', title: 'onHero', detail: 'onHeroMuted', button: 'accent' },
  tint: { overline: 'primary', title: 'text', detail: 'textMuted', button: 'primary' },
} as const;

type CardVariant = keyof typeof VARIANT_COLORS;

function LiveRoundCard({ round, player, variant }: OwnRound & { variant: CardVariant }): ReactNode {
  const colors = VARIANT_COLORS[variant];
  const totals = computePlayerTotals(round, player);
  const hasStarted = totals.holeCount > 0;
  const date = formatDay(round.playedOn, toCalendarDate(useNow()));
  return (
    <Card variant={variant}>
      <Row canWrap>
        <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
          <Text variant="overline" color={colors.overline}>
            {hasStarted ? 'In progress' : 'Up next'} · {date}
          </Text>
          <Text variant="heading" color={colors.title}>
            {round.course.name}
          </Text>
          <Text color={colors.detail}>
            {hasStarted ? describeProgress(totals) : describePlayOrder(round.playOrder)}
            {round.players.length > 1 && ` · ${formatCount(round.players.length, 'player')}`}
          </Text>
        </Column>
        <Button
          variant={colors.button}
          size="small"
          label={hasStarted ? 'Resume' : 'Tee off'}
          trailingIcon={ArrowRight}
          onPress={() => router.push(`/rounds/${round.id}`)}
        />
      </Row>
    </Card>
  );
}

/** A card for each round that the golfer has not ended. Only the first takes `variant`, as a screen has one hero. */
export function LiveRoundCards({ variant }: { variant: CardVariant }): ReactNode {
  return useOwnRounds('live').map((ownRound, index) => (
    <LiveRoundCard key={ownRound.round.id} {...ownRound} variant={index === 0 ? variant : 'tint'} />
  ));
}
