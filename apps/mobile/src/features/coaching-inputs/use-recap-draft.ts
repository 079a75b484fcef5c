import type { HistoryEntry } from '@golf/domain/history';
import { union } from 'es-toolkit/array/union';
import { useState } from 'react';

import { useLocalValue } from '../../sync/hooks.ts';
import { pendingTranscriptsValue, usePendingMediaKey } from './pending-transcripts.tsx';
import { useNoteDraft, type NoteDraft } from './use-note-draft.ts';
import { useTranscriptHandler } from './use-transcript.ts';
import { useVoiceRecording, type VoiceRecording } from './use-voice-recording.ts';

export interface RecapDraft extends NoteDraft {
  recording: VoiceRecording;
  /** The key of the attached recording until its transcript is in `text`. */
  pendingMediaKey: string | null;
}

export function useRecapDraft(entry?: HistoryEntry): RecapDraft {
  const draft = useNoteDraft('voice', entry);
  const [pendingKeys, setPendingKeys] = useLocalValue(pendingTranscriptsValue);
  const [needsTranscript, setNeedsTranscript] = useState(usePendingMediaKey(entry) !== null);
  const pendingMediaKey = needsTranscript ? draft.attachment.mediaKey : null;
  const recording = useVoiceRecording(async (uri) =>
    setNeedsTranscript(await draft.attachment.attachFile({ uri, kind: 'audio' })),
  );
  useTranscriptHandler(pendingMediaKey, (transcript) => {
    if (transcript === '') return;
    setNeedsTranscript(false);
    draft.appendText(transcript);
  });
  return {
    ...draft,
    hasChanges: draft.hasChanges || recording.isRecording,
    canSave: draft.canSave && !recording.isRecording,
    recording,
    pendingMediaKey,
    saveNote() {
      if (pendingMediaKey !== null && !setPendingKeys(union(pendingKeys, [pendingMediaKey]))) return false;
      return draft.saveNote();
    },
  };
}
