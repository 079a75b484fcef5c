import { addTranscript, historyEntryType, saveHistoryEntry, type HistoryEntry } from '@golf/domain/history';
import { idSchema } from '@golf/domain/primitives';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useDocuments, useGuardedWrite, useLocalValue } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useTranscriptHandler } from './use-transcript.ts';

/** The media keys of the recaps that this phone saved before their transcript arrived. */
export const pendingTranscriptsValue: LocalValue<string[]> = {
  key: 'pendingTranscripts',
  schema: z.array(idSchema),
  defaultValue: [],
};

/** Returns the media key of `entry` while its text lacks the transcript of that recording, and otherwise null. */
export function usePendingMediaKey(entry: HistoryEntry | undefined): string | null {
  const [pendingKeys] = useLocalValue(pendingTranscriptsValue);
  if (entry?.type !== 'voice' || entry.mediaKey === null) return null;
  return entry.text === '' || pendingKeys.includes(entry.mediaKey) ? entry.mediaKey : null;
}

/** Adds the missing transcript and its tags to the saved `entry`. It renders nothing. */
export function EntryTranscriber({ entry }: { entry: HistoryEntry }): ReactNode {
  const { handedness } = useProfile();
  const runWrite = useGuardedWrite();
  useTranscriptHandler(usePendingMediaKey(entry), (transcript) =>
    runWrite((store) => {
      const storedEntry = store.getDocument(historyEntryType, entry.id);
      // A second transcriber of this entry, or a restart between the two writes, must not add it twice.
      if (storedEntry && !storedEntry.text.includes(transcript)) {
        const { id, mediaKey } = storedEntry;
        const fields = addTranscript(storedEntry, transcript, handedness);
        store.enqueueMutation(saveHistoryEntry, { id, type: 'voice', mediaKey, ...fields });
      }
      store.setLocalValue(
        pendingTranscriptsValue,
        store.getLocalValue(pendingTranscriptsValue).filter((mediaKey) => mediaKey !== entry.mediaKey),
      );
    }),
  );
  return null;
}

/** Transcribes this phone's pending recaps, whichever screen is shown. */
export function RecapTranscriber(): ReactNode {
  const [pendingKeys] = useLocalValue(pendingTranscriptsValue);
  return useDocuments(historyEntryType)
    .filter(({ mediaKey }) => mediaKey !== null && pendingKeys.includes(mediaKey))
    .map((entry) => <EntryTranscriber key={entry.id} entry={entry} />);
}
