import { computeCardStrokes, getScoringSides, sumValues } from '@golf/domain/formats';
import { convertDistance, getItemAt, type DistanceUnit } from '@golf/domain/primitives';
import {
  getCardHoles,
  getPlayerHoles,
  getSidePlayers,
  sumCardHoles,
  type PlayerHole,
} from '@golf/domain/rounds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { getShortSideLabel } from './round-text.ts';
import { GridText, ScoreGrid, type GridRow } from './score-grid.tsx';
import { describeScore, ScoreMark } from './score-mark.tsx';
import { describeReceivedStrokes, StrokeDots } from './stroke-dots.tsx';
import type { OwnRound } from './use-round.ts';

function createCourseRow(label: string, values: (number | null)[], hasTotal = true): GridRow[] {
  if (values.every((value) => value === null)) return [];
  return [
    {
      key: label,
      label,
      kind: 'course',
      renderCell: (index) => (
        <GridText isSmall color="textMuted">
          {values[index]}
        </GridText>
      ),
      describeCell: (index) => String(values[index] ?? 'unknown'),
      formatTotal: (indexes) =>
        hasTotal ? String(sumValues(indexes.map((index) => values[index] ?? null)) ?? '') : '',
    },
  ];
}

function createDetailRows(holes: PlayerHole[], unit: DistanceUnit): GridRow[] {
  const distances = holes.map(
    ({ distanceYards }) => distanceYards && Math.round(convertDistance(distanceYards, 'yards', unit)),
  );
  return [
    ...createCourseRow(unit === 'yards' ? 'Yards' : 'Meters', distances),
    ...createCourseRow(
      'Index',
      holes.map((hole) => hole.strokeIndex),
      false,
    ),
  ];
}

function createSideRow(
  { round, player }: OwnRound,
  playerIds: string[],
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
          <ScoreMark {...getItemAt(marks, index)} size={23} />
        </>
      ),
    describeCell: (index) =>
      `${describeScore(getItemAt(marks, index))}, ${describeReceivedStrokes(receivedStrokes[index] ?? 0)}`,
    formatTotal(indexes) {
      const { holeCount, strokes, hasPickup } = sumCardHoles(indexes.map((index) => getItemAt(holes, index)));
      return holeCount === 0 ? '' : `${strokes}${hasPickup ? '*' : ''}`;
    },
  };
}

interface ScorecardProps extends OwnRound {
  /** Strokes per hole by player id, drawn as dots. */
  receivedStrokes?: Record<string, number[]>;
  /** Adds the distance and stroke index rows. */
  hasDetails?: boolean;
  onSelectHole?(playOrderIndex: number): void;
}

/** Every player's scores, under the course rows of the golfer's own tees. */
export function Scorecard({
  round,
  player,
  receivedStrokes = computeCardStrokes(round),
  hasDetails,
  onSelectHole,
}: ScorecardProps): ReactNode {
  const { distanceUnit } = useProfile();
  const holes = getPlayerHoles(round, player);
  const rows = [
    ...(hasDetails ? createDetailRows(holes, distanceUnit) : []),
    ...createCourseRow(
      'Par',
      holes.map((hole) => hole.par),
    ),
    ...getScoringSides(round).map((playerIds) =>
      createSideRow({ round, player }, playerIds, receivedStrokes[getItemAt(playerIds, 0)]),
    ),
  ];
  const notes = [
    onSelectHole && 'Tap a hole to change it.',
    Object.values(receivedStrokes).flat().some(Boolean) && 'Dots are handicap strokes.',
    round.scores.some((score) => score.isPickedUp) &&
      'X is a pickup: a starred total counts it as the handicap maximum.',
  ].filter(Boolean);
  return (
    <Column gap={8}>
      <ScoreGrid playOrder={round.playOrder} rows={rows} onSelectHole={onSelectHole} />
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {notes.join(' ')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ dots: { position: 'absolute', top: 4 } });
