import { getItemAt } from '@golf/domain/primitives';
import { getGreenInRegulation, type PlayerHole } from '@golf/domain/rounds';
import { computeRoundStats } from '@golf/domain/stats';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/index.ts';
import { formatStatTotal } from './round-text.ts';
import { GridText, type GridRow } from './score-grid.tsx';

const RESULT_ICONS = { hit: Check, left: ArrowUpLeft, right: ArrowUpRight, missed: Minus };

/** Null when untracked. */
type StatValue = keyof typeof RESULT_ICONS | number | null;

function getGreenResult(hole: PlayerHole): StatValue {
  const isHit = getGreenInRegulation(hole);
  if (isHit === null) return null;
  return isHit ? 'hit' : 'missed';
}

const STAT_ROWS = [
  { key: 'putts', label: 'Putts', getValue: ({ score }: PlayerHole) => score.putts },
  { key: 'fairways', label: 'Fairway', getValue: ({ score }: PlayerHole) => score.fairway },
  { key: 'greens', label: 'Green', getValue: getGreenResult },
] as const;

function StatCell({ value }: { value: StatValue }): ReactNode {
  if (typeof value !== 'string') return <GridText isSmall>{value}</GridText>;
  return <Icon icon={RESULT_ICONS[value]} size={15} color={value === 'hit' ? 'positive' : 'textMuted'} />;
}

/** Returns a scorecard row for each quick stat that is tracked on any of `holes`. */
export function createStatRows(holes: PlayerHole[]): GridRow[] {
  const stats = computeRoundStats(holes);
  return STAT_ROWS.filter(({ key }) => stats[key].holeCount > 0).map(({ key, label, getValue }) => ({
    key,
    label,
    kind: 'stat',
    renderCell: (index) => <StatCell value={getValue(getItemAt(holes, index))} />,
    describeCell: (index) => String(getValue(getItemAt(holes, index)) ?? 'not tracked'),
    formatTotal: (indexes) =>
      formatStatTotal(key, computeRoundStats(indexes.map((index) => getItemAt(holes, index)))),
  }));
}
