import type { ChatEvidence } from '@golf/domain/coach';
import type { Priority } from '@golf/domain/diagnosis';
import type { ActiveLimitation } from '@golf/domain/drills';
import type { HistoryEntry } from '@golf/domain/history';
import { uniq } from 'es-toolkit';

import type { GolferContext } from './golfer-context.ts';

export const ENTRY_EVIDENCE: Record<HistoryEntry['type'], ChatEvidence> = {
  swing: { kind: 'swing', label: 'Swing video' },
  voice: { kind: 'note', label: 'Your recap' },
  painPoint: { kind: 'note', label: 'Pain points' },
  lessonNote: { kind: 'note', label: 'Lesson notes' },
};

export const VITALITY_EVIDENCE: ChatEvidence = { kind: 'vitality', label: 'Skill Vitality' };
export const HANDICAP_EVIDENCE: ChatEvidence = { kind: 'handicap', label: 'Handicap estimate' };

export function listRoundEvidence({ diagnosis }: GolferContext): ChatEvidence[] {
  const roundCount = diagnosis.sampleRounds.length;
  if (roundCount === 0) return [];
  return [{ kind: 'rounds', label: roundCount === 1 ? 'Last round' : `Last ${roundCount} rounds` }];
}

export function listInjuryEvidence(limitations: readonly ActiveLimitation[]): ChatEvidence[] {
  return uniq(limitations.map(({ area }) => area)).map((area) => ({ kind: 'injury', label: `Sore ${area}` }));
}

/** Returns the rounds and the latest history entry behind `priority`. */
export function listPriorityEvidence(
  golfer: GolferContext,
  { category, evidence }: Priority,
): ChatEvidence[] {
  const sources = evidence.map((signal) => signal.source);
  const entry = golfer.historyEntries.findLast(({ categories }) => categories.includes(category));
  return [
    ...(sources.includes('rounds') ? listRoundEvidence(golfer) : []),
    ...(sources.includes('history') && entry ? [ENTRY_EVIDENCE[entry.type]] : []),
  ];
}
