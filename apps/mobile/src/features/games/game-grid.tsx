import {
  formatStandingValue,
  isMatchUnit,
  sumValues,
  type Leaderboard,
  type StandingUnit,
} from '@golf/domain/formats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SectionHeader } from '../../ui/index.ts';
import { getShortSideLabel } from '../rounds/round-text.ts';
import { GridText, ScoreGrid, type GridRow } from '../rounds/score-grid.tsx';
import type { OwnRound } from '../rounds/use-round.ts';

const TITLES: Record<StandingUnit, string> = {
  toPar: 'To par by hole',
  points: 'Points by hole',
  signedPoints: 'Points by hole',
  skins: 'Skins by hole',
  holesUp: 'Holes up',
  bets: 'Holes up overall',
};

function formatNineTotal(values: (number | null)[], unit: StandingUnit): string {
  return isMatchUnit(unit)
    ? formatStandingValue(values.findLast((value) => value !== null) ?? null, 'holesUp')
    : formatStandingValue(sumValues(values), unit);
}

function ValueCell({ value, unit }: { value: number | null; unit: StandingUnit }): ReactNode {
  const styles = useStyles();
  if (value === null) return null;
  if (!isMatchUnit(unit) && unit !== 'skins')
    return <GridText color={value === 0 ? 'textMuted' : 'text'}>{formatStandingValue(value, unit)}</GridText>;
  if (value <= 0)
    return (
      <GridText isSmall color="textMuted">
        {value === 0 && isMatchUnit(unit) ? 'AS' : '·'}
      </GridText>
    );
  return (
    <View style={styles.win}>
      <GridText color="onPrimary">{value}</GridText>
    </View>
  );
}

/** Shows how each hole contributed to `leaderboard`. */
export function GameGrid({
  round,
  player,
  leaderboard: { standings, unit },
}: OwnRound & { leaderboard: Leaderboard }): ReactNode {
  const rows = standings.map(({ playerIds, holeValues }): GridRow => {
    const getValue = (index: number): number | null => holeValues[index] ?? null;
    return {
      key: playerIds.join(),
      label: getShortSideLabel(round, playerIds, player),
      kind: 'score',
      renderCell: (index) => <ValueCell value={getValue(index)} unit={unit} />,
      describeCell: (index) => formatStandingValue(getValue(index), isMatchUnit(unit) ? 'holesUp' : unit),
      formatTotal: (indexes) => formatNineTotal(indexes.map(getValue), unit),
    };
  });
  const hasSecondNine = standings.some(({ holeValues }) => sumValues(holeValues.slice(9)) !== null);
  return (
    <>
      <SectionHeader title={TITLES[unit]} />
      <ScoreGrid playOrder={hasSecondNine ? round.playOrder : round.playOrder.slice(0, 9)} rows={rows} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  win: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
