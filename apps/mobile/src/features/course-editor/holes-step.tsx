import {
  findBlockingCell,
  getCell,
  getRow,
  HOLE_FIELDS,
  listUncertainCells,
} from '@golf/domain/course-drafts';
import { MAX_TEE_COUNT } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { HOLES_PER_NINE } from '@golf/domain/scorecards';
import { range } from 'es-toolkit/math/range';
import { capitalize } from 'es-toolkit/string/capitalize';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, Column, Screen, SCREEN_MARGIN, SegmentedControl } from '../../ui/index.ts';
import { TeeChips } from '../courses/tee-chips.tsx';
import { NineTiles } from './hole-tiles.tsx';
import { HolesFooter } from './holes-footer.tsx';
import { PhotoViewer } from './photo-viewer.tsx';
import type { StepProps } from './step-props.ts';
import { TeeCard } from './tee-card.tsx';
import { useCellEntry } from './use-cell-entry.ts';
import { useTeeSheet } from './use-tee-sheet.tsx';

/** The height of the header, both nines and the keypad. With less, only the selected nine is shown. */
const FULL_GRID_HEIGHT = 590;
const PHOTO_HEIGHT_FRACTION = 0.185;

/** The correction grid: one row of the card at a time, beneath the photo. */
export function HolesStep({ draft, header, finishButton, photos, onChange }: StepProps): ReactNode {
  const entry = useCellEntry(draft, onChange);
  const { teeSheet, openTeeSheet } = useTeeSheet(draft, (editedDraft, teeIndex) => {
    const isNewTee = teeIndex === draft.tees.length;
    const needsDistances =
      isNewTee && getCell(editedDraft, { teeIndex, field: 'distance', holeIndex: 0 }).value === null;
    onChange(editedDraft);
    entry.selectRow({ teeIndex, field: needsDistances ? 'distance' : entry.row.field }, editedDraft);
  });
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const { row, selectedCell } = entry;
  const { cells } = getRow(draft, row);
  const uncertainCells = listUncertainCells(draft);

  const selectedNineIndex = Math.floor((selectedCell?.holeIndex ?? 0) / HOLES_PER_NINE);
  const photo = photos[selectedNineIndex] ?? photos[0];
  const photoHeight = photo ? windowHeight * PHOTO_HEIGHT_FRACTION : 0;
  const isCompact =
    selectedCell !== null && windowHeight - photoHeight - insets.top - insets.bottom < FULL_GRID_HEIGHT;
  const nineIndexes = isCompact ? [selectedNineIndex] : range(draft.holeCount / HOLES_PER_NINE);

  const fieldLabels = { par: 'Par', distance: capitalize(draft.distanceUnit), strokeIndex: 'Index' };
  const fieldOptions = HOLE_FIELDS.map((field) => ({
    value: field,
    label: fieldLabels[field],
    icon: getRow(draft, { ...row, field }).cells.some((cell) => cell.isUncertain) ? TriangleAlert : undefined,
  }));

  function finishStep(): void {
    const blockingCell = findBlockingCell(draft);
    if (blockingCell) entry.selectCell(blockingCell);
    else finishButton.onPress();
  }

  return (
    <Screen
      header={
        <>
          {header}
          {photo && (
            <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 }}>
              <PhotoViewer
                key={photo.uri}
                photo={photo}
                height={photoHeight}
                focusPoint={selectedCell && getItemAt(cells, selectedCell.holeIndex).photoPoint}
                overviewPoint={getItemAt(cells, 4).photoPoint}
              />
            </Column>
          )}
        </>
      }
      footer={
        <HolesFooter draft={draft} entry={entry} finishButton={{ ...finishButton, onPress: finishStep }} />
      }
    >
      <Column gap={10} style={{ flexGrow: 1 }}>
        <TeeChips
          tees={draft.tees.map((tee, index) => ({
            ...tee,
            needsCheck: uncertainCells.some(({ teeIndex }) => teeIndex === index),
          }))}
          selectedIndex={row.teeIndex}
          onSelect={(teeIndex) => entry.selectRow({ ...row, teeIndex }, draft)}
        >
          {draft.tees.length < MAX_TEE_COUNT && (
            <Chip icon={Plus} label="More tees" onPress={() => openTeeSheet(draft.tees.length)} />
          )}
        </TeeChips>
        <SegmentedControl
          label="Row of the card"
          variant="tabs"
          options={fieldOptions}
          value={row.field}
          onChange={(field) => entry.selectRow({ ...row, field }, draft)}
        />
        {nineIndexes.map((nineIndex) => (
          <NineTiles key={nineIndex} draft={draft} entry={entry} nineIndex={nineIndex} />
        ))}
        {!selectedCell && (
          <TeeCard draft={draft} teeIndex={row.teeIndex} onPress={() => openTeeSheet(row.teeIndex)} />
        )}
      </Column>
      {teeSheet}
    </Screen>
  );
}
