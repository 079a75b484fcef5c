import type { HistoryEntry } from '@golf/domain/history';

export const ENTRY_LABELS: Record<HistoryEntry['type'], string> = {
  voice: 'Recap',
  painPoint: 'Pain points',
  lessonNote: 'Lesson notes',
  swing: 'Swing',
};
