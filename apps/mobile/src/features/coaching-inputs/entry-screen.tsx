import {
  deleteHistoryEntry,
  describeTag,
  flattenTags,
  historyEntryType,
  type HistoryEntry,
} from '@golf/domain/history';
import { formatDate } from '@golf/domain/primitives';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import {
  Button,
  CategoryTile,
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  navigateBack,
  NotFoundScreen,
  Screen,
  ScreenHeader,
  useDiscardGuard,
  useToast,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { ENTRY_LABELS } from './entry-labels.ts';
import { LessonForm } from './lesson-form.tsx';
import { RecapForm } from './recap-form.tsx';
import { useNoteDraft, type NoteDraft } from './use-note-draft.ts';
import { useRecapDraft } from './use-recap-draft.ts';

interface EntryFrameProps {
  entry: HistoryEntry;
  /** Absent when the entry cannot be edited. */
  draft?: NoteDraft;
  children: ReactNode;
}

function EntryFrame({ entry, draft, children }: EntryFrameProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const { cancelUpload } = useUploadQueue();
  const showToast = useToast();
  const { discardSheet, disableGuard } = useDiscardGuard(draft?.hasChanges ?? false);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = ENTRY_LABELS[entry.type];

  function closeEntry(outcome: 'saved' | 'deleted'): void {
    const isFileKept = outcome === 'saved' && draft?.attachment.mediaKey === entry.mediaKey;
    if (entry.mediaKey && !isFileKept) void cancelUpload(entry.mediaKey);
    showToast({ message: `${label} ${outcome}` });
    disableGuard();
    navigateBack();
  }

  const header = (
    <ScreenHeader
      title={label}
      subtitle={formatDate(entry.createdAt, 'long')}
      trailing={
        <IconButton
          icon={Trash}
          label={`Delete ${label.toLowerCase()}`}
          onPress={() => setIsConfirming(true)}
        />
      }
    />
  );
  const footer = draft && (
    <Button
      label="Save changes"
      isDisabled={!draft.canSave}
      onPress={() => requireMembership(() => draft.saveNote() && closeEntry('saved'))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${label.toLowerCase()}?`}
        message="Your coach will stop using this in your plans. It can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => {
          setIsConfirming(false);
          if (enqueueMutation(deleteHistoryEntry, { id: entry.id })) closeEntry('deleted');
        }}
        onClose={() => setIsConfirming(false)}
      />
      {discardSheet}
    </Screen>
  );
}

function RecapEntry({ entry }: { entry: HistoryEntry }): ReactNode {
  const draft = useRecapDraft(entry);
  return (
    <EntryFrame entry={entry} draft={draft}>
      <RecapForm draft={draft} />
    </EntryFrame>
  );
}

function LessonEntry({ entry }: { entry: HistoryEntry }): ReactNode {
  const draft = useNoteDraft('lessonNote', entry);
  return (
    <EntryFrame entry={entry} draft={draft}>
      <LessonForm draft={draft} />
    </EntryFrame>
  );
}

export function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useDocument(historyEntryType, entryId);
  if (!entry || entry.type === 'swing') return <NotFoundScreen />;
  if (entry.type === 'voice') return <RecapEntry entry={entry} />;
  if (entry.type === 'lessonNote') return <LessonEntry entry={entry} />;
  return (
    <EntryFrame entry={entry}>
      <ListCard>
        {flattenTags(entry)
          .map(describeTag)
          .map(({ label, category }) => (
            <ListRow key={label} title={label} leading={<CategoryTile category={category} />} />
          ))}
      </ListCard>
    </EntryFrame>
  );
}
