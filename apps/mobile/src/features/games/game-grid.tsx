import { formatStandingValue, sumValues, type Leaderboard, type StandingUnit } from '@golf/domain/formats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SectionHeader } from '../../ui/index.ts';
import { getSideLabel } from '../rounds/round-text.ts';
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

function isRunningLead(unit: StandingUnit): boolean {
  return unit === 'holesUp' || unit === 'bets';
}

function ValueCell({ value, unit }: { value: number | null; unit: StandingUnit }): ReactNode {
  const styles = useStyles();
  if (value === null) return null;
  if (!isRunningLead(unit) && unit !== 'skins')
    return <GridText color={value === 0 ? 'textMuted' : 'text'}>{formatStandingValue(value, unit)}</GridText>;
  if (value <= 0)
    return (
      <GridText isSmall color="textMuted">
        {value === 0 && isRunningLead(unit) ? 'AS' : '·'}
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
      label: getSideLabel(round, playerIds, player),
      kind: 'score',
      renderCell: (index) => <ValueCell value={getValue(index)} unit={unit} />,
      describeCell: (index) => formatStandingValue(getValue(index), isRunningLead(unit) ? 'holesUp' : unit),
      formatTotal: (indexes) =>
        isRunningLead(unit) ? '' : formatStandingValue(sumValues(indexes.map(getValue)), unit),
    };
  });
  return (
    <>
      <SectionHeader title={TITLES[unit]} />
      <ScoreGrid playOrder={round.playOrder} rows={rows} />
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
