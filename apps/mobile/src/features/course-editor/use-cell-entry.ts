import {
  appendDigit,
  getCell,
  listUncertainCells,
  setCellValue,
  setPartialValue,
  type CellAddress,
  type CourseDraft,
  type RowAddress,
} from '@golf/domain/course-drafts';
import { useState } from 'react';

export interface CellEntry {
  /** The row on display. */
  row: RowAddress;
  /** Null while the keypad is closed. */
  selectedCell: CellAddress | null;
  isTyping: boolean;
  selectRow(row: RowAddress, draft: CourseDraft): void;
  selectCell(cell: CellAddress | null): void;
  typeDigit(digit: number): void;
  /** Deletes the last digit, or from an empty cell moves back one hole. */
  deleteDigit(): void;
  /** Accepts the selected cell as it is, and advances. */
  confirmCell(): void;
}

interface Cursor extends RowAddress {
  holeIndex: number | null;
  /** The digits typed since the cell was selected. The first digit replaces the cell's value. */
  typedValue: number;
}

/** An empty row opens with the keypad on its first hole. */
function createRowCursor(row: RowAddress, draft: CourseDraft): Cursor {
  const isEmpty = getCell(draft, { ...row, holeIndex: 0 }).value === null;
  return { ...row, holeIndex: isEmpty ? 0 : null, typedValue: 0 };
}

/** The keypad's cursor over `draft`. After a highlighted cell it moves to the next one, and otherwise to the next hole. */
export function useCellEntry(draft: CourseDraft, onChange: (draft: CourseDraft) => void): CellEntry {
  const [cursor, setCursor] = useState(() => createRowCursor({ teeIndex: 0, field: 'par' }, draft));
  const row = { teeIndex: Math.min(cursor.teeIndex, draft.tees.length - 1), field: cursor.field };
  const selectedCell = cursor.holeIndex === null ? null : { ...row, holeIndex: cursor.holeIndex };

  function selectCell(cell: CellAddress | null): void {
    setCursor({ ...row, holeIndex: null, ...cell, typedValue: 0 });
  }

  function completeCell(cell: CellAddress, value: number | null): void {
    const editedDraft = setCellValue(draft, cell, value);
    onChange(editedDraft);
    if (getCell(draft, cell).isUncertain) selectCell(listUncertainCells(editedDraft)[0] ?? null);
    else selectCell(cell.holeIndex + 1 < draft.holeCount ? { ...cell, holeIndex: cell.holeIndex + 1 } : null);
  }

  function setTypedValue(cell: CellAddress, typedValue: number): void {
    onChange(setPartialValue(draft, cell, typedValue || null));
    setCursor({ ...cell, typedValue });
  }

  return {
    row,
    selectedCell,
    isTyping: cursor.typedValue > 0,
    selectCell,
    selectRow: (nextRow, nextDraft) => setCursor(createRowCursor(nextRow, nextDraft)),
    typeDigit(digit) {
      const result = appendDigit(row.field, cursor.typedValue, digit);
      if (!selectedCell || !result) return;
      if (result.isComplete) completeCell(selectedCell, result.value);
      else setTypedValue(selectedCell, result.value);
    },
    deleteDigit() {
      if (!selectedCell) return;
      const { value } = getCell(draft, selectedCell);
      if (value === null) selectCell({ ...row, holeIndex: Math.max(0, selectedCell.holeIndex - 1) });
      else setTypedValue(selectedCell, Math.floor(value / 10));
    },
    confirmCell: () => selectedCell && completeCell(selectedCell, getCell(draft, selectedCell).value),
  };
}
