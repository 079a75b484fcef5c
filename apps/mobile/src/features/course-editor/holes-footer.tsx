import {
  computeNineTotals,
  findValueProblem,
  getCell,
  getRow,
  listUncertainCells,
  type CellAddress,
  type CourseDraft,
} from '@golf/domain/course-drafts';
import { formatCount, getItemAt } from '@golf/domain/primitives';
import { HOLES_PER_NINE } from '@golf/domain/scorecards';
import type { ReactNode } from 'react';

import { Button, Column, Row, Text, type ButtonProps } from '../../ui/index.ts';
import { Keypad } from './keypad.tsx';
import type { CellEntry } from './use-cell-entry.ts';

const FIELD_NAMES = { par: 'par', distance: 'distance', strokeIndex: 'stroke index' };

function getHint(draft: CourseDraft, address: CellAddress, isTyping: boolean): string {
  if (isTyping) return 'Keep typing, or move on.';
  const { value, isUncertain } = getCell(draft, address);
  const total = getItemAt(
    computeNineTotals(getRow(draft, address)),
    Math.floor(address.holeIndex / HOLES_PER_NINE),
  );
  if (total.status === 'differs') return `This nine should add up to ${total.printedTotal}.`;
  if (isUncertain) return value === null ? 'We couldn’t read this one.' : `Does the card say ${value}?`;
  return address.field === 'par'
    ? 'Every hole needs a par.'
    : `${getItemAt(draft.tees, address.teeIndex).name} tees`;
}

/** The keypad while a cell is selected, and otherwise the step's `finishButton`. */
export function HolesFooter({
  draft,
  entry,
  finishButton,
}: {
  draft: CourseDraft;
  entry: CellEntry;
  finishButton: ButtonProps;
}): ReactNode {
  const { selectedCell } = entry;
  if (!selectedCell) {
    const uncertainCells = listUncertainCells(draft);
    if (uncertainCells.length === 0) return <Button {...finishButton} />;
    return (
      <Row gap={8}>
        <Button
          variant="secondary"
          label="Skip"
          accessibilityLabel="Skip the check"
          onPress={finishButton.onPress}
        />
        <Button
          label={`Check ${formatCount(uncertainCells.length, 'number')}`}
          style={{ flex: 1 }}
          onPress={() => entry.selectCell(getItemAt(uncertainCells, 0))}
        />
      </Row>
    );
  }

  const problem = entry.isTyping ? null : findValueProblem(draft, selectedCell);
  return (
    <>
      <Row style={{ marginTop: -6 }}>
        <Column flex={1} aria-live="polite">
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            Hole {selectedCell.holeIndex + 1} {FIELD_NAMES[selectedCell.field]}
          </Text>
          <Text variant="caption" color={problem ? 'danger' : 'textMuted'} maxFontSizeMultiplier={1.2}>
            {problem ?? getHint(draft, selectedCell, entry.isTyping)}
          </Text>
        </Column>
        <Button variant="outline" size="small" label="Done" onPress={() => entry.selectCell(null)} />
      </Row>
      <Keypad
        field={selectedCell.field}
        isUncertain={getCell(draft, selectedCell).isUncertain}
        entry={entry}
      />
    </>
  );
}
