import { useState, type ReactNode } from 'react';

import { useUpload } from '../../sync/upload-hooks.tsx';
import { ConfirmSheet } from '../../ui/index.ts';
import { NoteFields } from './note-fields.tsx';
import { RecorderCard } from './recorder-card.tsx';
import { RecordingPlayer } from './recording-player.tsx';
import { TranscriptionNotice } from './transcription-notice.tsx';
import { UploadNotice } from './upload-notice.tsx';
import type { RecapDraft } from './use-recap-draft.ts';

function AttachedRecording({ draft, mediaKey }: { draft: RecapDraft; mediaKey: string }): ReactNode {
  const upload = useUpload(mediaKey);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RecordingPlayer mediaKey={mediaKey} onRemove={() => setIsConfirming(true)} />
      {upload && <UploadNotice upload={upload} />}
      {!upload && draft.needsTranscript && (
        <TranscriptionNotice mediaKey={mediaKey} onTranscript={draft.addTranscript} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this recording?"
        message="The text of your recap stays."
        confirmLabel="Remove"
        onConfirm={draft.attachment.removeFile}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function RecapForm({ draft }: { draft: RecapDraft }): ReactNode {
  const { mediaKey } = draft.attachment;
  return (
    <>
      {mediaKey && <AttachedRecording draft={draft} mediaKey={mediaKey} />}
      {!mediaKey && draft.isNew && <RecorderCard recording={draft.recording} />}
      <NoteFields
        draft={draft}
        label="Your recap"
        placeholder="Drove it well, but three-putted four times and chunked two chips…"
      />
    </>
  );
}
