import type { ReactNode } from 'react';

import { RADIUS, TextField } from '../../ui/index.ts';
import { TagEditor } from './tag-editor.tsx';
import type { NoteDraft } from './use-note-draft.ts';

interface NoteFieldsProps {
  draft: NoteDraft;
  label: string;
  placeholder: string;
}

/** A note's text, and its tags once there is something to tag. */
export function NoteFields({ draft, ...fieldProps }: NoteFieldsProps): ReactNode {
  const hasContent = draft.text.trim() !== '' || draft.attachment.mediaKey !== null;
  return (
    <>
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        value={draft.text}
        errorMessage={draft.errorMessage}
        style={{ minHeight: hasContent ? 132 : 76, maxHeight: 260, borderRadius: RADIUS.card }}
        onChangeText={draft.setText}
      />
      {hasContent && <TagEditor tags={draft.tags} onToggle={draft.toggleTag} />}
    </>
  );
}
