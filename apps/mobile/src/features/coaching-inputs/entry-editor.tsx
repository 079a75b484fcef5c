import type { HistoryEntry } from '@golf/domain/history';
import { formatDate } from '@golf/domain/primitives';
import type { ReactNode } from 'react';

import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import { Button, Screen, ScreenHeader, useDiscardGuard } from '../../ui/index.ts';
import { ENTRY_LABELS } from './entry-labels.ts';
import { LessonForm } from './lesson-form.tsx';
import { RecapForm } from './recap-form.tsx';
import { useNoteDraft, type NoteDraft } from './use-note-draft.ts';
import { useRecapDraft } from './use-recap-draft.ts';

interface EntryEditorProps {
  entry: HistoryEntry;
  onClose(): void;
}

function EditorFrame({
  entry,
  draft,
  children,
  onClose,
}: EntryEditorProps & { draft: NoteDraft; children: ReactNode }): ReactNode {
  const { cancelUpload } = useUploadQueue();
  const { discardSheet } = useDiscardGuard(draft.hasChanges);

  function saveChanges(): void {
    if (!draft.saveNote()) return;
    if (entry.mediaKey && entry.mediaKey !== draft.attachment.mediaKey) void cancelUpload(entry.mediaKey);
    onClose();
  }

  const footer = draft.hasChanges ? (
    <Button label="Save changes" isDisabled={!draft.canSave} onPress={saveChanges} />
  ) : (
    <Button variant="secondary" label="Cancel" onPress={onClose} />
  );
  const title = `Edit ${ENTRY_LABELS[entry.type].toLowerCase()}`;
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={formatDate(entry.createdAt, 'long')} />}
      footer={footer}
    >
      {children}
      {discardSheet}
    </Screen>
  );
}

export function RecapEditor(props: EntryEditorProps): ReactNode {
  const draft = useRecapDraft(props.entry);
  return (
    <EditorFrame {...props} draft={draft}>
      <RecapForm draft={draft} />
    </EditorFrame>
  );
}

export function LessonEditor(props: EntryEditorProps): ReactNode {
  const draft = useNoteDraft('lessonNote', props.entry);
  return (
    <EditorFrame {...props} draft={draft}>
      <LessonForm draft={draft} />
    </EditorFrame>
  );
}
