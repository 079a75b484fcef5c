import {
  computeNineTotals,
  findValueProblem,
  getCell,
  getRow,
  type CellAddress,
  type CourseDraft,
  type NineTotal,
} from '@golf/domain/course-drafts';
import { getItemAt } from '@golf/domain/primitives';
import { HOLES_PER_NINE } from '@golf/domain/scorecards';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  Text,
  TONE_COLORS,
  Touchable,
  useTheme,
  type Tone,
} from '../../ui/index.ts';
import type { CellEntry } from './use-cell-entry.ts';

const TILES_PER_ROW = 5;
const TILE_GAP = 5;
const MAX_TILE_TEXT_SCALE = 1.15;
const TOTAL_TONES: Record<NineTotal['status'], Tone> = {
  matches: 'positive',
  differs: 'error',
  unchecked: 'neutral',
};

interface TileProps {
  draft: CourseDraft;
  entry: CellEntry;
}

function HoleTile({ draft, entry, address }: TileProps & { address: CellAddress }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value, isUncertain } = getCell(draft, address);
  const isSelected = entry.selectedCell?.holeIndex === address.holeIndex;
  // A half-typed value is not yet an error.
  const hasProblem = !entry.isTyping && findValueProblem(draft, address) !== null;
  const flagColors = hasProblem || isUncertain ? TONE_COLORS[hasProblem ? 'error' : 'warning'] : null;
  return (
    <Touchable
      aria-label={`Hole ${address.holeIndex + 1}, ${value ?? 'empty'}${flagColors ? ', check this' : ''}`}
      style={[
        styles.tile,
        flagColors && { backgroundColor: colors[flagColors.background] },
        isSelected && styles.selectedTile,
      ]}
      onPress={() => entry.selectCell(address)}
    >
      <Row gap={3}>
        {flagColors && <Icon icon={TriangleAlert} size={11} color={flagColors.content} />}
        <Text
          variant="micro"
          color={flagColors?.content ?? 'textMuted'}
          maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
        >
          {address.holeIndex + 1}
        </Text>
      </Row>
      <Text
        variant="subheading"
        color={value === null ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
      >
        {value ?? '·'}
      </Text>
    </Touchable>
  );
}

function TotalTile({
  label,
  total: { sum, printedTotal, status },
}: {
  label: string;
  total: NineTotal;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[TOTAL_TONES[status]];
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: colors[background], borderColor: colors[background] }]}
    >
      <Row gap={2}>
        {status === 'matches' && <Icon icon={Check} size={12} color={content} />}
        <Text variant="micro" color={content} maxFontSizeMultiplier={1}>
          {status === 'differs' ? `≠ ${printedTotal}` : label}
        </Text>
      </Row>
      <Text variant="subheading" color={content} maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
        {sum}
      </Text>
    </View>
  );
}

/** One nine of the row on display, with its running total. */
export function NineTiles({ draft, entry, nineIndex }: TileProps & { nineIndex: number }): ReactNode {
  const styles = useStyles();
  const total = getItemAt(computeNineTotals(getRow(draft, entry.row)), nineIndex);
  const tiles = [
    ...range(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE).map((holeIndex) => (
      <HoleTile key={holeIndex} draft={draft} entry={entry} address={{ ...entry.row, holeIndex }} />
    )),
    entry.row.field === 'strokeIndex' ? (
      <View key="total" style={[styles.tile, { opacity: 0 }]} />
    ) : (
      <TotalTile key="total" label={nineIndex === 0 ? 'Out' : 'In'} total={total} />
    ),
  ];
  return (
    <Column gap={TILE_GAP} style={styles.nine}>
      {chunk(tiles, TILES_PER_ROW).map((rowTiles, index) => (
        <Row key={index} gap={TILE_GAP} align="stretch" style={{ flexGrow: 1 }}>
          {rowTiles}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nine: { flexGrow: 1, maxHeight: 190 },
  tile: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
}));
