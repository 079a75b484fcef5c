import { computeCardStrokes, getGameName, getScoringSides, usesHandicaps } from '@golf/domain/formats';
import { convertDistance, getItemAt } from '@golf/domain/primitives';
import {
  formatTotalStrokes,
  getCardHoles,
  getPlayerHoles,
  getSidePlayers,
  sumCardHoles,
} from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Text } from '../../ui/index.ts';
import { NumberSheet } from '../live-round/number-sheet.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { getShortSideLabel } from './round-text.ts';
import { createCourseRows, ScoreGrid, useGridScale, type GridRow } from './score-grid.tsx';
import { describeScore, ScoreMark } from './score-mark.tsx';
import { createStatRows } from './stat-rows.tsx';
import { describeReceivedStrokes, StrokeDots } from './stroke-dots.tsx';
import type { OwnRound } from './use-round.ts';

const SCORE_MARK_SIZE = 23;

function createSideRow(
  { round, player }: OwnRound,
  playerIds: string[],
  markSize: number,
  receivedStrokes: number[] = [],
): GridRow {
  const holes = getCardHoles(round, getItemAt(getSidePlayers(round, playerIds), 0));
  const marks = holes.map(({ par, score: { strokes, isPickedUp } }) => ({ par, strokes, isPickedUp }));
  return {
    key: playerIds.join(),
    label: getShortSideLabel(round, playerIds, player),
    kind: 'score',
    renderCell: (index) =>
      getItemAt(holes, index).countedStrokes === null ? (
        <StrokeDots strokeCount={receivedStrokes[index] ?? 0} size={6} />
      ) : (
        <>
          <View style={styles.dots}>
            <StrokeDots strokeCount={receivedStrokes[index] ?? 0} />
          </View>
          <ScoreMark {...getItemAt(marks, index)} size={markSize} />
        </>
      ),
    describeCell: (index) =>
      `${describeScore(getItemAt(marks, index))}, ${describeReceivedStrokes(receivedStrokes[index] ?? 0)}`,
    formatTotal(indexes) {
      const totals = sumCardHoles(indexes.map((index) => getItemAt(holes, index)));
      return totals.holeCount === 0 ? '' : formatTotalStrokes(totals);
    },
  };
}

interface ScorecardProps extends OwnRound {
  /** Adds the distance and stroke index rows. */
  hasDetails?: boolean;
  /** Adds the golfer's tracked quick stats below their scores. */
  hasStats?: boolean;
  onSelectHole(playOrderIndex: number): void;
}

/** Every player's scores, under the course rows of the golfer's own tees. */
export function Scorecard({ round, player, hasDetails, hasStats, onSelectHole }: ScorecardProps): ReactNode {
  const { distanceUnit } = useProfile();
  const markSize = SCORE_MARK_SIZE * useGridScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const holes = getPlayerHoles(round, player);
  const receivedStrokes = computeCardStrokes(round);
  const netGame = round.games.find(usesHandicaps);
  const printedHoles = holes.map(({ par, strokeIndex, distanceYards }) => {
    const distance = distanceYards && Math.round(convertDistance(distanceYards, 'yards', distanceUnit));
    return hasDetails ? { par, strokeIndex, distance } : { par, strokeIndex: null, distance: null };
  });
  const rows = [
    ...createCourseRows(printedHoles, distanceUnit),
    ...getScoringSides(round).flatMap((playerIds) => [
      createSideRow({ round, player }, playerIds, markSize, receivedStrokes[getItemAt(playerIds, 0)]),
      ...(hasStats && playerIds.includes(player.id) ? createStatRows(holes) : []),
    ]),
  ];
  const notes = [
    Object.values(receivedStrokes).flat().some(Boolean) &&
      `Dots are handicap strokes${netGame ? ` for ${getGameName(netGame)}` : ''}.`,
    round.scores.some((score) => score.isPickedUp) &&
      'X is a pickup: a starred total counts it as the handicap maximum.',
  ].filter(Boolean);
  return (
    <Column gap={8}>
      <ScoreGrid playOrder={round.playOrder} rows={rows} onPress={openSheet} />
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {notes.join(' ')}
        </Text>
      )}
      <Button variant="secondary" size="small" icon={Pencil} label="Change a score" onPress={openSheet} />
      {isSheetOpen && (
        <NumberSheet
          title="Which hole?"
          options={range(round.playOrder.length)}
          formatOption={(index) => String(round.playOrder[index])}
          columnCount={6}
          value={null}
          onSelect={onSelectHole}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ dots: { position: 'absolute', top: 4 } });
