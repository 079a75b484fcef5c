import type { HistoryEntry } from '../history/index.ts';
import type { PracticePlan } from '../practice/index.ts';
import { compareStrings } from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import type { Breakthrough } from './breakthroughs.ts';

export type TimelineItem = { id: string; occurredAt: string } & (
  | { type: 'round'; finishedRound: FinishedRound }
  | { type: 'practice'; plan: PracticePlan }
  | { type: 'breakthrough'; breakthrough: Breakthrough }
  | { type: HistoryEntry['type']; entry: HistoryEntry }
);

interface TimelineSources {
  finishedRounds: readonly FinishedRound[];
  historyEntries: readonly HistoryEntry[];
  plans: readonly PracticePlan[];
  breakthroughs: readonly Breakthrough[];
}

/** Merges rounds, history entries, finished plans and breakthroughs, newest first. */
export function buildTimeline({
  finishedRounds,
  historyEntries,
  plans,
  breakthroughs,
}: TimelineSources): TimelineItem[] {
  const items: TimelineItem[] = [];
  for (const breakthrough of breakthroughs)
    items.push({
      type: 'breakthrough',
      id: breakthrough.id,
      occurredAt: breakthrough.occurredAt,
      breakthrough,
    });
  for (const finishedRound of finishedRounds)
    items.push({
      type: 'round',
      id: `round:${finishedRound.round.id}`,
      occurredAt: finishedRound.finishedAt,
      finishedRound,
    });
  for (const entry of historyEntries)
    items.push({ type: entry.type, id: `entry:${entry.id}`, occurredAt: entry.createdAt, entry });
  for (const plan of plans) {
    if (plan.completedAt !== null)
      items.push({ type: 'practice', id: `plan:${plan.id}`, occurredAt: plan.completedAt, plan });
  }
  return items.sort((first, second) => compareStrings(second.occurredAt, first.occurredAt));
}
