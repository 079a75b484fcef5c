import { computeCardStrokes, getScoringSides } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import {
  describeProgress,
  formatToPar,
  formatTotalStrokes,
  getCardHoles,
  getSidePlayers,
  sumCardHoles,
  type CardTotals,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { Card, ListCard, ListRow, NotFoundScreen, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { FigureRow } from './figure-row.tsx';
import { SideAvatars } from './player-avatar.tsx';
import { describeTees, getSideLabel } from './round-text.ts';
import { Scorecard } from './scorecard.tsx';
import { ScoringCard } from './scoring-card.tsx';
import { useOpenHole } from './use-open-hole.ts';
import { useRouteRound, useRouteRoundId, type OwnRound } from './use-round.ts';

/** Totals every scored hole of `player`. `netStrokes` is null without a score or a handicap. */
function computeNetTotals(round: Round, player: Player): CardTotals & { netStrokes: number | null } {
  const scoredHoles = getCardHoles(round, player).filter(({ countedStrokes }) => countedStrokes !== null);
  const totals = sumCardHoles(scoredHoles);
  const receivedStrokes = computeCardStrokes(round)[player.id];
  if (!receivedStrokes || scoredHoles.length === 0) return { ...totals, netStrokes: null };
  const receivedStrokeCount = sumBy(
    scoredHoles,
    ({ playOrderIndex }) => receivedStrokes[playOrderIndex] ?? 0,
  );
  return { ...totals, netStrokes: totals.strokes - receivedStrokeCount };
}

function SoloTotals({ round, player }: OwnRound): ReactNode {
  const totals = computeNetTotals(round, player);
  if (totals.holeCount === 0) return null;
  return (
    <Card variant="hero" style={{ paddingVertical: 12 }}>
      <FigureRow
        figures={[
          { label: 'Strokes', value: formatTotalStrokes(totals) },
          { label: `Thru ${totals.holeCount}`, value: formatToPar(totals.toPar) },
          ...(totals.netStrokes === null ? [] : [{ label: 'Net', value: totals.netStrokes }]),
        ]}
      />
    </Card>
  );
}

function SideTotals({ round, player, playerIds }: OwnRound & { playerIds: string[] }): ReactNode {
  const totals = computeNetTotals(round, getItemAt(getSidePlayers(round, playerIds), 0));
  return (
    <ListRow
      leading={<SideAvatars round={round} playerIds={playerIds} />}
      title={getSideLabel(round, playerIds, player)}
      subtitle={describeProgress(totals) + (totals.netStrokes === null ? '' : ` · net ${totals.netStrokes}`)}
      trailing={<Text variant="title">{formatTotalStrokes(totals)}</Text>}
    />
  );
}

export function ScorecardScreen(): ReactNode {
  const ownRound = useRouteRound();
  const openHole = useOpenHole(useRouteRoundId());
  if (!ownRound) return <NotFoundScreen />;
  const { round, player } = ownRound;
  const isSolo = round.players.length === 1;
  return (
    <Screen
      header={
        <ScreenHeader title="Scorecard" subtitle={`${round.course.name} · ${describeTees(round, player)}`} />
      }
    >
      {isSolo && <SoloTotals {...ownRound} />}
      <Scorecard {...ownRound} hasDetails hasStats onSelectHole={openHole} />
      {isSolo ? (
        <ScoringCard holes={getCardHoles(round, player)} />
      ) : (
        <ListCard>
          {getScoringSides(round).map((playerIds) => (
            <SideTotals key={playerIds.join()} {...ownRound} playerIds={playerIds} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
