import {
  flattenTags,
  groupTags,
  MAX_HISTORY_TEXT_LENGTH,
  noteTextSchema,
  saveHistoryEntry,
  tagNote,
  type HistoryEntry,
  type NoteTag,
  type NoteType,
} from '@golf/domain/history';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useAttachment, type Attachment } from './use-attachment.ts';

export interface NoteDraft {
  isNew: boolean;
  text: string;
  errorMessage: string | undefined;
  /** Those found in `text`, with the golfer's corrections. */
  tags: NoteTag[];
  attachment: Attachment;
  hasChanges: boolean;
  canSave: boolean;
  setText(text: string): void;
  /** Adds a transcript or recognized text after whatever has been typed in the meantime. */
  appendText(text: string): void;
  toggleTag(tag: NoteTag): void;
  /** Saves the draft as a HistoryEntry and empties it. Returns whether it was saved. */
  saveNote(): boolean;
}

/** Holds a new note of `noteType`, or the changes to `entry`. */
export function useNoteDraft(noteType: NoteType, entry?: HistoryEntry): NoteDraft {
  const { createId } = useServices();
  const { handedness } = useProfile();
  const enqueueMutation = useEnqueueMutation();
  const { text: savedText = '', mediaKey: savedMediaKey = null } = entry ?? {};
  const savedTags = entry ? flattenTags(entry) : [];

  const attachment = useAttachment(savedMediaKey);
  const [text, setText] = useState(savedText);
  const foundTags = useMemo(
    () => flattenTags(tagNote(text.slice(0, MAX_HISTORY_TEXT_LENGTH), noteType, handedness)),
    [text, noteType, handedness],
  );
  // Kept apart from the found tags, so that a correction survives further typing.
  const [addedTags, setAddedTags] = useState(difference(savedTags, foundTags));
  const [removedTags, setRemovedTags] = useState(difference(foundTags, savedTags));
  const tags = difference(union(foundTags, addedTags), removedTags);

  const { mediaKey } = attachment;
  const errorMessage = noteTextSchema.safeParse(text).error?.issues[0]?.message;
  const hasChanges =
    text.trim() !== savedText || mediaKey !== savedMediaKey || xor(tags, savedTags).length > 0;
  return {
    isNew: entry === undefined,
    text,
    errorMessage,
    tags,
    attachment,
    hasChanges,
    canSave: hasChanges && !errorMessage && (text.trim() !== '' || mediaKey !== null),
    setText,
    appendText: (addedText) => setText((typedText) => `${typedText.trim()}\n${addedText}`.trim()),
    toggleTag(tag) {
      setAddedTags(union(addedTags, [tag]));
      setRemovedTags(tags.includes(tag) ? [...removedTags, tag] : difference(removedTags, [tag]));
    },
    saveNote() {
      const id = entry?.id ?? createId();
      if (!enqueueMutation(saveHistoryEntry, { id, type: noteType, text, mediaKey, ...groupTags(tags) }))
        return false;
      attachment.releaseFile();
      setText('');
      setAddedTags([]);
      setRemovedTags([]);
      return true;
    },
  };
}
