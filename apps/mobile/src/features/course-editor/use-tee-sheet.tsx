import type { CourseDraft } from '@golf/domain/course-drafts';
import { useState, type ReactNode } from 'react';

import { TeeSheet } from './tee-sheet.tsx';

/** The sheet that edits a tee of `draft`. Opening it at the index after the last tee adds one. */
export function useTeeSheet(
  draft: CourseDraft,
  onSave: (draft: CourseDraft, teeIndex: number) => void,
): { teeSheet: ReactNode; openTeeSheet(teeIndex: number): void } {
  const [teeIndex, setTeeIndex] = useState<number | null>(null);

  function saveTees(editedDraft: CourseDraft, nextTeeIndex: number): void {
    onSave(editedDraft, nextTeeIndex);
    setTeeIndex(null);
  }

  return {
    teeSheet: teeIndex !== null && (
      <TeeSheet draft={draft} teeIndex={teeIndex} onSave={saveTees} onClose={() => setTeeIndex(null)} />
    ),
    openTeeSheet: setTeeIndex,
  };
}
