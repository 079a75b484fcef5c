import { groupTags, saveHistoryEntry } from '@golf/domain/history';
import { FAULTS, type FaultCode } from '@golf/domain/skills';
import { useState } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import type { NoteDraft } from '../coaching-inputs/use-note-draft.ts';

interface PainPointsDraft extends Pick<NoteDraft, 'hasChanges' | 'canSave' | 'saveNote'> {
  /** In the order in which they were picked. */
  tags: FaultCode[];
  setTags(tags: FaultCode[]): void;
}

export function usePainPointsDraft(): PainPointsDraft {
  const { createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const [tags, setTags] = useState<FaultCode[]>([]);
  return {
    tags,
    setTags,
    hasChanges: tags.length > 0,
    canSave: tags.length > 0,
    saveNote() {
      const isSaved = enqueueMutation(saveHistoryEntry, {
        id: createId(),
        type: 'painPoint',
        text: tags.map((faultCode) => FAULTS[faultCode].label).join(', '),
        mediaKey: null,
        ...groupTags(tags),
      });
      if (isSaved) setTags([]);
      return isSaved;
    },
  };
}
