import type { HistoryEntry } from '@golf/domain/history';
import { useState } from 'react';

import { useNoteDraft, type NoteDraft } from './use-note-draft.ts';
import { useVoiceRecording, type VoiceRecording } from './use-voice-recording.ts';

export interface RecapDraft extends NoteDraft {
  recording: VoiceRecording;
  /** True from the end of a recording until its transcript arrives, and for a recap that was saved before it did. */
  needsTranscript: boolean;
  addTranscript(text: string): void;
}

export function useRecapDraft(entry?: HistoryEntry): RecapDraft {
  const draft = useNoteDraft('voice', entry);
  const [needsTranscript, setNeedsTranscript] = useState(entry?.text === '');
  const recording = useVoiceRecording(async (uri) =>
    setNeedsTranscript(await draft.attachment.attachFile({ uri, kind: 'audio' })),
  );
  return {
    ...draft,
    hasChanges: draft.hasChanges || recording.isRecording,
    canSave: draft.canSave && !recording.isRecording,
    recording,
    needsTranscript,
    addTranscript(text) {
      setNeedsTranscript(false);
      draft.appendText(text);
    },
  };
}
