import { computeCardStrokes, getScoringSides } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import { describeProgress, getCardHoles, getSidePlayers, sumCardHoles } from '@golf/domain/rounds';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { ListCard, ListRow, NotFoundScreen, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { useOpenHole } from './use-open-hole.ts';
import { SideAvatars } from './player-avatar.tsx';
import { describeTees, getSideLabel } from './round-text.ts';
import { Scorecard } from './scorecard.tsx';
import { useRouteRound, useRouteRoundId, type OwnRound } from './use-round.ts';

function TotalRow({
  round,
  player,
  playerIds,
  receivedStrokes,
}: OwnRound & { playerIds: string[]; receivedStrokes?: number[] }): ReactNode {
  const holes = getCardHoles(round, getItemAt(getSidePlayers(round, playerIds), 0));
  const totals = sumCardHoles(holes);
  const netStrokes =
    totals.strokes -
    sumBy(holes, ({ countedStrokes }, index) =>
      countedStrokes === null ? 0 : (receivedStrokes?.[index] ?? 0),
    );
  return (
    <ListRow
      leading={<SideAvatars round={round} playerIds={playerIds} />}
      title={getSideLabel(round, playerIds, player)}
      subtitle={
        describeProgress(totals) + (receivedStrokes && totals.holeCount > 0 ? ` · net ${netStrokes}` : '')
      }
      trailing={
        <Text variant="title">
          {totals.holeCount === 0 ? '–' : `${totals.strokes}${totals.hasPickup ? '*' : ''}`}
        </Text>
      }
    />
  );
}

export function ScorecardScreen(): ReactNode {
  const ownRound = useRouteRound();
  const openHole = useOpenHole(useRouteRoundId());
  if (!ownRound) return <NotFoundScreen />;
  const { round, player } = ownRound;
  const receivedStrokes = computeCardStrokes(round);
  return (
    <Screen
      header={
        <ScreenHeader title="Scorecard" subtitle={`${round.course.name} · ${describeTees(round, player)}`} />
      }
    >
      <Scorecard {...ownRound} receivedStrokes={receivedStrokes} hasDetails onSelectHole={openHole} />
      <ListCard>
        {getScoringSides(round).map((playerIds) => (
          <TotalRow
            key={playerIds.join()}
            {...ownRound}
            playerIds={playerIds}
            receivedStrokes={receivedStrokes[getItemAt(playerIds, 0)]}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
