import type { ReactNode } from 'react';

import { TextField } from '../../ui/index.ts';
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
        multiline
        value={draft.text}
        errorMessage={draft.errorMessage}
        style={{ maxHeight: 260 }}
        onChangeText={draft.setText}
      />
      {hasContent && <TagEditor tags={draft.tags} onToggle={draft.toggleTag} />}
    </>
  );
}
