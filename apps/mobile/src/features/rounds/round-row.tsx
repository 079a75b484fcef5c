import { getGameName } from '@golf/domain/formats';
import { formatDate } from '@golf/domain/primitives';
import {
  computePlayerTotals,
  formatToPar,
  formatTotalStrokes,
  getCardHoles,
  type CardHole,
} from '@golf/domain/rounds';
import { clamp } from 'es-toolkit/math/clamp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';
import type { OwnRound } from './use-round.ts';

const BAR_WIDTH = 6;
const STROKE_HEIGHT = 4;
const MAX_DRAWN_STROKES = 3;

/** The shape of a round: a dot for each par or better, and a bar that grows with each stroke over. */
function ScoreBars({ holes }: { holes: CardHole[] }): ReactNode {
  const styles = useStyles();
  const scoresToPar = holes.flatMap(({ countedStrokes, par }) =>
    countedStrokes === null ? [] : countedStrokes - par,
  );
  return (
    <Row aria-hidden gap={2} align="flex-end" style={styles.bars}>
      {scoresToPar.map((toPar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            toPar === 0 && styles.par,
            toPar < 0 && styles.underPar,
            { height: BAR_WIDTH + STROKE_HEIGHT * clamp(toPar, 0, MAX_DRAWN_STROKES) },
          ]}
        />
      ))}
    </Row>
  );
}

export function RoundRow({ round, player }: OwnRound): ReactNode {
  const styles = useStyles();
  const totals = computePlayerTotals(round, player);
  const { holeCount, toPar } = totals;
  const isFinished = player.status === 'finished';
  const length = isFinished ? `${holeCount} holes` : `Stopped after ${holeCount}`;
  const [month, day] = formatDate(round.playedOn, 'short').split(' ');
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/rounds/${round.id}/summary`)}>
      <Column align="center" style={styles.date}>
        <Text variant="overline" color="primary" maxFontSizeMultiplier={1.2}>
          {month}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {day}
        </Text>
      </Column>
      <Column flex={1}>
        <Text variant="bodyStrong">{round.course.name}</Text>
        <Text variant="caption" color="textMuted">
          {[length, ...round.games.map(getGameName)].join(' · ')}
        </Text>
        <ScoreBars holes={getCardHoles(round, player)} />
      </Column>
      {holeCount > 0 && (
        <Column align="flex-end">
          <Text variant="title" color={isFinished ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.2}>
            {formatTotalStrokes(totals)}
          </Text>
          <Text variant="micro" color={toPar < 0 ? 'underPar' : 'textMuted'}>
            {formatToPar(toPar)}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  date: { width: 48, paddingVertical: 6, borderRadius: RADIUS.small, backgroundColor: colors.tint },
  bars: { marginTop: 4 },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.borderStrong },
  par: { backgroundColor: colors.primary },
  underPar: { backgroundColor: colors.underPar },
}));
