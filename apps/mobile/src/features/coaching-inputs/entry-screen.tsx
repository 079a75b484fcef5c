import { deleteHistoryEntry, flattenTags, historyEntryType, type HistoryEntry } from '@golf/domain/history';
import { formatDate } from '@golf/domain/primitives';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useToast,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { LessonEditor, RecapEditor } from './entry-editor.tsx';
import { EntryFindings } from './entry-findings.tsx';
import { ENTRY_LABELS } from './entry-labels.ts';
import { LessonPhoto } from './lesson-photo.tsx';
import { EntryTranscriber, usePendingMediaKey } from './pending-transcripts.tsx';
import { RecordingPlayer } from './recording-player.tsx';
import { TagPlanSheet } from './tag-plan.tsx';
import { TranscriptionNotice } from './transcription-notice.tsx';

/** A longer text is set in body type. */
const MAX_QUOTE_LENGTH = 160;

function DeleteEntryButton({ entry }: { entry: HistoryEntry }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const { cancelUpload } = useUploadQueue();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = ENTRY_LABELS[entry.type];

  function deleteEntry(): void {
    setIsConfirming(false);
    if (!enqueueMutation(deleteHistoryEntry, { id: entry.id })) return;
    if (entry.mediaKey) void cancelUpload(entry.mediaKey);
    showToast({ message: `${label} deleted` });
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={`Delete ${label.toLowerCase()}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${label.toLowerCase()}?`}
        message="Your coach will stop using this in your plans. It can’t be undone."
        confirmLabel="Delete"
        onConfirm={deleteEntry}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function EntryQuote({ entry: { text, createdAt } }: { entry: HistoryEntry }): ReactNode {
  return (
    <Card variant="hero" gap={8} style={{ minHeight: 170, justifyContent: 'center', padding: 22 }}>
      <Text variant="overline" color="accent">
        {formatDate(createdAt, 'long')}
      </Text>
      <Text selectable variant={text.length > MAX_QUOTE_LENGTH ? 'body' : 'heading'} color="onHero">
        “{text}”
      </Text>
    </Card>
  );
}

function SavedEntry({ entry, onEdit }: { entry: HistoryEntry; onEdit(): void }): ReactNode {
  const { type, mediaKey } = entry;
  const tags = useMemo(() => flattenTags(entry), [entry]);
  const pendingMediaKey = usePendingMediaKey(entry);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const hasTags = tags.length > 0;
  const footer = hasTags ? (
    <Row>
      {type !== 'painPoint' && <IconButton icon={Pencil} label="Edit" size={56} onPress={onEdit} />}
      <Button label="Practice this" style={{ flex: 1 }} onPress={() => setIsPlanOpen(true)} />
    </Row>
  ) : (
    <Button variant="secondary" icon={Pencil} label="Edit" onPress={onEdit} />
  );
  return (
    <Screen
      header={<ScreenHeader title={ENTRY_LABELS[type]} trailing={<DeleteEntryButton entry={entry} />} />}
      footer={footer}
    >
      {entry.text !== '' && <EntryQuote entry={entry} />}
      {mediaKey && type === 'voice' && <RecordingPlayer mediaKey={mediaKey} />}
      {mediaKey && type === 'lessonNote' && <LessonPhoto mediaKey={mediaKey} />}
      {pendingMediaKey && <TranscriptionNotice mediaKey={pendingMediaKey} />}
      {/* `RecapTranscriber` covers only the recaps that this phone has listed as pending. */}
      <EntryTranscriber entry={entry} />
      {(hasTags || !pendingMediaKey) && <EntryFindings tags={tags} />}
      {isPlanOpen && <TagPlanSheet title="Practice this" tags={tags} onClose={() => setIsPlanOpen(false)} />}
    </Screen>
  );
}

export function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useDocument(historyEntryType, entryId);
  const requireMembership = useRequireMembership();
  const [isEditing, setIsEditing] = useState(false);
  if (!entry || entry.type === 'swing') return <NotFoundScreen />;
  if (!isEditing)
    return <SavedEntry entry={entry} onEdit={() => requireMembership(() => setIsEditing(true))} />;
  const Editor = entry.type === 'voice' ? RecapEditor : LessonEditor;
  return <Editor entry={entry} onClose={() => setIsEditing(false)} />;
}
