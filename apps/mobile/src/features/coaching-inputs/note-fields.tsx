import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RADIUS, TextField } from '../../ui/index.ts';
import { TagEditor } from './tag-editor.tsx';
import type { NoteDraft } from './use-note-draft.ts';

const SECONDARY_HEIGHT = 72;
/** Leaves room for the tags beneath a recording or a photo. */
const HEIGHT_WITH_ATTACHMENT = 120;
/** Of the window. The field must fit above the keyboard and the footer. */
const HEIGHT_FRACTION = 0.2;

interface NoteFieldsProps {
  draft: NoteDraft;
  label: string;
  placeholder: string;
  /** Keeps the empty field low, beneath a recorder or a camera. */
  isSecondary: boolean;
}

/** A note's text, and its tags once there is something to tag. */
export function NoteFields({ draft, isSecondary, ...fieldProps }: NoteFieldsProps): ReactNode {
  const { height } = useWindowDimensions();
  const hasAttachment = draft.attachment.mediaKey !== null;
  const fullHeight = hasAttachment ? HEIGHT_WITH_ATTACHMENT : height * HEIGHT_FRACTION;
  const hasText = draft.text.trim() !== '';
  const minHeight = isSecondary && !hasText ? SECONDARY_HEIGHT : fullHeight;
  return (
    <>
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        value={draft.text}
        errorMessage={draft.errorMessage}
        style={{ minHeight, maxHeight: 260, borderRadius: RADIUS.card }}
        onChangeText={draft.setText}
      />
      {(hasText || hasAttachment) && <TagEditor tags={draft.tags} onToggle={draft.toggleTag} />}
    </>
  );
}
