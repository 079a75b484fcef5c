import { computeNetStrokes, getScoringSides } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import {
  describeProgress,
  formatToPar,
  formatTotalStrokes,
  getCardHoles,
  getSidePlayers,
  sumCardHoles,
} from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Card, Column, NotFoundScreen, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { FigureRow } from './figure-row.tsx';
import { SideAvatars } from './player-avatar.tsx';
import { describeTees, getShortSideLabel } from './round-text.ts';
import { Scorecard } from './scorecard.tsx';
import { ScoringCard } from './scoring-card.tsx';
import { useOpenHole } from './use-current-hole.ts';
import { useRouteRound, useRouteRoundId, type OwnRound } from './use-round.ts';

const SIDE_TEXT_PROPS = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const;

function SoloTotals({ round, player }: OwnRound): ReactNode {
  const totals = sumCardHoles(getCardHoles(round, player));
  const netStrokes = computeNetStrokes(round, player);
  return (
    <FigureRow
      figures={[
        { label: 'Strokes', value: formatTotalStrokes(totals) },
        { label: `Thru ${totals.holeCount}`, value: formatToPar(totals.toPar) },
        ...(netStrokes === null ? [] : [{ label: 'Net', value: netStrokes }]),
      ]}
    />
  );
}

function SideTotals({ round, player, playerIds }: OwnRound & { playerIds: string[] }): ReactNode {
  const firstPlayer = getItemAt(getSidePlayers(round, playerIds), 0);
  const totals = sumCardHoles(getCardHoles(round, firstPlayer));
  const netStrokes = computeNetStrokes(round, firstPlayer);
  return (
    <Column accessible style={{ width: '25%' }}>
      <Row justify="center">
        <SideAvatars round={round} playerIds={playerIds} size={playerIds.length > 2 ? 22 : 36} />
      </Row>
      <Text variant="captionStrong" color="onHero" {...SIDE_TEXT_PROPS}>
        {getShortSideLabel(round, playerIds, player)}
      </Text>
      <Text variant="title" color={playerIds.includes(player.id) ? 'accent' : 'onHero'} {...SIDE_TEXT_PROPS}>
        {formatTotalStrokes(totals)}
      </Text>
      <Text variant="micro" color="onHeroMuted" {...SIDE_TEXT_PROPS} numberOfLines={3}>
        {describeProgress(totals)}
        {netStrokes !== null && `\nNet ${netStrokes}`}
      </Text>
    </Column>
  );
}

export function ScorecardScreen(): ReactNode {
  const ownRound = useRouteRound();
  const openHole = useOpenHole(useRouteRoundId());
  if (!ownRound) return <NotFoundScreen />;
  const { round, player } = ownRound;
  return (
    <Screen
      header={
        <ScreenHeader title="Scorecard" subtitle={`${round.course.name} · ${describeTees(round, player)}`} />
      }
    >
      <Card variant="hero" style={{ paddingVertical: 12 }}>
        {round.players.length === 1 ? (
          <SoloTotals {...ownRound} />
        ) : (
          <Row
            canWrap
            gap={0}
            align="flex-start"
            justify="space-evenly"
            style={{ rowGap: 12, marginHorizontal: -12 }}
          >
            {getScoringSides(round).map((playerIds) => (
              <SideTotals key={playerIds.join()} {...ownRound} playerIds={playerIds} />
            ))}
          </Row>
        )}
      </Card>
      <Scorecard {...ownRound} hasDetails hasStats onSelectHole={openHole} />
      <ScoringCard holes={getCardHoles(round, player)} />
    </Screen>
  );
}
