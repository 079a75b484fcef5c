import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../../ui/index.ts';
import { useCoachProviders } from '../coach/use-coach-providers.ts';
import { NoteFields } from './note-fields.tsx';
import { RecorderCard } from './recorder-card.tsx';
import { RecordingPlayer } from './recording-player.tsx';
import { TranscriptionNotice } from './transcription-notice.tsx';
import type { RecapDraft } from './use-recap-draft.ts';

function AttachedRecording({ mediaKey, onRemove }: { mediaKey: string; onRemove(): void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RecordingPlayer mediaKey={mediaKey} onRemove={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this recording?"
        message="The text of your recap stays."
        confirmLabel="Remove"
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function RecapForm({ draft }: { draft: RecapDraft }): ReactNode {
  const { mediaKey, removeFile } = draft.attachment;
  const canRecord = useCoachProviders().transcription !== null && !draft.recording.isMicrophoneDenied;
  return (
    <>
      {mediaKey && <AttachedRecording mediaKey={mediaKey} onRemove={removeFile} />}
      {!mediaKey && draft.isNew && <RecorderCard recording={draft.recording} canRecord={canRecord} />}
      {draft.pendingMediaKey && <TranscriptionNotice mediaKey={draft.pendingMediaKey} />}
      <NoteFields draft={draft} isSecondary={canRecord} label="Your recap" placeholder="Type your recap…" />
    </>
  );
}
